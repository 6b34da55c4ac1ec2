import {findFolded, foldText} from '../../common/foldText';
import type {TextRange} from '../../common/foldText';

const CHARACTERS_BEFORE = 30;
const CHARACTERS_AFTER = 120;
const STRIDE = 100;

/** The nearest offset at or before `at` that splits no surrogate pair. */
const wholeCharacter = (text: string, at: number) =>
  (text.codePointAt(at - 1) ?? 0) > 0xffff ? at - 1 : at;

/** The first match in a line, which may be too long to map all at once. */
export const findFirst = (line: string, query: string): TextRange | null => {
  let foldedToSkip = foldText(line).indexOf(query);
  if (foldedToSkip < 0) {
    return null;
  }
  let start = 0;
  for (;;) {
    const next = wholeCharacter(line, start + STRIDE);
    foldedToSkip -= foldText(line.slice(start, next)).length;
    if (foldedToSkip < 0) {
      break;
    }
    start = next;
  }
  const near = line.slice(start, start + 2 * STRIDE + 4 * query.length);
  const [range] = findFolded(near, query);
  return range ? {from: start + range.from, to: start + range.to} : null;
};

/** The text around a match, from the start of a word, and the match's range in it. */
export const cutSnippet = (line: string, match: TextRange) => {
  let from = wholeCharacter(line, Math.max(0, match.from - CHARACTERS_BEFORE));
  if (from > 0) {
    from += line.slice(from, match.from).indexOf(' ') + 1;
  }
  const to = wholeCharacter(line, match.to + CHARACTERS_AFTER);
  const before =
    (from > 0 ? '…' : '') + line.slice(from, match.from).trimStart();
  return {
    snippet:
      before + line.slice(match.from, to) + (to < line.length ? '…' : ''),
    snippetMatch: {
      from: before.length,
      to: before.length + match.to - match.from,
    },
  };
};
