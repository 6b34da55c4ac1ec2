import {useEffect, useState} from 'react';
import {launch} from '../store/launch';
import type {LaunchOutcome} from '../store/launch';

// Android may remount the app in a running process, as when the font size
// changes. It must find the same store, and any text that is not yet saved.
let latest: Promise<LaunchOutcome> | undefined;

/** The outcome is undefined while a launch is under way. */
export const useLaunch = () => {
  const [outcome, setOutcome] = useState<LaunchOutcome>();

  useEffect(() => {
    if (!outcome) {
      latest ??= launch();
      latest.then(setOutcome);
      // Missing data is told of once, not at each remount.
      latest = latest.then(told => ({...told, isDataMissing: false}));
    }
  }, [outcome]);

  const retry = () => {
    latest = undefined;
    setOutcome(undefined);
  };

  return {outcome, retry};
};
