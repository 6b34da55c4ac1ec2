import {nestLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';

interface CountedLine {
  line: Line;
  count?: number;
  /** How many numbered lists hold it. */
  level: number;
}

/** 1 is a, 26 is z and 27 is aa. */
const toLetters = (count: number): string =>
  count === 0
    ? ''
    : toLetters(Math.floor((count - 1) / 26)) +
      String.fromCharCode(97 + ((count - 1) % 26));

/** Gives each numbered item the number or letter that the editor shows for it. */
export const numberLines = (lines: readonly Line[]) =>
  nestLines<Line, CountedLine[]>(lines, {
    line: line => [{line, level: 0}],
    item: (_item, children) => children.flat(),
    list: ({kind, start = 1}, items) =>
      kind === 'number'
        ? items
            .flatMap(([first, ...nested], index) => [
              {...first, count: start + index},
              ...nested,
            ])
            .map(each => ({...each, level: each.level + 1}))
        : items.flat(),
    quote: children => children.flat(),
  })
    .flat()
    .map(({line, count, level}) => ({
      line,
      number: count && level === 2 ? toLetters(count) : count?.toString(),
    }));
