import {isHistoryTransaction} from 'prosemirror-history';
import {TextSelection} from 'prosemirror-state';
import type {Transaction} from 'prosemirror-state';
import {AttrStep} from 'prosemirror-transform';
import type {EditorView} from 'prosemirror-view';

/** The room kept above and below the caret, in pixels. */
export const CARET_MARGIN = 28;

const OPENING_MS = 120;

const caretRect = (view: EditorView) =>
  view.coordsAtPos(view.state.selection.head);

/** Whether the caret is within the window, or within one of another height. */
export const isCaretInView = (
  view: EditorView,
  height = window.innerHeight,
): boolean => {
  const {top, bottom} = caretRect(view);
  return top >= 0 && bottom <= height;
};

const centreIfHidden = (view: EditorView, position: number) => {
  const {top, bottom} = view.coordsAtPos(position);
  if (top < 0 || bottom > window.innerHeight) {
    window.scrollBy(0, top - window.innerHeight / 2);
  }
};

/** Brings a caret that is out of view to the middle. Needs no focus. */
export const centreCaret = (view: EditorView) => {
  if (!view.isDestroyed) {
    centreIfHidden(view, view.state.selection.head);
  }
};

export const scrollCaretToTop = (view: EditorView) =>
  window.scrollBy(0, caretRect(view).top - CARET_MARGIN);

/** Shows as much of the selection as fits, from its start. */
export const revealSelection = (view: EditorView) => {
  const {from, to} = view.state.selection;
  const below = view.coordsAtPos(to).bottom + CARET_MARGIN - window.innerHeight;
  const above = view.coordsAtPos(from).top - CARET_MARGIN;
  window.scrollBy(0, Math.min(Math.max(below, 0), above));
};

/** Where the box is, if a transaction undoes or redoes a tick made by a tap. */
export const undoneTick = (tr: Transaction): number | undefined => {
  const [step] = tr.steps;
  return isHistoryTransaction(tr) && step instanceof AttrStep
    ? step.pos
    : undefined;
};

/** Shows the first line of the item at a position. */
export const revealItem = (view: EditorView, position: number) =>
  centreIfHidden(
    view,
    TextSelection.near(view.state.doc.resolve(position)).from,
  );

/** Makes a change that may resize what is above the caret, without moving the caret. */
export const holdingCaretStill = (view: EditorView, change: () => void) => {
  const {top} = caretRect(view);
  change();
  window.scrollBy(0, caretRect(view).top - top);
};

/**
 * Shows a newly opened page at its caret. Only the text around it is laid out
 * for the first paint; the rest follows, without moving what is on screen.
 */
export const revealOpenedPage = (view: EditorView) => {
  const {classList} = document.documentElement;
  classList.add('is-opening');
  window.scrollTo(0, 0);
  centreCaret(view);
  // A font that arrives after the first layout moves the text.
  document.fonts.ready.then(() => centreCaret(view));
  setTimeout(() => {
    if (!view.isDestroyed) {
      holdingCaretStill(view, () => classList.remove('is-opening'));
    }
  }, OPENING_MS);
};

/** The caret if it is in view; otherwise what the reader has scrolled to. */
export const readingPosition = (view: EditorView): number => {
  const centre = {left: window.innerWidth / 2, top: window.innerHeight / 2};
  const read = isCaretInView(view) ? undefined : view.posAtCoords(centre)?.pos;
  return read ?? view.state.selection.head;
};

/** A press on the blank space under the text puts the caret at its end. */
export const handlePressBelowText = (view: EditorView, event: MouseEvent) => {
  const lastSection = view.dom.lastElementChild;
  if (
    view.editable &&
    !event.shiftKey &&
    event.button === 0 &&
    lastSection &&
    event.clientY > lastSection.getBoundingClientRect().bottom
  ) {
    event.preventDefault();
    const {tr, doc} = view.state;
    view.dispatch(tr.setSelection(TextSelection.atEnd(doc)));
    view.focus();
  }
};
