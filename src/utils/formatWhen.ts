import {addDays, dayOf, localTime, timeFormat} from './localDays';

/** A past moment in local time: "Today, 9:05 AM", "Mar 3, 16:20". */
export const formatWhen = (timestamp: string): string => {
  const when = localTime(timestamp);
  const today = dayOf(Date.now());
  const day =
    {[today]: '[Today]', [addDays(today, -1)]: '[Yesterday]'}[
      when.format('YYYY-MM-DD')
    ] ?? (today.startsWith(when.format('YYYY')) ? 'MMM D' : 'll');
  return when.format(`${day}, ${timeFormat()}`);
};
