// A bullet or a number, then perhaps Markdown's checkbox. "-5 degrees" has neither.
const LIST_MARK =
  /^(?:[•◦▪‣·☐☑]\s*|(?:[-–—*+]|\d{1,3}[.)])(?:\s+|$))?(?:\[[ xX]\]\s+)?/;

/** The items in what was typed or pasted. Of several lines, each is one, without its bullet. */
export const itemLinesOf = (text: string) => {
  const lines = text
    .split(/[\r\n\u2028\u2029]/)
    .map(line => line.trim())
    .filter(Boolean);
  return lines.length > 1
    ? lines.map(line => line.replace(LIST_MARK, '')).filter(Boolean)
    : lines;
};
