import {redoDepth, undoDepth} from 'prosemirror-history';
import type {EditorState} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {docToLines} from './docLines';
import {titleOf} from './title';

const KEPT_PAGES = 8;

/** Keeps the undo history of the last few edited pages, for a return to them. */
export const createRecentStates = () => {
  const states = new Map<string, EditorState>();
  return {
    keep: (pageId: string, state: EditorState) => {
      if (undoDepth(state) + redoDepth(state) > 0) {
        states.set(pageId, state);
      }
      // The web view lives as long as the app, so long pages must not pile up.
      let size = 0;
      [...states].reverse().forEach(([id, {doc}], age) => {
        size += doc.content.size;
        if (age >= KEPT_PAGES || (age > 0 && size > MAX_PAGE_LENGTH)) {
          states.delete(id);
        }
      });
    },
    /** Nothing, if the page has changed since by another route. */
    take: (
      pageId: string,
      title: string,
      html: string,
    ): EditorState | undefined => {
      const state = states.get(pageId);
      states.delete(pageId);
      return state &&
        titleOf(state).trim() === title.trim() &&
        linesToHtml(docToLines(state.doc)) === html
        ? state
        : undefined;
    },
  };
};
