import {countOf} from './countOf';

/** What goes with a board or list that is about to be deleted. */
export const describeHolding = (count: number, noun: string) =>
  count === 0
    ? `It has no ${noun}s.`
    : `It holds ${countOf(count, noun)}. This can't be undone.`;
