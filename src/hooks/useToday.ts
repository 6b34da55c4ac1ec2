import {useSyncExternalStore} from 'react';
import {watchAppActivity} from '../native/appActivity';
import {dayOf} from '../utils/localDays';

const MINUTE_MS = 60_000;

// Midnight falls on a whole minute in every time zone.
const watchMinutes = (onMinute: () => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = () => {
    clearTimeout(timer);
    timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
    onMinute();
  };
  const stopWatching = watchAppActivity(check);
  check();
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
};

/** The local day. Redraws the caller only when that changes. */
export const useToday = () =>
  useSyncExternalStore(watchMinutes, () => dayOf(Date.now()));
