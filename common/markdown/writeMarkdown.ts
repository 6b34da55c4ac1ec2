// Writes a page as Markdown that `readNote` reads back as the same page.
import {runsToHtml} from '../inlineHtml';
import {nestLines} from '../pageLines';
import type {Line, LineItem} from '../pageLines';
import {inlineToMarkdown} from './inlineMarkdown';

const BOXES = {checked: '[x] ', unchecked: '[ ] ', bullet: '', number: ''};
/** CommonMark's longest number. Only a list's first is ever read. */
const MAX_NUMBER = 999_999_999;

interface Block {
  rows: string[];
  isNumbered?: boolean;
}

const writeLine = ({kind, html, item}: Line): string => {
  const text = inlineToMarkdown(html, kind !== 'p');
  if (kind !== 'p') {
    const marker = '#'.repeat(Number(kind[1]));
    // A heading may be closed by a row of #, which would not be read as text.
    return `${marker} ${text.replace(/(^|\s)(#+)$/, '$1\\$2')}`.replace(
      / $/,
      '',
    );
  }
  if (!item) {
    return text || '<br>';
  }
  const box = BOXES[item.kind];
  return box
    ? (box + text).replace(/ $/, '')
    : text.replace(/^\[[ xX]\]/, '\\$&');
};

/** Two numbered lists that touch are told apart by `1.` and `1)`. */
const rowsOfEach = (blocks: Block[]): string[][] => {
  let usesBracket = false;
  return blocks.map(({rows, isNumbered}, at) => {
    usesBracket = !!isNumbered && !!blocks[at - 1]?.isNumbered && !usesBracket;
    return usesBracket ? rows.map(row => row.replace(/^(\d+)\./, '$1)')) : rows;
  });
};

const withGaps = (blocks: Block[]) =>
  rowsOfEach(blocks).flatMap((rows, at) => (at === 0 ? rows : ['', ...rows]));

const behind = (prefix: string, row: string) =>
  row ? prefix + row : prefix.trimEnd();

const writeItem = (_: LineItem, blocks: Block[]): Block => {
  const [text, ...lists] = rowsOfEach(blocks);
  // Only a list that starts with "- text" or "1. text" may follow text directly.
  const needsGap = text[0] && lists[0] && !/^(-|1\.) /.test(lists[0][0]);
  return {rows: text.concat(needsGap ? [''] : [], lists.flat())};
};

const writeList = ({kind, start = 1}: LineItem, items: Block[]): Block => ({
  isNumbered: kind === 'number',
  rows: items.flatMap(({rows}, index) => {
    const number = Math.min(start + index, MAX_NUMBER);
    const marker = kind === 'number' ? `${number}. ` : '- ';
    const indent = ' '.repeat(marker.length);
    return rows.map((row, at) => behind(at === 0 ? marker : indent, row));
  }),
});

/** A page's title and normalised lines as the text of a Markdown file. */
export const writeMarkdown = (
  title: string,
  lines: readonly Line[],
): string => {
  const isBlank = lines.length === 1 && writeLine(lines[0]) === '<br>';
  const blocks = nestLines<Line, Block>(lines, {
    line: line => ({rows: writeLine(line).split('\n')}),
    item: writeItem,
    list: writeList,
    quote: children => ({
      rows: withGaps(children).map(row => behind('> ', row)),
    }),
  });
  // Without this, an untitled page would come back titled by its file or first heading.
  const head = title
    ? writeLine({kind: 'h1', html: runsToHtml([{text: title, marks: []}])})
    : '---\ntitle: ""\n---';
  const body = isBlank && !lines[0].isQuoted ? [] : blocks;
  return `${withGaps([{rows: [head]}, ...body]).join('\n')}\n`;
};
