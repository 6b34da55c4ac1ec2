/** "1 page", "2 pages", "1,200 pages". */
export const countOf = (count: number, noun: string) => {
  // Most rows have a small count, which is not worth starting the locale's data for.
  const number = count < 1000 ? count : count.toLocaleString('en-US');
  return `${number} ${noun}${count === 1 ? '' : 's'}`;
};
