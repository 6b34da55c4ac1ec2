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
  toMarked,
  ul,
} from '../__tests__/markedPage';
import {COMMANDS} from './commandTable';

const {moveUp, moveDown, undo} = COMMANDS;

// prettier-ignore
test.each([
  [p('a|') + p('b'), p('b') + p('a|')],
  [p('a|a') + p('b|b') + p('c'), p('c') + p('a|a') + p('b|b')],
  [p('|a') + p('|b') + p('c'), p('b') + p('|a') + p('|c')],
  [p('a|') + h1('B') + p('b'), h1('B') + p('a|') + p('b')],
  [p('a|') + ul(li('b', ul(li('c')))), ul(li('b', ul(li('c')))) + p('a|')],
  [quote(p('a'), p('b|')) + p('c'), quote(p('a')) + p('c') + quote(p('b|'))],
  [ul(done('a|', ul(open('b'))), open('c', ul(li('d')))), ul(open('c', ul(li('d'))), done('a|', ul(open('b'))))],
  [ul(li('a', ul(li('b|'))), li('c', ul(li('d')))), ul(li('a'), li('c', ul(li('b|'), li('d'))))],
  [olFrom(5)(li('a|'), li('b')), olFrom(5)(li('b'), li('a|'))],
  [p('r|') + ol(li('a'), li('b')), ol(li('a')) + p('r|') + olFrom(2)(li('b'))],
  [ol(li('a'), li('b|')) + p('r'), ol(li('a')) + p('r') + olFrom(2)(li('b|'))],
  [ol(li('a'), li('b|')) + p('r') + olFrom(7)(li('c')), ol(li('a')) + p('r') + olFrom(7)(li('b|'), li('c'))],
  [h1('A|') + p('a') + h2('x') + h1('B') + h2('y') + p('b') + h1('C'), h1('B') + h2('y') + p('b') + h1('A|') + p('a') + h2('x') + h1('C')],
  [h1('A') + h2('x|') + p('x') + h1('B') + p('b') + h2('y'), h1('A') + h1('B') + p('b') + h2('x|') + p('x') + h2('y')],
])('Move down turns %s into %s, and Move up or Undo turns it back', (before, after) => {
  const moved = run(fromMarked(before), moveDown.run);
  expect(toMarked(moved)).toBe(after);
  expect(toMarked(run(moved, moveUp.run))).toBe(before);
  expect(toMarked(run(moved, undo.run))).toBe(before);
});

test('a selection that ends at the next line stays on its own at the end of the page', () => {
  expect(toMarked(run(fromMarked(p('|a') + p('|b')), moveDown.run))).toBe(
    p('b') + p('|a|'),
  );
});

test.each([
  ['the only line', p('a|')],
  ['an only sub-item', p('a') + ul(li('b', ul(li('c|')))) + p('d')],
  ['the only heading', p('a') + h1('B|') + p('b')],
])('%s has nowhere to go', (_, page) => {
  const state = fromMarked(page);
  expect([moveUp.run(state), moveDown.run(state)]).toEqual([false, false]);
});

test('a heading takes all of a long section', () => {
  const text = word => p(word.repeat(100)).repeat(200);
  const state = fromMarked(h2('A') + text('a') + h2('B|') + text('b'));
  expect(toMarked(run(state, moveUp.run))).toBe(
    h2('B|') + text('b') + h2('A') + text('a'),
  );
});

test('each move is an undo step', () => {
  const once = run(fromMarked(p('a|') + p('b') + p('c')), moveDown.run);
  expect(toMarked(run(run(once, moveDown.run), undo.run))).toBe(toMarked(once));
});
