// Random pages, and random things to do to them, for the property tests.
import fc from 'fast-check';
import {COMMAND_NAMES} from '../../common/controlMessages';
import {MARK_TAGS, runsToHtml} from '../../common/inlineHtml';
import {ITEM_KINDS, LINE_KINDS, normaliseLines} from '../../common/pageLines';
import {COMMANDS} from '../commands/commandTable';
import {deleteSelection, insertText} from '../commands/insert';
import {tickBoxes} from '../commands/lineFormats';
import {pressBackspace, pressDelete, pressEnter} from '../commands/lineKeys';
import {cutClip, dropSelection, pasteClip} from '../commands/wholeLines';
import {positionOf} from '../model/places';
import {run, select, type} from './markedPage';

const KEYS = {
  pressEnter,
  pressBackspace,
  pressDelete,
  deleteSelection,
  tickBoxes,
  cutClip,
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
  '2. ',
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
        fc.constantFrom('number', ...ITEM_KINDS),
        fc.integer({min: 1, max: 9}),
        fc.nat(9),
      )
      .map(([kind, depth, start]) => ({
        kind,
        depth,
        ...(kind === 'number' && start > 6 && {start: start - 5}),
      })),
    {nil: undefined, freq: 2},
  ),
});
export const lines = maxLength =>
  fc.array(line, {minLength: 1, maxLength}).map(normaliseLines);
export const place = fc.record({
  line: fc.nat(9),
  offset: fc.constantFrom(0, 0, 1, 3, 99),
});

export const step = fc.oneof(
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
  fc.record({pasted: lines(4), areWhole: fc.boolean()}),
  fc.record({drop: place, isMove: fc.boolean()}),
  fc.record({pastedText: fc.constantFrom('a\nb', '\n', 'a\n\n')}),
);
export const steps = each => fc.array(each, {minLength: 5, maxLength: 25});

export const perform = (state, action) => {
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
  if (action.drop) {
    return run(state, dropSelection(at(action.drop), action.isMove));
  }
  if (action.isBrowserDelete) {
    return state.apply(state.tr.deleteSelection().setMeta('uiEvent', 'input'));
  }
  return run(
    state,
    COMMANDS[action.command]?.run ??
      KEYS[action.key] ??
      (action.pasted
        ? pasteClip({lines: action.pasted, areWhole: action.areWhole})
        : insertText(action.pastedText)),
  );
};
