import {
  done,
  fromMarked,
  h1,
  h2,
  li,
  ol,
  olFrom,
  open,
  p,
  quote,
  run,
  select,
  storedHtml,
  toMarked,
  ul,
} from '../__tests__/markedPage';
import {positionOf} from '../model/places';
import {cutClip, dropSelection, pasteClip, selectedClip} from './wholeLines';

const END = Infinity;
const at = (state, line, offset) => positionOf(state.doc, {line, offset});

const cutAndPaste = (page, line, offset) => {
  const state = fromMarked(page);
  const cut = run(state, cutClip);
  return run(
    select(cut, at(cut, line, offset)),
    pasteClip(selectedClip(state)),
  );
};

// prettier-ignore
test.each([
  [p('a') + p('|b') + p('c|') + h1('d'), p('a') + h1('|d')],
  [p('a') + h1('|b') + ul(li('c|')), p('a|')],
  [h1('|a') + ul(done('|b')), ul(done('|b'))],
  [h1('|a') + ul(li('b|')), p('|')],
  [p('a|a') + p('b|') + p('c'), p('a|') + p('c')],
  [p('a') + h1('|b|'), p('a') + h1('|')],
])('cutting from %s leaves %s', (before, after) => {
  expect(toMarked(run(fromMarked(before), cutClip))).toBe(after);
});

test('steps 4 and 5, cut and pasted after 2, leave 1 to 6', () => {
  const steps = (...texts) => ol(...texts.map(text => li(text)));
  expect(
    toMarked(cutAndPaste(steps('a', 'b', 'c', '|d', 'e|', 'f'), 1, END)),
  ).toBe(steps('a', 'b', 'd', 'e|', 'c', 'f'));
});

test('a section that is cut and pasted before another stands before it', () => {
  const page = h2('A') + p('one') + h2('|B') + p('two|');
  expect(toMarked(cutAndPaste(page, 0, 0))).toBe(
    h2('B') + p('two|') + h2('A') + p('one'),
  );
});

test('all the text of a ticked item brings its tick to a new item', () => {
  const page = ul(done('|a|'), open('b'), open(''));
  expect(toMarked(cutAndPaste(page, 2, 0))).toBe(
    ul(done(''), open('b'), done('a|')),
  );
});

// prettier-ignore
test.each([
  [p('|x') + p('y|'), h1('a|'), h1('a') + p('x') + p('y|')],
  [p('|x') + p('y|'), ul(done('|a')), p('x') + p('y|') + ul(done('a'))],
  [p('|x') + h1('y|'), quote(p('a'), p('|')), quote(p('a')) + p('x') + h1('y|')],
  [p('|x') + p('y|'), p('a|b'), p('ax') + p('y|b')],
  [p('|x') + p('|y'), h1('|a'), p('x|') + h1('a')],
  [p('|x') + p('y|'), p('a') + h1('|b') + h1('c|'), p('a') + p('x') + p('y|')],
  [ul(done('|x'), li('y|')), ul(li('a|', ul(li('b')))), ul(li('a', ul(li('b'))), done('x'), li('y|'))],
  [ul(li('|x'), li('y|')), ul(li('a', ul(li('|b')))), ul(li('a', ul(li('x'), li('y|'), li('b'))))],
  [olFrom(4)(li('|x'), li('y|')), ol(li('|')), ol(li('x'), li('y|'))],
  [ol(li('|x'), li('y|')), olFrom(5)(li('|a')), olFrom(5)(li('x'), li('y|'), li('a'))],
  [ol(li('|x'), li('y|')), olFrom(5)(li('|a'), li('b|')), ol(li('x'), li('y|'))],
  [p('a') + h1('|x|'), p('|'), h1('x|')],
  [p('a') + h1('|x|'), p('b|'), p('bx|')],
  [p('a') + p('|x|'), ul(open('|')), ul(open('x|'))],
])('what is copied from %s, pasted into %s, gives %s', (source, page, after) => {
  const clip = selectedClip(fromMarked(source));
  expect(toMarked(run(fromMarked(page), pasteClip(clip)))).toBe(after);
});

test('other lines, pasted where a cut was made, are not mistaken for it', () => {
  const cut = run(fromMarked(p('|a') + p('b|') + p('c')), cutClip);
  const clip = selectedClip(fromMarked(p('|x') + p('y|')));
  expect(storedHtml(run(cut, pasteClip(clip)))).toBe(p('x') + p('y') + p('c'));
});

// prettier-ignore
test.each([
  [h2('A') + h2('|B') + p('two|'), [0, 0], true, h2('B') + p('two|') + h2('A')],
  [ol(li('|a'), li('b|'), li('c')), [2, END], true, ol(li('c'), li('a'), li('b|'))],
  [ol(li('|a'), li('b|'), li('c')), [2, END], false, ol(li('a'), li('b'), li('c'), li('a'), li('b|'))],
  [p('|a') + h1('|b'), [1, END], true, h1('b') + p('a|')],
  [p('a|b|cd'), [0, 3], true, p('acb|d')],
  [p('a|b') + p('c|de'), [1, 2], true, p('adb') + p('c|e')],
  [p('|ab') + p('c|'), [0, 1], true, p('|ab') + p('c|')],
])('dragging in %s to %j (moving: %s) gives %s', (page, place, isMove, after) => {
  const state = fromMarked(page);
  expect(toMarked(run(state, dropSelection(at(state, ...place), isMove)))).toBe(after);
});
