import {htmlToText, runsToHtml} from './inlineHtml';
import type {MarkTag} from './inlineHtml';
import {nestLines} from './pageLines';
import type {Line} from './pageLines';

const BOX_MARKERS = {checked: '[x] ', unchecked: '[ ] '};

export const LINE_ENDING = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Plain text as paragraphs, with its blank lines, spaces and tabs. */
export const plainLines = (text: string, marks: MarkTag[] = []): Line[] =>
  text
    .split(LINE_ENDING)
    .map(row => ({kind: 'p', html: runsToHtml([{text: row, marks}])}));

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
