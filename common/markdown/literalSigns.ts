// People paste sums, paths and patterns inside Markdown without escaping them.
// CommonMark would take their signs for emphasis and escapes, and drop them.
import type {StateInline} from 'markdown-it';

// Each starts with the character before the signs.
const LITERAL_SIGNS = new RegExp(
  [
    // Stars that multiply.
    /[\da-z)]\*\*?(?=\d)|[\d)]\*\*?(?=[a-z(])|[a-z]\*(?=[a-z])/,
    // Names such as __init__.py.
    /[^]__\w+__(?=\.\w|[(/\\])/,
    // A folder, a file or a wildcard in a path.
    /[/\\](__\w+__|_\w+_(?=[/\\])|\*\*?(?=\/|\.\w))/,
    // TeX, between its brackets.
    /[^]\\\(.*?\\\)/,
    /[\w:]\\(?=\*\.|\.[a-z])/,
  ]
    .map(({source}) => source)
    .join('|'),
  'iy',
);
const LONGEST_LITERAL = 200;

/** In a path or a pattern, some backslash escapes nothing, so none of them is an escape. */
const isPathOrPattern = (word: string) =>
  /^\\\\\w/.test(word) || /\\[\p{L}\p{N}()]/u.test(word.replace(/\\\\/g, ''));

const wordAt = (text: string, at: number) => {
  const before = text.slice(Math.max(at - LONGEST_LITERAL, 0), at).split(/\s/);
  const [rest] = text.slice(at, at + LONGEST_LITERAL).split(/\s/, 1);
  return before[before.length - 1] + rest;
};

const literalSignsAt = (text: string, at: number) => {
  LITERAL_SIGNS.lastIndex = 0;
  const around = (text[at - 1] ?? ' ') + text.slice(at, at + LONGEST_LITERAL);
  const signs = LITERAL_SIGNS.exec(around)?.[0].slice(1);
  return (
    signs ?? (text[at] === '\\' && isPathOrPattern(wordAt(text, at)) && '\\')
  );
};

/** In pasted text, signs that are part of what it says are not read as Markdown. */
export const keepLiteralSigns = (state: StateInline, isSkipping: boolean) => {
  const signs =
    state.env.isPasted === true && literalSignsAt(state.src, state.pos);
  if (signs) {
    state.pending += isSkipping ? '' : signs;
    state.pos += signs.length;
  }
  return !!signs;
};
