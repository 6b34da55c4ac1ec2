import moment from 'moment';

/** A past moment in local time: "Today, 9:05 AM", "Mar 3, 4:20 PM". */
export const formatWhen = (timestamp: string): string => {
  const when = moment(timestamp);
  const dated = when.isSame(moment(), 'year') ? 'MMM D, LT' : 'll, LT';
  return when.calendar({
    sameDay: '[Today], LT',
    lastDay: '[Yesterday], LT',
    lastWeek: dated,
    nextDay: dated,
    nextWeek: dated,
    sameElse: dated,
  });
};
