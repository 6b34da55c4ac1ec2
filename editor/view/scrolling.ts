import {TextSelection} from 'prosemirror-state';
import type {EditorView} from 'prosemirror-view';

/** The room kept above and below the caret, in pixels. */
export const CARET_MARGIN = 28;

const OPENING_MS = 120;

const caretRect = (view: EditorView) =>
  view.coordsAtPos(view.state.selection.head);

export const isCaretInView = (view: EditorView): boolean => {
  const {top, bottom} = caretRect(view);
  return top >= 0 && bottom <= window.innerHeight;
};

/** Brings a caret that is out of view to the middle. Needs no focus. */
export const centreCaret = (view: EditorView) => {
  if (!view.isDestroyed && !isCaretInView(view)) {
    window.scrollBy(0, caretRect(view).top - window.innerHeight / 2);
  }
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
      const {top} = caretRect(view);
      classList.remove('is-opening');
      window.scrollBy(0, caretRect(view).top - top);
    }
  }, OPENING_MS);
};

export const positionAtCentre = (view: EditorView): number | undefined =>
  view.posAtCoords({left: window.innerWidth / 2, top: window.innerHeight / 2})
    ?.pos;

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
