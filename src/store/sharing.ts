// These are thunks, not endpoints, as their arguments hold files and callbacks,
// which the store's actions can't.
import {readLinesOf} from '../../common/html/readLinesOf';
import {linesOf} from '../database/pages/pageBody';
import {readPage} from '../services/notebooks/PageContentService';
import {importFiles} from '../services/sharing/importFiles';
import type {FilesToImport} from '../services/sharing/importFiles';
import {shareNotebook} from '../services/sharing/shareFiles';
import type {Pace} from '../utils/pace';
import type {Thunk} from './createStore';
import {notebooksApi} from './notebooksApi';

export const importNoteFiles =
  (request: FilesToImport): Thunk<ReturnType<typeof importFiles>> =>
  async (dispatch, _, context) => {
    const report = await importFiles(context, request);
    dispatch(notebooksApi.util.invalidateTags(['Pages', 'Notebooks']));
    return report;
  };

/** Shares what is on the screen, also where a page could not be saved. */
export const shareWholeNotebook =
  (notebookId: string, pace: Pace): Thunk<Promise<string[]>> =>
  (_dispatch, _, context) => {
    const unsaved = context.drafts.readUnsaved();
    const readText = async (pageId: string) => {
      const draft = unsaved.find(page => page.pageId === pageId);
      if (draft) {
        return {title: draft.title, lines: readLinesOf(draft.html)};
      }
      const page = await readPage(context, pageId);
      return page && {title: page.title, lines: linesOf(page.body)};
    };
    return shareNotebook(context, {notebookId, readText, pace});
  };
