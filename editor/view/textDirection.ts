const RIGHT_TO_LEFT =
  /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff]/u;

/** Text runs the way that its first letter does. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT.test(text);
