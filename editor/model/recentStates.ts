import {redoDepth, undoDepth} from 'prosemirror-history';
import type {EditorState} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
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
      for (const oldest of [...states.keys()].slice(0, -KEPT_PAGES)) {
        states.delete(oldest);
      }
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
