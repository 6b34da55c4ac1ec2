import moment from 'moment';

// A day is a local YYYY-MM-DD, and not always 24 hours long.

export const dayOf = (time: moment.MomentInput) =>
  moment(time).format('YYYY-MM-DD');

export const addDays = (day: string, count: number) =>
  dayOf(moment(day).add(count, 'days'));

/** As an ISO timestamp. */
export const startOfDay = (day: string) => moment(day).toISOString();
