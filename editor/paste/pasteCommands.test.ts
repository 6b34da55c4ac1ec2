import {undo} from 'prosemirror-history';
import {TextSelection} from 'prosemirror-state';
import fc from 'fast-check';
import {
  fromMarked,
  h2,
  li,
  p,
  run,
  select,
  storedHtml,
  toMarked,
  type,
  ul,
} from '../__tests__/markedPage';
import {pasteInTitle} from '../commands/editTitle';
import {insertText} from '../commands/insert';
import {createPageState} from '../model/pageState';
import {titleOf} from '../model/title';
import {addressPlugin} from '../view/addresses';
import {clipboardProps, pasteText} from '../view/clipboard';
import './readerScript';
import {notePaste, removeAddresses} from './removeAddresses';

/** Pastes through the view's own handler, with a state in place of the view. */
const paste = (marked, text, html = '') => {
  const reports = [];
  const view = {
    editable: true,
    state: fromMarked(marked),
    dispatch: tr => (view.state = view.state.apply(tr)),
  };
  const data = {'text/plain': text, 'text/html': html};
  clipboardProps(
    message => reports.push(message),
    () => {},
  ).handleDOMEvents.paste(view, {
    preventDefault: () => {},
    clipboardData: {getData: kind => data[kind] ?? '', files: []},
  });
  return {state: view.state, reports};
};

test('Markdown is converted, one Undo gives the text, and another the page', () => {
  const {state} = paste(p('|'), '## A\n- **b**\n- c');
  expect(toMarked(state)).toBe(
    h2('A') + ul(li('<strong>b</strong>'), li('c|')),
  );
  const raw = run(state, undo);
  expect(toMarked(raw)).toBe(p('## A') + p('- **b**') + p('- c|'));
  expect(toMarked(run(raw, undo))).toBe(p('|'));
});

test('Paste as plain text never converts', () => {
  const view = {
    state: fromMarked(p('|')),
    dispatch: tr => (view.state = view.state.apply(tr)),
  };
  pasteText(view, '- a\n- b', () => {});
  expect(storedHtml(view.state)).toBe(p('- a') + p('- b'));
});

test.each([
  ['', '<span>word </span>'],
  ['', '<p>word <o:p></o:p></p>'],
  ['', '<div>word&nbsp;</div>'],
  [
    '',
    '<b style="font-weight:normal"><p><span style="white-space:pre-wrap">word </span></p></b>',
  ],
  ['', '<span>word </span><br class="Apple-interchange-newline">'],
  ['word ', '<p>word\n</p>'],
])('a word keeps its space, from %j and %j', (text, html) => {
  expect(storedHtml(paste(p('a |next'), text, html).state)).toBe(
    p('a word next'),
  );
});

test('a space ahead of a word is kept, and none is made up', () => {
  expect(storedHtml(paste(p('a|'), '', '<p> b</p>').state)).toBe(p('a b'));
  expect(storedHtml(paste(p('a|c'), 'b', '\n<p>b</p> \n').state)).toBe(
    p('abc'),
  );
});

test('Remove addresses takes out those that the paste added, after typing too', () => {
  const own = p('a (https://a.org)');
  const {state, reports} = paste(
    own + p('|'),
    '',
    '<a href="https://a.org">b</a>, c (https://c.org) <a href="https://d.org/(e)">d</a>',
  );
  expect(reports).toEqual([{type: 'simplified', parts: ['links']}]);
  const typed = type(state, '!');
  const removed = run(typed, removeAddresses);
  expect(toMarked(removed)).toBe(own + p('b, c (https://c.org) d!|'));
  expect(storedHtml(run(removed, undo))).toBe(storedHtml(typed));
  expect(removeAddresses(fromMarked(`${own}${p('|')}`))).toBe(false);
});

test("Remove addresses leaves the page's own, on the same line and after edits elsewhere", () => {
  const own = 'a (https://a.org)';
  const {state} = paste(
    p('top') + p(own) + p(`${own} | ${own}`),
    '',
    '<a href="https://a.org">b</a>',
  );
  const edited = type(select(state, 2), 'x');
  expect(storedHtml(run(edited, removeAddresses))).toBe(
    p('xtop') + p(own) + p(`${own} b ${own}`),
  );
});

test('Remove addresses does nothing once the paste is undone', () => {
  const {state} = paste(
    p('|a (https://a.org)|'),
    '',
    '<a href="https://a.org">b</a>',
  );
  expect(storedHtml(state)).toBe(p('b (https://a.org)'));
  expect(removeAddresses(run(state, undo))).toBe(false);
});

test('Remove addresses reaches a paste in the title', () => {
  const line = {kind: 'p', html: 'a (https://a.org)'};
  const state = createPageState([line], '.');
  notePaste(state, ['https://a.org'], {from: -1, to: -1});
  const pasted = state.apply(pasteInTitle(state, [line], 0, 0));
  const removed = run(pasted, removeAddresses);
  expect([titleOf(removed), storedHtml(removed)]).toEqual(['a.', p(line.html)]);
});

describe('addresses in a page', () => {
  const shownBy = (plugin, state) =>
    plugin.props
      .decorations(state)
      .find()
      .map(({from, to}) => state.doc.textBetween(from, to))
      .sort();

  test('end before the punctuation around them', () => {
    const text =
      '|(https://a.org/b_(c)), http://<em>d</em>.org. mailto:e@f.org<br />https://g.cn。 ftp://h https://';
    expect(
      shownBy(
        addressPlugin(() => {}),
        fromMarked(p(text)),
      ),
    ).toEqual([
      'http://d.org',
      'https://a.org/b_(c)',
      'https://g.cn',
      'mailto:e@f.org',
    ]);
  });

  test('are the same after any edits as on opening', () => {
    const edit = fc.tuple(
      fc.nat(),
      fc.nat(6),
      fc.constantFrom('', ' ', 'a', '\n', 'https://a.b', '\nhttp://c\n'),
    );
    fc.assert(
      fc.property(fc.array(edit, {maxLength: 12}), edits => {
        const plugin = addressPlugin(() => {});
        let state = fromMarked(
          p('|https://a.org b') + ul(li('c'), li('http://d.org')),
        );
        for (const [at, length, text] of edits) {
          const near = position =>
            TextSelection.near(
              state.doc.resolve(Math.min(position, state.doc.content.size)),
            ).head;
          const from = near(at % state.doc.content.size);
          state = run(
            select(state, from, near(from + length)),
            insertText(text),
          );
          expect(shownBy(plugin, state)).toEqual(
            shownBy(
              addressPlugin(() => {}),
              state,
            ),
          );
        }
      }),
      {seed: 16, numRuns: 200},
    );
  });
});
