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
import {toolbarState} from '../view/controlStates';
import {COMMANDS} from './commandTable';

// prettier-ignore
test.each([
  ['bold', p('a |b| c'), p('a <strong>|b|</strong> c')],
  ['bold', p('|<strong>a</strong> b|'), p('<strong>|a b|</strong>')],
  ['bold', p('<strong>|a|</strong>'), p('|a|')],
  ['italic', p('a|b') + ul(li('c|d')), p('a<em>|b</em>') + ul(li('<em>c|</em>d'))],
  ['h1', p('a|') + ul(li('b|')), h1('a|') + h1('b|')],
  ['h2', h1('a|'), h2('a|')],
  ['h1', p('|a') + p('|b'), h1('|a') + p('|b')],
  ['bullet', h1('a|'), ul(li('a|'))],
  ['bullet', ul(li('a')) + p('b|') + ul(li('c')), ul(li('a'), li('b|'), li('c'))],
  ['bullet', ul(li('a'), li('b|'), li('c')), ul(li('a')) + p('b|') + ul(li('c'))],
  ['bullet', ul(li('a|', ul(li('b'), li('c')))), p('a|') + ul(li('b'), li('c'))],
  ['number', ul(li('a', ul(li('|b'), open('c|')))), ul(li('a', ol(li('|b'), li('c|'))))],
  ['checkbox', ol(li('a', ol(li('b|')))), ol(li('a', ul(open('b|'))))],
  ['checkbox', ul(done('|a'), li('b|')), ul(done('|a'), open('b|'))],
  ['checkbox', ul(done('|a'), open('b|')), p('|a') + p('b|')],
  ['quote', h1('|a') + ul(li('b|')), quote(h1('|a'), ul(li('b|')))],
  ['quote', quote(p('a'), p('b|'), p('c')), quote(p('a')) + p('b|') + quote(p('c'))],
  ['indent', ul(li('a'), li('b|', ul(li('c')))), ul(li('a', ul(li('b|', ul(li('c'))))))],
  ['outdent', ul(li('a', ul(li('b|'), li('c')))), ul(li('a'), li('b|', ul(li('c'))))],
  ['outdent', ol(li('a', ul(li('b|')))), ol(li('a'), li('b|'))],
  ['outdent', ol(li('a', ul(done('b|')))), ol(li('a')) + ul(done('b|'))],
  ['outdent', ul(li('a|')), p('a|')],
  ['lineBreak', ul(li('a|b')), ul(li('a<br />|b'))],
  ['clear', quote(h1('<em>|a</em>'), ul(li('<u>b|</u>'))), p('|a') + p('b|')],
  ['clear', ul(li('a <s>|b|</s>')), ul(li('a |b|'))],
  ['clear', h1('a|'), p('a|')],
])('%s turns %s into %s, in one undo step', (name, before, after) => {
  const start = fromMarked(before);
  const changed = run(start, COMMANDS[name].run);
  expect(toMarked(changed)).toBe(after);
  expect(run(changed, COMMANDS.undo.run).doc.eq(start.doc)).toBe(true);
});

test.each(
  'bold italic underline strike h1 h2 h3 bullet number checkbox quote'.split(
    ' ',
  ),
)('%s toggles off again', name => {
  const page = p('a|b') + p('') + p('c|d');
  const on = run(fromMarked(page), COMMANDS[name].run);
  expect(toolbarState(on, true).active).toEqual([name]);
  expect(toMarked(run(on, COMMANDS[name].run))).toBe(page);
});

test('a command is apart from the typing on either side of it', () => {
  let state = type(fromMarked(p('|')), 'a');
  state = type(run(state, COMMANDS.h1.run), 'b');
  const steps = [1, 2, 3].map(() =>
    toMarked((state = run(state, COMMANDS.undo.run))),
  );
  expect(steps).toEqual([h1('a|'), p('a|'), p('|')]);
});

test('a mark chosen at the caret outlasts a change of the line', () => {
  const bold = run(fromMarked(p('|')), COMMANDS.bold.run);
  expect(toMarked(type(run(bold, COMMANDS.bullet.run), 'a'))).toBe(
    ul(li('<strong>a|</strong>')),
  );
});

test('a format that part of the selection has is mixed', () => {
  const {active, mixed} = toolbarState(
    fromMarked(h1('<em>|a</em>') + p('<strong><em>b|</em></strong>')),
    true,
  );
  expect({active, mixed}).toEqual({active: ['italic'], mixed: ['bold', 'h1']});
});

const eightDeep = [1, 2, 3, 4, 5, 6, 7].reduce(
  inner => ul(li('a', inner)),
  ul(li('a'), li('b|')),
);

test.each([
  [p('a|'), 'indent outdent moveUp moveDown clear undo redo'],
  [ul(li('a|')), 'indent moveUp moveDown undo redo'],
  [ul(li('a'), li('b|')), 'moveDown undo redo'],
  [eightDeep, 'indent moveDown undo redo'],
])('in %s these are disabled: %s', (page, names) => {
  expect(toolbarState(fromMarked(page), true).disabled.join(' ')).toBe(names);
});

test('a read-only page disables every command', () => {
  expect(toolbarState(fromMarked(p('a|')), false).disabled).toEqual(
    Object.keys(COMMANDS),
  );
});
