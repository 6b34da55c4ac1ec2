import type {LineShape} from './pageLines';

export interface LineNumber {
  /** Undefined unless the line is a numbered item. */
  count?: number;
  /** How many numbered lists hold the line. */
  level: number;
}

/** The number of each of the normalised lines, in their order. */
export const numberLines = (lines: readonly LineShape[]): LineNumber[] => {
  // The number of the latest item at each depth.
  const path: LineNumber[] = [];
  return lines.map(({item, isQuoted}, index) => {
    if (!item || !isQuoted !== !lines[index - 1]?.isQuoted) {
      path.length = 0;
    }
    if (!item) {
      return {level: 0};
    }
    const previous = path[item.depth - 1]?.count ?? 0;
    const level = path[item.depth - 2]?.level ?? 0;
    const number =
      item.kind === 'number'
        ? {count: item.start ?? previous + 1, level: level + 1}
        : {level};
    path.length = item.depth - 1;
    path.push(number);
    return number;
  });
};

/** 1 is a, 26 is z and 27 is aa. */
const toLetters = (count: number): string =>
  count === 0
    ? ''
    : toLetters(Math.floor((count - 1) / 26)) +
      String.fromCharCode(97 + ((count - 1) % 26));

/** A number as the editor's style sheet spells it. */
export const spellNumber = ({count, level}: LineNumber) =>
  count && level === 2 ? toLetters(count) : count?.toString();
