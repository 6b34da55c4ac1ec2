import moment from 'moment';

/**
 * A due date as a native picker takes it: local noon, and a zone with our own
 * offset. Hermes keeps the zone that it started in, and the phone may have left it.
 */
export const toPickerProps = (dueDate: string) => {
  const value = moment(dueDate).hour(12).toDate();
  // These names count hours behind Greenwich, as `getTimezoneOffset` does.
  const hours = Math.round(value.getTimezoneOffset() / 60);
  return {value, timeZoneName: `Etc/GMT${hours < 0 ? '' : '+'}${hours}`};
};

export const formatDueDate = (dueDate: string, today: string) => {
  const day = moment(dueDate);
  return day.format(day.isSame(today, 'year') ? 'MMM D' : 'll');
};

/** Whether a date is shown in red: it has passed, and the card is not in Done. */
export const isFlaggedOverdue = (
  dueDate: string,
  today: string,
  columnName: string,
) =>
  moment(dueDate).isBefore(today, 'day') && columnName.toLowerCase() !== 'done';
