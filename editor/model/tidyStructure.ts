import {isHistoryTransaction} from 'prosemirror-history';
import {Plugin} from 'prosemirror-state';
import type {Transaction} from 'prosemirror-state';
import {ReplaceStep} from 'prosemirror-transform';
import {applyLineEdit, spanBetween} from './lineSpan';

const changesStructure = (tr: Transaction) =>
  !isHistoryTransaction(tr) &&
  tr.steps.some((step, index) => {
    if (!(step instanceof ReplaceStep)) {
      return true;
    }
    const $from = tr.docs[index].resolve(step.from);
    return (
      !$from.parent.isTextblock ||
      step.to > $from.end() ||
      step.slice.content.firstChild?.isBlock
    );
  });

/**
 * The browser's own edits and drops can leave a shape that we don't store, such
 * as two lists side by side. This rebuilds it, so the screen is what is saved.
 */
export const tidyStructure = new Plugin({
  appendTransaction: (transactions, before, state) => {
    const isNeeded = transactions.some(
      tr => tr.getMeta('uiEvent') && changesStructure(tr),
    );
    const start = isNeeded
      ? before.doc.content.findDiffStart(state.doc.content)
      : null;
    if (start === null) {
      return null;
    }
    const end = before.doc.content.findDiffEnd(state.doc.content)?.b ?? start;
    const span = spanBetween(state.doc, start, Math.max(start, end));
    const tr = applyLineEdit(state.tr, span, span);
    return tr.docChanged ? tr : null;
  },
});
