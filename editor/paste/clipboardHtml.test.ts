import fc from 'fast-check';
import {MARK_TAGS, runsToHtml} from '../../common/inlineHtml';
import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {ITEM_KINDS, LINE_KINDS, normaliseLines} from '../../common/pageLines';
import {linesToClipboardHtml} from '../../common/html/writeHtml';
import {readPastedHtml} from './readerScript';

// Everything that the rules for other apps would tidy away or read as a marker.
const PIECES = [
  ...['a', ' ', '  ', '\t', '\n', '\u00a0', '\u200b', '\ufeff', '• ', '☐ '],
  ...['[x] ', '<b>', '<form>', '&amp;', '😀', 'שלום', '中'],
];

const run = fc.record({
  text: fc.string({unit: fc.constantFrom(...PIECES), maxLength: 3}),
  marks: fc.subarray([...MARK_TAGS]),
});
const item = fc.record(
  {
    kind: fc.constantFrom(...ITEM_KINDS),
    depth: fc.integer({min: 1, max: 8}),
    start: fc.constantFrom(0, 2, 3, 999999999),
  },
  {requiredKeys: ['kind', 'depth']},
);
const line = fc.record(
  {
    kind: fc.constantFrom(...LINE_KINDS),
    html: fc.array(run, {maxLength: 3}).map(runsToHtml),
    isQuoted: fc.constant(true),
    item,
  },
  {requiredKeys: ['kind', 'html']},
);
const storedPage = fc
  .array(line, {minLength: 1, maxLength: 12})
  .map(lines => htmlToLines(linesToHtml(normaliseLines(lines))))
  .filter(lines => lines !== null);

const COMPUTED =
  'color: rgb(0, 0, 0); font-style: normal; font-weight: 400; text-decoration: none;';

test.each([
  ['as written', html => html],
  ['with a meta tag', html => `<meta charset='utf-8'>${html}`],
  [
    'between fragment comments',
    html =>
      `<html>\r\n<body>\r\n<!--StartFragment-->${html}<!--EndFragment-->\r\n</body>\r\n</html>`,
  ],
  [
    'with computed styles',
    html =>
      html.replace(
        'white-space: pre-wrap',
        `${COMPUTED} white-space-collapse: preserve;`,
      ) + '<br class="Apple-interchange-newline">',
  ],
])('copied lines come back exactly, %s', (_, throughClipboard) => {
  fc.assert(
    fc.property(storedPage, lines => {
      const html = throughClipboard(linesToClipboardHtml(lines));
      const read = readPastedHtml(html);
      expect([read.lines, read.simplified]).toEqual([lines, []]);
    }),
    {seed: 3, numRuns: 400},
  );
});

test('other apps are shown a box and an empty line', () => {
  const html = linesToClipboardHtml([
    {kind: 'p', html: 'Milk', item: {kind: 'checked', depth: 3}},
    {kind: 'p', html: ''},
  ]);
  expect(html).toBe(
    '<div style="white-space: pre-wrap"><ul><li style="list-style-type: none" data-checked="true">' +
      '<p><span data-box>☑ </span>Milk</p></li></ul><p><br /></p></div>',
  );
});
