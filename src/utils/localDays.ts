import moment from 'moment';
import {reportError} from './reportError';

// Hermes keeps the time zone that it started in, so after a flight `Date` and
// `moment(time)` are wrong. Every local day and time comes from this file, which
// is told the phone's zone. A day is a YYYY-MM-DD, and not always 24 hours long.

const DAY_MS = 86_400_000;
// No zone changes its offset in the middle of a quarter of an hour.
const QUARTER_MS = 900_000;

export interface LocalClock {
  /** Undefined is the engine's own. */
  timeZone?: string;
  is24Hour: boolean;
}

const formatterFor = (timeZone?: string): Intl.DateTimeFormat => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    // Hermes refuses some of the names that phones give their zones.
    reportError("Taking the phone's time zone", error);
    return formatterFor();
  }
};

let clock: LocalClock = {is24Hour: false};
// Making one is slow, so a launch that shows no time makes none.
let formatter: Intl.DateTimeFormat | undefined;
const offsets = new Map<number, number>();
const listeners = new Set<() => void>();

export const getLocalClock = () => clock;

/** Returns whether anything changed. */
export const setLocalClock = (next: LocalClock) => {
  if (next.timeZone === clock.timeZone && next.is24Hour === clock.is24Hour) {
    return false;
  }
  clock = next;
  formatter = undefined;
  offsets.clear();
  listeners.forEach(listener => listener());
  return true;
};

export const watchLocalClock = (onChange: () => void) => {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
};

/** How many milliseconds the local clock is ahead of UTC at a time. */
const offsetAt = (time: number) => {
  const quarter = Math.floor(time / QUARTER_MS) * QUARTER_MS;
  formatter ??= formatterFor(clock.timeZone);
  const offset =
    offsets.get(quarter) ??
    moment.utc(formatter.format(quarter), 'M/D/YYYY h:mm A').valueOf() -
      quarter;
  offsets.set(quarter, offset);
  return offset;
};

/** What the phone's clock reads at a time. It is for formatting, not for storing. */
export const localTime = (time: moment.MomentInput) => {
  const utc = moment.utc(time);
  return utc.isValid() ? utc.add(offsetAt(utc.valueOf())) : utc;
};

/** A moment format for the time of day, in the phone's 12 or 24 hours. */
export const timeFormat = () => (clock.is24Hour ? 'HH:mm' : 'h:mm A');

export const dayOf = (time: moment.MomentInput) =>
  localTime(time).format('YYYY-MM-DD');

export const addDays = (day: string, count: number) =>
  moment.utc(day).add(count, 'days').format('YYYY-MM-DD');

/** As an ISO timestamp. Where clocks change at midnight, a day may start at 1:00. */
export const startOfDay = (day: string) => {
  const midnight = moment.utc(day).valueOf();
  const starts = [-DAY_MS, DAY_MS]
    .map(shift => midnight - offsetAt(midnight + shift))
    .filter(start => dayOf(start) >= day);
  return new Date(Math.min(...starts)).toISOString();
};
