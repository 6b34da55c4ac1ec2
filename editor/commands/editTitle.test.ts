import {undo} from 'prosemirror-history';
import {htmlToLines} from '../../common/pageHtml';
import {
  h1,
  li,
  p,
  run,
  storedHtml,
  toMarked,
  ul,
} from '../__tests__/markedPage';
import {createPageState} from '../model/pageState';
import {titleOf, titleState} from '../model/title';
import {backspaceToTitle, editTitle, pasteInTitle} from './editTitle';

const page = (title = '', html = p('')) =>
  createPageState(htmlToLines(html), title);
const put = (state, text, caret = text.length) =>
  state.apply(editTitle(state, text, caret));
/** The title and the text, with the caret as `|` if it is in the text. */
const read = state => [
  titleOf(state),
  titleState(state).hasCaret ? storedHtml(state) : toMarked(state),
];

const a = count => 'a'.repeat(count);

test.each([
  ['exactly the limit', a(120), a(120), p('')],
  ['the limit in code points', '😀'.repeat(120), '😀'.repeat(120), p('')],
  ['a word over the limit', `${a(117)} word`, a(117), p('word|')],
  ['a space over the limit', `${a(120)} `, a(120), p('|')],
  ['one long address', `https://${a(120)}`, '', p(`https://${a(120)}|`)],
  ['Japanese', `${'猫'.repeat(119)}図書館`, '猫'.repeat(119), p('図書館|')],
  ['further lines', 'a\r\nb\n\n<c>', 'a', p('b') + p('') + p('&lt;c&gt;|')],
  ['both', `${a(119)} bb\nc`, a(119), p('bb') + p('c|')],
  ['what cannot be stored', 'a\0b\ud83d', 'ab\ufffd', p('')],
])('%s', (_, text, title, html) => {
  const state = put(page(), text);
  expect(read(state)).toEqual([title, html]);
  const undone = run(state, undo);
  expect([titleOf(undone), storedHtml(undone)]).toEqual(['', p('')]);
});

test('words pushed out by typing further up gather on one line, in order', () => {
  let state = page(`${a(112)} one two`, h1('old'));
  for (let typed = 1; typed <= 6; typed += 1) {
    state = put(state, `b${titleOf(state)}`, typed);
  }
  expect(read(state)).toEqual([`bbbbbb${a(112)}`, p('one two') + h1('old')]);
});

test.each([
  [
    h1('B') + p('<em>c</em>') + ul(li('d')),
    'AB',
    p('<em>c</em>') + ul(li('d|.')),
  ],
  [ul(li('b'), li('c')), 'A.', ul(li('b'), li('c|'))],
  [ul(li('<em>b</em>')), 'Ab.', p('')],
  [p('b<br /><em>c</em>'), 'Ab', p('<em>c|</em>.')],
])('pasting %s into the title', (html, title, text) => {
  const state = page('Ax.');
  const pasted = state.apply(pasteInTitle(state, htmlToLines(html), 1, 2));
  expect(read(pasted)).toEqual([title, text]);
});

test('Backspace takes an empty first line with it to the title', () => {
  const state = run(page('A', p('') + h1('b')), backspaceToTitle);
  expect(read(state)).toEqual(['A', h1('b')]);
});
