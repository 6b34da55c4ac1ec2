import {useEffect, useState} from 'react';
import {launch} from '../store/launch';
import type {LaunchOutcome} from '../store/launch';

/** The outcome is undefined while a launch is under way. */
export const useLaunch = () => {
  const [outcome, setOutcome] = useState<LaunchOutcome>();

  useEffect(() => {
    if (!outcome) {
      launch().then(setOutcome);
    }
  }, [outcome]);

  return {outcome, retry: () => setOutcome(undefined)};
};
