import {useEffect, useReducer} from 'react';
import {watchAppActivity} from '../../native/appActivity';

/**
 * The time now. Redraws the caller on each return to the foreground, and after
 * the milliseconds that `untilChange` gives, unless it gives null.
 */
export const useClockReading = (
  untilChange: (now: number) => number | null,
) => {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  const waitMs = untilChange(now);

  useEffect(() => watchAppActivity(redraw), []);

  useEffect(() => {
    if (waitMs !== null) {
      const timer = setTimeout(redraw, waitMs);
      return () => clearTimeout(timer);
    }
  });

  return now;
};
