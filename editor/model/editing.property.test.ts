import fc from 'fast-check';
import {undo, undoDepth} from 'prosemirror-history';
import sanitizeHtml from 'sanitize-html';
import {COMMAND_NAMES} from '../../common/controlMessages';
import {MARK_TAGS, runsToHtml} from '../../common/inlineHtml';
import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {
  applySplice,
  ITEM_KINDS,
  LINE_KINDS,
  normaliseLines,
} from '../../common/pageLines';
import {run, select, storedHtml, type} from '../__tests__/markedPage';
import {COMMANDS} from '../commands/commandTable';
import {copiedLines} from '../commands/copy';
import {deleteSelection, insertLines, insertText} from '../commands/insert';
import {tickBoxes} from '../commands/lineFormats';
import {pressBackspace, pressDelete, pressEnter} from '../commands/lineKeys';
import {continuedLists} from './continuedLists';
import {docToLines, spliceBetween} from './docLines';
import {createPageState} from './pageState';
import {placeAt, positionOf} from './places';

const SEED = 20270106;
const STORED_TAGS = {
  allowedTags: [
    ...LINE_KINDS,
    ...MARK_TAGS,
    'br',
    'blockquote',
    'ul',
    'ol',
    'li',
  ],
  allowedAttributes: {ol: ['start'], li: ['data-checked']},
  parseStyleAttributes: false,
};
const FORMATS = COMMAND_NAMES.filter(
  name => !['undo', 'redo', 'lineBreak', 'moveUp', 'moveDown'].includes(name),
);
const KEYS = {
  pressEnter,
  pressBackspace,
  pressDelete,
  deleteSelection,
  tickBoxes,
};

const text = fc.constantFrom(
  'a',
  'word ',
  '  ',
  '\t',
  '<b>',
  '&amp;',
  '"',
  'שלום',
  '漢字',
  '\u00a0',
  '# ',
  '- ',
  '1. ',
  '[] ',
  '> ',
  '**',
  '*',
  '~~',
);
const line = fc.record({
  kind: fc.constantFrom('p', 'p', ...LINE_KINDS),
  html: fc
    .array(
      fc.record({
        text: fc.oneof(text, fc.constant('\n')),
        marks: fc.subarray([...MARK_TAGS]),
      }),
      {maxLength: 2},
    )
    .map(runsToHtml),
  isQuoted: fc.constantFrom(false, false, true),
  item: fc.option(
    fc
      .tuple(
        fc.constantFrom(...ITEM_KINDS),
        fc.integer({min: 1, max: 9}),
        fc.nat(9),
      )
      .map(([kind, depth, start]) => ({
        kind,
        depth,
        ...(kind === 'number' && start > 7 && {start}),
      })),
    {nil: undefined, freq: 2},
  ),
});
const lines = maxLength =>
  fc.array(line, {minLength: 1, maxLength}).map(normaliseLines);
const place = fc.record({
  line: fc.nat(9),
  offset: fc.constantFrom(0, 0, 1, 3, 99),
});

const step = fc.oneof(
  {weight: 2, arbitrary: fc.record({caret: place})},
  fc.record({anchor: place, head: place}),
  {
    weight: 4,
    arbitrary: fc.record({command: fc.constantFrom(...COMMAND_NAMES)}),
  },
  {
    weight: 3,
    arbitrary: fc.record({key: fc.constantFrom(...Object.keys(KEYS))}),
  },
  {weight: 2, arbitrary: fc.record({typed: text})},
  fc.record({pasted: lines(4)}),
  fc.record({pastedText: fc.constantFrom('a\nb', '\n', 'a\n\n')}),
);
const steps = each => fc.array(each, {minLength: 5, maxLength: 25});

const perform = (state, action) => {
  const at = spot => positionOf(state.doc, spot);
  if (action.caret) {
    return select(state, at(action.caret));
  }
  if (action.anchor) {
    return select(state, at(action.anchor), at(action.head));
  }
  if (action.typed) {
    return type(state, action.typed);
  }
  if (action.isBrowserDelete) {
    return state.apply(state.tr.deleteSelection().setMeta('uiEvent', 'input'));
  }
  return run(
    state,
    COMMANDS[action.command]?.run ??
      KEYS[action.key] ??
      (action.pasted
        ? insertLines(action.pasted)
        : insertText(action.pastedText)),
  );
};

const blocksOf = ({doc}) =>
  doc.children
    .flatMap(section => section.children)
    .map(String)
    .join();
const textOf = ({doc}) => doc.textBetween(0, doc.content.size, '¶');

test('any run of edits keeps the page valid, saveable and undoable', () => {
  const anyStep = fc.oneof(
    {weight: 12, arbitrary: step},
    fc.constant({isBrowserDelete: true}),
  );
  fc.assert(
    fc.property(lines(8), steps(anyStep), (start, actions) => {
      let state = createPageState(start);
      const startHtml = storedHtml(state);
      let patched = htmlToLines(startHtml);

      for (const action of actions) {
        const before = state;
        state = perform(before, action);
        state.doc.check();
        const splice = spliceBetween(before.doc, state.doc);
        patched = splice ? applySplice(patched, splice) : patched;
        if (FORMATS.includes(action.command)) {
          expect(textOf(state)).toBe(textOf(before));
        }
      }

      const html = linesToHtml(patched);
      expect(html).toBe(storedHtml(state));
      expect(sanitizeHtml(html, STORED_TAGS)).toBe(html);
      const reopened = createPageState(htmlToLines(html));
      expect(blocksOf(reopened)).toBe(blocksOf(state));
      expect(docToLines(reopened.doc)).toEqual(docToLines(state.doc));

      while (undoDepth(state) > 0) {
        state = run(state, undo);
      }
      expect(storedHtml(state)).toBe(startHtml);
    }),
    {seed: SEED, numRuns: 3000},
  );
});

/** The number that a browser would draw for each numbered item. */
const numbersOnScreen = ({doc}) => {
  const continued = continuedLists(doc);
  const numbers = [];
  doc.descendants((node, position, parent, index) => {
    if (parent.type.name === 'numberList') {
      const list = doc.resolve(position).before();
      const {start} = continued.find(({from}) => from === list) ?? parent.attrs;
      numbers.push(start + index);
    }
  });
  return numbers;
};

test('sections never change what an edit stores, numbers or copies', () => {
  const outcomeOf = state => [
    storedHtml(state),
    placeAt(state.doc, state.selection.head),
    numbersOnScreen(state),
    copiedLines(state),
  ];
  fc.assert(
    fc.property(lines(10), steps(step), (start, actions) => {
      let flat = createPageState(start);
      let cut = createPageState(
        start.map(each => ({...each, opensSection: true})),
      );
      expect(cut.doc.childCount).toBe(
        start.filter(({item}) => !item || item.depth === 1).length,
      );
      // Typing is grouped for undo by its timing, which the two can't share.
      for (const action of actions.filter(
        ({command}) => !/^(un|re)do$/.test(command),
      )) {
        flat = perform(flat, action);
        cut = perform(cut, action);
        expect(outcomeOf(cut)).toEqual(outcomeOf(flat));
      }
    }),
    {seed: SEED, numRuns: 1000},
  );
});
