import {htmlToLines, linesToHtml} from './pageHtml';
import {normaliseLines} from './pageLines';
import {linesToText} from './pageText';

const PAGE =
  '<h1>Trip</h1><p>a &amp; <strong>b<em>c</em></strong><br />d</p><p></p>' +
  '<ol start="3"><li><p>one</p><ul><li data-checked="true"><p>two</p></li><li><p>three</p></li></ul></li><li><p>four</p></li></ol>' +
  '<blockquote><h2>Said</h2><ul><li data-checked="false"><p>five</p></li></ul></blockquote>';

test('a stored page survives being read and written', () => {
  expect(linesToHtml(htmlToLines(PAGE))).toBe(PAGE);
});

test('an empty page is one empty line', () => {
  expect(htmlToLines('')).toEqual([{kind: 'p', html: ''}]);
});

test.each([
  'bare text',
  '<p>a</p>stray',
  '<p><a href="x">a</a></p>',
  '<p>a&nbsp;b</p>',
  '<p onclick="x">a</p>',
  '<ul><li>a</li></ul>',
  '<ul><li><h1>a</h1></li></ul>',
  '<blockquote><blockquote><p>a</p></blockquote></blockquote>',
])('%s is not our format', html => {
  expect(htmlToLines(html)).toBeNull();
});

test.each([
  ['1 3 3 2 1', '1 2 2 2 1'],
  ['4 4 5', '1 1 2'],
  ['1 2 3 4 5 6 7 8 9 10 1', '1 2 3 4 5 6 7 8 8 8 1'],
])('depths %s become %s', (given, expected) => {
  const lines = given
    .split(' ')
    .map(depth => ({kind: 'p', item: {kind: 'bullet', depth: Number(depth)}}));
  const depths = normaliseLines(lines).map(line => line.item.depth);
  expect(depths.join(' ')).toBe(expected);
});

test('plain text has one line an item, each with its marker', () => {
  expect(linesToText(htmlToLines(PAGE)).split('\n')).toEqual([
    'Trip',
    'a & bc',
    'd',
    '',
    '3. one',
    '   - [x] two',
    '   - three',
    '4. four',
    '> Said',
    '> - [ ] five',
  ]);
});
