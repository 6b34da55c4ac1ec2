// What the find bar asks of the page. None of it takes the focus from the bar's
// fields, until the bar is closed.
import {TextSelection} from 'prosemirror-state';
import type {Transaction} from 'prosemirror-state';
import type {ControlToApp} from '../../common/controlMessages';
import {
  currentMatch,
  findFrom,
  findText,
  isInTitle,
  matchToSelect,
} from '../model/findMatches';
import {replaceMatches} from '../model/replaceMatches';
import {titleOf} from '../model/title';
import {centreCaret} from './scrolling';
import type {ShownPage} from './ShownPage';

/** Applies a step of the find, and shows the match that it reaches. */
export const showMatch = (page: ShownPage, tr: Transaction) => {
  const {view, title} = page;
  view.dispatch(tr);
  const match = currentMatch(view.state);
  if (match) {
    page.dropStaleSelection();
    if (isInTitle(match)) {
      title.reveal(titleOf(view.state).length + match.to);
    } else {
      centreCaret(view);
    }
  }
};

export const closeFind = (page: ShownPage) => {
  const {view, title} = page;
  const match = matchToSelect(view.state);
  const tr = findText(view.state, '');
  if (!match) {
    view.dispatch(tr);
  } else if (isInTitle(match)) {
    view.dispatch(tr);
    title.select(match);
  } else {
    const {from, to} = match;
    view.dispatch(tr.setSelection(TextSelection.create(tr.doc, from, to)));
    page.focus('text');
    // A read-only view takes no focus, so it would not show its selection.
    const [start, end] = [from, to].map(position => view.domAtPos(position));
    getSelection()?.setBaseAndExtent(
      start.node,
      start.offset,
      end.node,
      end.offset,
    );
  }
};

/** Replaces the current match and goes on to the next, or replaces them all. */
export const replace = (
  page: ShownPage,
  text: string,
  isAll: boolean,
  report: (message: ControlToApp) => void,
) => {
  const {view} = page;
  if (!view.editable) {
    return;
  }
  page.settle();
  const before = view.state;
  const replacement = replaceMatches(before, text, isAll);
  if (!replacement) {
    report({type: 'tooLarge'});
    return;
  }
  view.dispatch(replacement.tr);
  // The view has itself reported a change that the size limit turned down.
  if (view.state !== before) {
    if (!isAll) {
      showMatch(page, findFrom(view.state, replacement.end));
    }
    report({type: 'replaced', count: replacement.count});
  }
};
