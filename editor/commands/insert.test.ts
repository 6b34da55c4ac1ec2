import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {
  done,
  fromMarked,
  h1,
  li,
  ol,
  olFrom,
  open,
  p,
  quote,
  run,
  storedHtml,
  toMarked,
  type,
  ul,
} from '../__tests__/markedPage';
import {COMMANDS} from './commandTable';
import {copiedLines} from './copy';
import {insertLines, insertText} from './insert';

// prettier-ignore
test.each([
  [p('|'), h1('x'), h1('x|')],
  [p('a|b'), h1('x'), p('ax|b')],
  [h1('a|b'), p('x') + p('y'), h1('ax') + h1('y|b')],
  [p('a|b'), ul(li('x'), li('y')), p('a') + ul(li('x'), li('y|')) + p('b')],
  [h1('|a'), p('x') + p('y'), p('x') + h1('y|a')],
  [h1('|a'), h1('x') + p('y'), h1('x') + p('y|') + h1('a')],
  [ul(done('a|')), p('x') + p('y'), ul(done('ax'), open('y|'))],
  [ul(open('a|')), h1('x') + p('y'), ul(open('a')) + h1('x') + p('y|')],
  [ul(li('a', ul(li('|')))), ol(li('x', ol(li('y')))), ul(li('a', ol(li('x', ol(li('y|'))))))],
  [quote(p('|')), quote(p('x')) + h1('y'), quote(p('x'), h1('y|'))],
  [h1('|a') + ul(li('b|')), p('x'), p('x|')],
  [olFrom(4)(li('|a')), p('x') + p('y'), olFrom(4)(li('x'), li('y|a'))],
])('pasting into %s: %s gives %s', (before, pasted, after) => {
  expect(toMarked(run(fromMarked(before), insertLines(htmlToLines(pasted))))).toBe(after);
});

test.each([
  [
    'a\r\n\r\n\tb\rc\u2028d\n',
    p('a') + p('') + p('\tb') + p('c') + p('d') + p('|'),
  ],
  ['<b>&amp;</b>', p('&lt;b&gt;&amp;amp;&lt;/b&gt;|')],
  ['a\0b\ud83d😀', p('ab\ufffd😀|')],
])('the plain text %j becomes %s', (text, after) => {
  expect(toMarked(run(fromMarked(p('|')), insertText(text)))).toBe(after);
});

test.each([
  [h1('a |b| c'), p('b')],
  [h1('|a|'), h1('a')],
  [ol(li('a'), li('b|b'), li('c|c')), olFrom(2)(li('b'), li('c'))],
  [ul(li('a', ul(li('|b'), done('c|')))), ul(li('b'), done('c'))],
])('copying from %s gives %s', (page, copied) => {
  expect(linesToHtml(copiedLines(fromMarked(page)))).toBe(copied);
});

test('a page can reach its limit and shrink, but not pass it', () => {
  const room = MAX_PAGE_LENGTH - p('').length;
  const full = type(fromMarked(p(`${'a'.repeat(room - 1)}|`)), 'b');
  expect(storedHtml(full)).toHaveLength(MAX_PAGE_LENGTH);
  expect(type(full, 'c') === full).toBe(true);
  expect(run(full, COMMANDS.h1.run) === full).toBe(true);
  expect(storedHtml(run(full, COMMANDS.undo.run))).toHaveLength(
    MAX_PAGE_LENGTH - 1,
  );
});
