import moment from 'moment';

/** Local noon, which exists even on a day whose midnight a clock change skips. */
export const fromDueDate = (dueDate: string) =>
  moment(dueDate).hour(12).toDate();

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
