import {undo} from 'prosemirror-history';
import type {Fragment} from 'prosemirror-model';
import {Plugin} from 'prosemirror-state';
import type {Command, EditorState, Transaction} from 'prosemirror-state';
import {ReplaceStep} from 'prosemirror-transform';
import {asOwnUndoStep} from './lineCommand';
import {lineShortcut} from './lineShortcuts';
import {markShortcut} from './markShortcuts';

/** The shortcut that has just been applied. */
interface Applied {
  /** For a pair of stars or tildes: the line up to the caret, as it was typed. */
  typed?: Fragment;
}

/** Chinese and Japanese have no spaces, so their letters may follow a format. */
const GOES_ON_WITH_WORD = /^[\p{Ll}\p{Lu}\d]/u;

/** Formats the text before the caret, if it spells a shortcut. */
export const applyShortcut = (state: EditorState): Transaction | null => {
  const {$from, empty} = state.selection;
  if (!empty) {
    return null;
  }
  const head = $from.parent.content.cut(0, $from.parentOffset);
  const text = head.textBetween(0, head.size);
  const ofLine = lineShortcut(state, text);
  const tr = ofLine ?? markShortcut(state, text);
  const applied: Applied = ofLine ? {} : {typed: head};
  return tr && asOwnUndoStep(tr).setMeta(shortcuts, applied).scrollIntoView();
};

/** Only the next key shows that a closing star was in mid-word, as in `5 *3 is 5*3`. */
const giveSignsBack = (before: EditorState, state: EditorState) => {
  const typed = shortcuts.getState(before)?.typed;
  const {$from} = before.selection;
  const {head} = state.selection;
  return typed &&
    head > $from.pos &&
    GOES_ON_WITH_WORD.test(state.doc.textBetween($from.pos, head, '\n'))
    ? state.tr.replaceWith($from.start(), $from.pos, typed)
    : null;
};

const isTyping = (tr: Transaction) =>
  tr.getMeta('uiEvent') === 'input' &&
  !tr.getMeta('composition') &&
  tr.steps.some(step => step instanceof ReplaceStep && step.slice.size > 0);

/** Applies shortcuts as they are typed. Its state lasts until the next change or move. */
export const shortcuts: Plugin<Applied | null> = new Plugin<Applied | null>({
  state: {
    init: () => null,
    apply: (tr, applied, before) =>
      tr.getMeta(shortcuts) ??
      (!tr.docChanged && tr.selection.eq(before.selection) ? applied : null),
  },
  appendTransaction: (transactions, before, state) =>
    transactions.some(isTyping)
      ? (giveSignsBack(before, state) ?? applyShortcut(state))
      : null,
});

/** Straight after a shortcut, gives the typed characters back. */
export const undoShortcut: Command = (state, dispatch) =>
  !!shortcuts.getState(state) && undo(state, dispatch);
