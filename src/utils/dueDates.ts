import moment from 'moment';

const STORED = 'YYYY-MM-DD';

/** The local day that an instant falls on, as a due date is stored. */
export const toDueDate = (instant: Date | number) =>
  moment(instant).format(STORED);

/** Local noon, which exists even on a day whose midnight a clock change skips. */
export const fromDueDate = (dueDate: string) =>
  moment(dueDate, STORED).hour(12).toDate();

export const formatDueDate = (dueDate: string, today: string) => {
  const day = moment(dueDate, STORED);
  return day.format(day.isSame(moment(today, STORED), 'year') ? 'MMM D' : 'll');
};

/** Whether a date is shown in red: it has passed, and the card is not in Done. */
export const isFlaggedOverdue = (
  dueDate: string,
  today: string,
  columnName: string,
) =>
  moment(dueDate, STORED).isBefore(moment(today, STORED), 'day') &&
  columnName.toLowerCase() !== 'done';
