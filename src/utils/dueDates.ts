import moment from 'moment';

export const formatDueDate = (dueDate: string, today: string) => {
  const day = moment(dueDate);
  return day.format(day.isSame(today, 'year') ? 'MMM D' : 'll');
};

/** Whether a date is shown in red: it has passed, and the card is not in Done. */
export const isFlaggedOverdue = (
  dueDate: string,
  today: string,
  columnName: string,
) => dueDate < today && columnName.toLowerCase() !== 'done';
