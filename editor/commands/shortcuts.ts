import {undo} from 'prosemirror-history';
import {Plugin} from 'prosemirror-state';
import type {Command, EditorState, Transaction} from 'prosemirror-state';
import {ReplaceStep} from 'prosemirror-transform';
import type {MarkTag} from '../../common/inlineHtml';
import {applyLineEdit, selectedSpan} from '../model/lineSpan';
import {schema} from '../model/schema';
import {withContent} from './cutLines';
import {asOwnUndoStep, mapSelectedLines} from './lineCommand';
import {headingFormat, listFormat, quoteFormat} from './lineFormats';
import type {LineFormat} from './lineFormats';

const LINE_SHORTCUTS = new Map<string, LineFormat>([
  ['# ', headingFormat('h1')],
  ['## ', headingFormat('h2')],
  ['### ', headingFormat('h3')],
  ['- ', listFormat('bullet')],
  ['* ', listFormat('bullet')],
  ['1. ', listFormat('number')],
  ['[] ', listFormat('unchecked')],
  ['[ ] ', listFormat('unchecked')],
  ['[x] ', listFormat('checked')],
  ['> ', quoteFormat],
]);

// The fences hug their text and don't open mid-word, so arithmetic stays as is.
const MARK_SHORTCUT =
  /(?:^|[^\p{Cased}\d_*~])(\*{1,3}|~~)([^\s*~](?:[^*~\n]*[^\s*~])?)\1$/u;
const FENCE_MARKS: Record<string, MarkTag[]> = {
  '*': ['em'],
  '**': ['strong'],
  '***': ['strong', 'em'],
  '~~': ['s'],
};

const lineShortcut = (state: EditorState, typed: string) => {
  const format = LINE_SHORTCUTS.get(typed.replace('\u00a0', ' '));
  if (!format) {
    return null;
  }
  const span = selectedSpan(state);
  const line = span.lines[span.from.line];
  const formatted = format.add(line);
  // "1. " in a heading, or "# " in an item, is meant as text.
  const isMeantAsText =
    format.isOn(line) ||
    (line.kind !== 'p' && formatted.item) ||
    (line.item && formatted.item?.kind === line.item.kind) ||
    (line.item && !formatted.item);
  if (isMeantAsText) {
    return null;
  }
  const {lines} = mapSelectedLines(span, () =>
    withContent(formatted, line.node.content.cut(typed.length)),
  );
  const caret = {line: span.from.line, offset: 0};
  return applyLineEdit(state.tr, span, {lines, caret});
};

const markShortcut = (state: EditorState, typed: string) => {
  const match = /[*~]$/.test(typed) && MARK_SHORTCUT.exec(typed);
  if (!match) {
    return null;
  }
  const [, fence, text] = match;
  const end = state.selection.from - fence.length;
  const start = end - text.length;
  const {tr} = state;
  for (const tag of FENCE_MARKS[fence]) {
    tr.addMark(start, end, schema.marks[tag].create());
  }
  return tr
    .delete(end, end + fence.length)
    .delete(start - fence.length, start)
    .setStoredMarks(state.selection.$from.marks());
};

/** Formats the text before the caret, if it spells a shortcut. */
export const applyShortcut = (state: EditorState): Transaction | null => {
  const {$from, empty} = state.selection;
  if (!empty) {
    return null;
  }
  const typed = $from.parent.textBetween(0, $from.parentOffset);
  const tr = lineShortcut(state, typed) ?? markShortcut(state, typed);
  return tr && asOwnUndoStep(tr).setMeta(shortcuts, true).scrollIntoView();
};

const isTyping = (tr: Transaction) =>
  tr.getMeta('uiEvent') === 'input' &&
  !tr.getMeta('composition') &&
  tr.steps.some(step => step instanceof ReplaceStep && step.slice.size > 0);

/** Applies shortcuts as they are typed. Its state: was the last change one? */
export const shortcuts: Plugin<boolean> = new Plugin<boolean>({
  state: {
    init: () => false,
    apply: (tr, wasJustApplied, before) =>
      !!tr.getMeta(shortcuts) ||
      (wasJustApplied && !tr.docChanged && tr.selection.eq(before.selection)),
  },
  appendTransaction: (transactions, _, state) =>
    transactions.some(isTyping) ? applyShortcut(state) : null,
});

/** Straight after a shortcut, gives the typed characters back. */
export const undoShortcut: Command = (state, dispatch) =>
  !!shortcuts.getState(state) && undo(state, dispatch);
