/** "1 page", "2 pages", "1,200 pages". */
export const countOf = (count: number, noun: string) => {
  // Most rows have a small count, which is not worth starting the locale's data for.
  const number = count < 1000 ? count : count.toLocaleString('en-US');
  return `${number} ${noun}${count === 1 ? '' : 's'}`;
};

/** What goes with a board or list that is about to be deleted. */
export const describeHolding = (count: number, noun: string) =>
  count === 0
    ? `It has no ${noun}s.`
    : `It holds ${countOf(count, noun)}. This can't be undone.`;
