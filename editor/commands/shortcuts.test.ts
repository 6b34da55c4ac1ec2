import {
  fromMarked,
  h1,
  h2,
  li,
  ol,
  open,
  p,
  quote,
  run,
  toMarked,
  type,
  ul,
} from '../__tests__/markedPage';
import {pressBackspace} from './lineKeys';

test.each([
  ['# ', h1('|')],
  ['## ', h2('|')],
  ['### ', '<h3>|</h3>'],
  ['- ', ul(li('|'))],
  ['* ', ul(li('|'))],
  ['1. ', ol(li('|'))],
  ['[] ', ul(open('|'))],
  ['> ', quote(p('|'))],
  ['a **b c**', p('a <strong>b c</strong>|')],
  ['(*b*', p('(<em>b</em>|')],
  ['***b***', p('<strong><em>b</em></strong>|')],
  ['~~b~~', p('<s>b</s>|')],
  ['很**好**', p('很<strong>好</strong>|')],
])('typing "%s" gives %s, and Backspace gives it back', (typed, after) => {
  const state = type(fromMarked(p('|')), typed);
  expect(toMarked(state)).toBe(after);
  expect(toMarked(run(state, pressBackspace))).toBe(
    p(`${typed.replace('>', '&gt;')}|`),
  );
});

test.each([
  '2 * 3 * 4',
  '2*3*4',
  '2**3**4',
  'а*б*в',
  'é*x*y',
  'a # b',
  '#### ',
  '17. mai',
  '** a**',
  '~a~',
])('"%s" stays as typed', typed => {
  expect(toMarked(type(fromMarked(p('|')), typed))).toBe(p(`${typed}|`));
});

test.each([
  [h1('|'), '1. Plan', h1('1. Plan|')],
  [ul(li('|')), '# 4', ul(li('# 4|'))],
  [ul(li('|')), '- 4', ul(li('- 4|'))],
  [p('|'), '- [ ] a', ul(open('a|'))],
  [p('|b'), '# ', h1('|b')],
  [p('|'), '*a* b', p('<em>a</em> b|')],
])('in %s, typing "%s" gives %s', (before, typed, after) => {
  expect(toMarked(type(fromMarked(before), typed))).toBe(after);
});

test('Backspace gives nothing back once typing has gone on', () => {
  expect(pressBackspace(type(fromMarked(p('|')), '# a'))).toBe(false);
});
