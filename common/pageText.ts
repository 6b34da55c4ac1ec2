import {htmlToText} from './inlineHtml';
import {nestLines} from './pageLines';
import type {Line} from './pageLines';

const BOX_MARKERS = {checked: '[x] ', unchecked: '[ ] '};

/** Normalised lines as plain text, each item behind its marker. */
export const linesToText = (lines: readonly Line[]): string =>
  nestLines<Line, string[]>(lines, {
    line: line => htmlToText(line.html).split('\n'),
    item: ({kind}, children) => {
      const [first, ...rest] = children.flat();
      const box =
        kind === 'checked' || kind === 'unchecked' ? BOX_MARKERS[kind] : '';
      return [box + first, ...rest];
    },
    list: ({kind, start = 1}, items) =>
      items.flatMap(([first, ...rest], index) => {
        const marker = kind === 'number' ? `${start + index}. ` : '- ';
        const indent = ' '.repeat(marker.length);
        return [marker + first, ...rest.map(row => indent + row)];
      }),
    quote: children => children.flat().map(row => `> ${row}`),
  })
    .flat()
    .join('\n');
