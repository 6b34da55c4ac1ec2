import {
  done,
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
import {pressBackspace, pressEnter} from './lineKeys';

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
  ['**Note:**', p('<strong>Note:</strong>|')],
  ['say "*why not?*', p('say "<em>why not?</em>|')],
  ['**20%**', p('<strong>20%</strong>|')],
  ['好\uff0c*很好*', p('好\uff0c<em>很好</em>|')],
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
  '(2+3)*(4+5)*2',
  '5 *3 is 5*3',
  'use **kwargs and x**2',
  'A *x times y*z',
  '*.jpg,*.png',
  'src/*/*.ts',
  'src/**/test/**',
  '**/*.ts and **/lib/**',
  '(x+1)**2+(y+1)**2',
  '长*宽*高',
  '长**2+宽**2',
  'a[0]*b[1]*c',
  '50%*n*2',
  'f(*args,**kwargs)',
  'int *a,*b',
  '(*p)*2',
  'dial *123*1#',
  'rm *.*',
])('"%s" stays as typed', typed => {
  expect(toMarked(type(fromMarked(p('|')), typed))).toBe(p(`${typed}|`));
});

test.each([
  [h1('|'), '1. Plan', h1('1. Plan|')],
  [ul(li('|')), '# 4', ul(li('# 4|'))],
  [ul(li('|')), '-4', ul(li('-4|'))],
  [h1('|'), '# of days', h1('# of days|')],
  [ol(li('a', ol(li('|')))), 'a. b', ol(li('a', ol(li('b|'))))],
  [p('|'), '- [ ] a', ul(open('a|'))],
  [p('|b'), '# ', h1('|b')],
  [p('|'), '*a* b', p('<em>a</em> b|')],
])('in %s, typing "%s" gives %s', (before, typed, after) => {
  expect(toMarked(type(fromMarked(before), typed))).toBe(after);
});

test('Backspace gives nothing back once typing has gone on', () => {
  expect(pressBackspace(type(fromMarked(p('|')), '# a'))).toBe(false);
});

test.each([
  ['[] a', '[x] b', ul(open('a'), done('b|'))],
  ['[x] a', '[] b', ul(done('a'), open('b|'))],
  ['- [ ] a', '- [x] b', ul(open('a'), done('b|'))],
  ['1. a', '2. b', ol(li('a'), li('b|'))],
  ['1. a', '1. b', ol(li('a'), li('b|'))],
  ['- a', '- b', ul(li('a'), li('b|'))],
  ['> a', '> b', quote(p('a'), p('b|'))],
])('"%s", Enter, "%s" gives each line one marker', (first, second, after) => {
  const state = run(type(fromMarked(p('|')), first), pressEnter);
  expect(toMarked(type(state, second))).toBe(after);
});

test('Backspace gives back a marker that was typed again', () => {
  const state = type(fromMarked(ul(li('|'))), '- ');
  expect(toMarked(run(state, pressBackspace))).toBe(ul(li('- |')));
});
