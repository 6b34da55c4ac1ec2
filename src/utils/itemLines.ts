import {requiredText} from './textRules';

// A bullet or a number, then perhaps Markdown's checkbox. "-5 degrees" has neither.
const LIST_MARK =
  /^(?:[•◦▪‣·☐☑]\s*|(?:[-–—*+]|\d{1,3}[.)])(?:\s+|$))?(?:\[[ xX]\]\s+)?/;

// With no limit, only a blank is refused. An overlong line must stay, to be mended.
const anyText = requiredText('Item', Infinity);
const hasText = (line: string) => anyText.safeParse(line).success;

/** The items in what was typed or pasted. Of several lines, each is one, without its bullet. */
export const itemLinesOf = (text: string) => {
  const lines = text
    .split(/[\r\n\u2028\u2029]/)
    .map(line => line.trim())
    .filter(hasText);
  return lines.length > 1
    ? lines.map(line => line.replace(LIST_MARK, '')).filter(hasText)
    : lines;
};
