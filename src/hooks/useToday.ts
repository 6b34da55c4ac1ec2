import {useSyncExternalStore} from 'react';
import {watchAppActivity} from '../native/appActivity';
import {formatWhen} from '../utils/formatWhen';
import {dayOf, getLocalClock, watchLocalClock} from '../utils/localDays';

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

/** Redraws the caller when the phone's zone, or its 12- or 24-hour setting, changes. */
export const useLocalClock = () =>
  useSyncExternalStore(watchLocalClock, getLocalClock);

/** The local day. Redraws the caller only when that or the phone's clock settings change. */
export const useToday = () => {
  useLocalClock();
  return useSyncExternalStore(watchMinutes, () => dayOf(Date.now()));
};

/** `formatWhen`, for a caller that is redrawn when its "Today" becomes yesterday. */
export const useFormatWhen = () => {
  useToday();
  return formatWhen;
};
