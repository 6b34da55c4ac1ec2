import {undo} from 'prosemirror-history';
import {Plugin} from 'prosemirror-state';
import type {Command, EditorState, Transaction} from 'prosemirror-state';
import {ReplaceStep} from 'prosemirror-transform';
import {asOwnUndoStep} from './lineCommand';
import {lineShortcut} from './lineShortcuts';
import {markShortcut} from './markShortcuts';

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
