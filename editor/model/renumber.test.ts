import {
  fromMarked,
  h1,
  li,
  ol,
  olFrom,
  p,
  quote,
  run,
  storedHtml,
  toMarked,
  type,
  ul,
} from '../__tests__/markedPage';
import {COMMANDS} from '../commands/commandTable';
import {deleteSelection} from '../commands/insert';
import {pressBackspace, pressEnter} from '../commands/lineKeys';
import {cutClip} from '../commands/wholeLines';

const ACTIONS = {
  Enter: pressEnter,
  Backspace: pressBackspace,
  Delete: deleteSelection,
  Cut: cutClip,
};
const perform = (page, actions) =>
  actions
    .split(' ')
    .reduce(
      (state, name) => run(state, ACTIONS[name] ?? COMMANDS[name].run),
      fromMarked(page),
    );

// prettier-ignore
test.each([
  [olFrom(5)(li('|a'), li('|b'), li('c')), 'Delete', olFrom(5)(li('|b'), li('c'))],
  [olFrom(5)(li('|a'), li('b|'), li('c')), 'Cut', olFrom(5)(li('|c'))],
  [olFrom(5)(li('|'), li('b')), 'Backspace', p('|') + olFrom(5)(li('b'))],
  [p('a|') + olFrom(5)(li('b')), 'number', olFrom(5)(li('a|'), li('b'))],
  [olFrom(5)(li('a'), li('b|'), li('c')), 'indent', olFrom(5)(li('a', ol(li('b|'))), li('c'))],
  [olFrom(5)(li('|a'), li('b|')), 'quote', quote(olFrom(5)(li('|a'), li('b|')))],
  [ol(li('a|'), li('b')), 'Enter Enter', ol(li('a')) + p('|') + olFrom(2)(li('b'))],
  [ol(li('a'), li('b|'), li('c')), 'bullet', ol(li('a')) + ul(li('b|')) + olFrom(2)(li('c'))],
  [ol(li('a'), li('b|', ol(li('c'))), li('d')), 'number', ol(li('a')) + p('b|') + olFrom(2)(li('c'), li('d'))],
  [ol(li('a', ol(li('b'), li('c|'), li('d')))), 'outdent', ol(li('a', ol(li('b'))), li('c|', ol(li('d'))))],
  [ol(li('a|')) + p('r') + olFrom(2)(li('b')) + h1('r') + olFrom(3)(li('c')), 'Enter', ol(li('a'), li('|')) + p('r') + olFrom(3)(li('b')) + h1('r') + olFrom(4)(li('c'))],
  [ol(li('a|')) + p('r') + ol(li('b')) + p('r') + olFrom(9)(li('c')), 'Enter', ol(li('a'), li('|')) + p('r') + ol(li('b')) + p('r') + olFrom(9)(li('c'))],
  [ol(li('a')) + p('|') + olFrom(7)(li('b')) + p('r') + olFrom(8)(li('c')), 'Backspace', ol(li('a|'), li('b')) + p('r') + olFrom(3)(li('c'))],
  [ol(li('|a'), li('b|')) + p('r') + olFrom(3)(li('c')), 'Cut', p('|r') + ol(li('c'))],
])('in %s, %s gives %s', (before, actions, after) => {
  expect(toMarked(perform(before, actions))).toBe(after);
});

test('a list goes on counting after many screens of remarks', () => {
  const remarks = p('r'.repeat(100)).repeat(300);
  expect(
    storedHtml(perform(ol(li('a|')) + remarks + olFrom(2)(li('b')), 'Enter')),
  ).toBe(ol(li('a'), li('')) + remarks + olFrom(3)(li('b')));
});

test('a stored jump in a list stays until an edit reaches it', () => {
  const jump = olFrom(4)(li('b'));
  expect(toMarked(perform(ol(li('a')) + jump + p('c|'), 'h1'))).toBe(
    ol(li('a')) + jump + h1('c|'),
  );
  expect(toMarked(perform(ol(li('a|')) + jump, 'Enter'))).toBe(
    ol(li('a'), li('|'), li('b')),
  );
});

const PARTED = ol(li('a'), li('b')) + p('r');

// prettier-ignore
test.each([
  [PARTED + p('|'), '3. c', PARTED + olFrom(3)(li('c|'))],
  [PARTED + p('|'), '1. c', PARTED + ol(li('c|'))],
  [PARTED + p('|'), '4. c', PARTED + p('4. c|')],
  [PARTED + p('|'), '1986. A year', PARTED + p('1986. A year|')],
  [ol(li('a'), li('|')), '1986. A year', ol(li('a'), li('1986. A year|'))],
  [ol(li('a')) + p('|'), '2. b', ol(li('a'), li('b|'))],
  [PARTED + p('|c') + p('r') + olFrom(3)(li('d')), '3. ', PARTED + olFrom(3)(li('|c')) + p('r') + olFrom(4)(li('d'))],
  [PARTED + olFrom(3)(li('|c'), li('d')), '1. ', PARTED + ol(li('|c'), li('d'))],
])('in %s, typing "%s" gives %s', (before, typed, after) => {
  expect(toMarked(type(fromMarked(before), typed))).toBe(after);
});
