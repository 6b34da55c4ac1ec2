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
  toMarked,
  ul,
} from '../__tests__/markedPage';
import {pressBackspace, pressDelete, pressEnter} from './lineKeys';

const turns = command => (before, after) =>
  expect(toMarked(run(fromMarked(before), command))).toBe(after);

// prettier-ignore
test.each([
  [p('a|b'), p('a') + p('|b')],
  [p('<em>a|</em>'), p('<em>a</em>') + p('<em>|</em>')],
  [h1('a|'), h1('a') + p('|')],
  [h1('a|b'), h1('a') + h1('|b')],
  [h1('|a'), p('') + h1('|a')],
  [ul(done('a|')), ul(done('a'), open('|'))],
  [ul(done('|a')), ul(open(''), done('|a'))],
  [olFrom(5)(li('a|')), olFrom(5)(li('a'), li('|'))],
  [olFrom(5)(li('|a')), olFrom(5)(li(''), li('|a'))],
  [ol(li('a', ul(li('|')))), ol(li('a'), li('|'))],
  [ul(li('a'), li('|')), ul(li('a')) + p('|')],
  [quote(p('a|')), quote(p('a'), p('|'))],
  [quote(p('a'), p('|')), quote(p('a')) + p('|')],
  [quote(ul(li('|'))), quote(p('|'))],
  [ul(li('a|b')) + p('c|d'), ul(li('a'), li('|d'))],
])('Enter turns %s into %s', turns(pressEnter));

// prettier-ignore
test.each([
  [p('a') + h1('|b'), p('a') + p('|b')],
  [ul(open('milk'), open('|')), ul(open('milk')) + p('|')],
  [ul(li('a', ul(li('|b')))), ul(li('a'), li('|b'))],
  [quote(h1('|a')), quote(p('|a'))],
  [p('a') + quote(p('|b')), p('a') + p('|b')],
  [h1('a') + p('|b'), h1('a|b')],
  [ul(li('a', ul(li('b')))) + p('|c'), ul(li('a', ul(li('b|c'))))],
  [ol(li('a')) + p('|') + ol(li('b')), ol(li('a|'), li('b'))],
  [ul(li('a'), li('')) + p('|b'), ul(li('a')) + p('|b')],
  [p('|a'), p('|a')],
  [h1('|a') + ul(done('b|')), p('|')],
  [p('a') + h1('|b') + ul(li('|c')), p('a') + ul(li('|c'))],
  [ul(li('a|a', ul(li('b|b'), li('c')))), ul(li('a|b', ul(li('c'))))],
])('Backspace turns %s into %s', turns(pressBackspace));

// prettier-ignore
test.each([
  [p('a|') + ul(li('b'), li('c')), p('a|b') + ul(li('c'))],
  [p('|') + h1('a'), h1('|a')],
  [p('a|'), p('a|')],
])('Delete turns %s into %s', turns(pressDelete));

test.each([p('a|b'), p('|a|b')])(
  'deleting inside %s is left to the browser',
  page => {
    const state = fromMarked(page);
    expect([pressBackspace(state), pressDelete(state)]).toEqual([false, false]);
  },
);
