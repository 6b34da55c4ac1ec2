import {nestLines} from './pageLines';
import type {LineShape} from './pageLines';

export interface LineNumber {
  /** Undefined unless the line is a numbered item. */
  count?: number;
  /** How many numbered lists hold the line. */
  level: number;
}

/** The number of each of the normalised lines, in their order. */
export const numberLines = (lines: readonly LineShape[]): LineNumber[] =>
  nestLines<LineShape, LineNumber[]>(lines, {
    line: () => [{level: 0}],
    item: (_item, children) => children.flat(),
    list: ({kind, start = 1}, items) =>
      kind === 'number'
        ? items.flatMap((numbers, index) =>
            numbers.map(({count, level}, at) => ({
              count: at === 0 ? start + index : count,
              level: level + 1,
            })),
          )
        : items.flat(),
    quote: children => children.flat(),
  }).flat();

/** 1 is a, 26 is z and 27 is aa. */
const toLetters = (count: number): string =>
  count === 0
    ? ''
    : toLetters(Math.floor((count - 1) / 26)) +
      String.fromCharCode(97 + ((count - 1) % 26));

/** A number as the editor's style sheet spells it. */
export const spellNumber = ({count, level}: LineNumber) =>
  count && level === 2 ? toLetters(count) : count?.toString();
