import {dropPageIfBlank as dropQuickPage} from '../services/notebooks/QuickPageService';
import type {Notebook} from '../types/notebooks';
import {reportError} from '../utils/reportError';
import type {Outcome} from './api';
import type {Thunk} from './createStore';
import {pagesApi} from './pagesApi';
import {showToast} from './toastsSlice';

// Deleting, restoring and moving, each with the toast that tells of it. They are
// thunks rather than hooks, as a toast's Undo outlives the screen that made it.
const {endpoints} = pagesApi;

type Change<Result = unknown> = Thunk<Promise<Outcome<Result>>>;

const announced =
  <Result>(
    change: Change<Result>,
    describe: (result: Result) => string,
    undo?: Change,
  ): Change<Result> =>
  async dispatch => {
    const outcome = await dispatch(change);
    if (outcome.data !== undefined) {
      const action = undo && {label: 'Undo', onPress: () => dispatch(undo)};
      dispatch(showToast({message: describe(outcome.data), action}));
    }
    return outcome;
  };

export const deletePageWithUndo = (pageId: string) =>
  announced(
    endpoints.deletePage.initiate(pageId),
    label => `Deleted “${label}”`,
    endpoints.restorePage.initiate(pageId),
  );

export const deleteNotebookWithUndo = ({id, name}: Notebook) =>
  announced(
    endpoints.deleteNotebook.initiate(id),
    () => `Deleted “${name}”`,
    endpoints.restoreNotebook.initiate(id),
  );

export const restoreDeletedNotebook = ({id, name}: Notebook) =>
  announced(endpoints.restoreNotebook.initiate(id), () => `Restored “${name}”`);

export const sendPageToNotebook = (pageId: string, {id, name}: Notebook) =>
  announced(
    endpoints.movePage.initiate({pageId, notebookId: id}),
    () => `Moved to “${name}”`,
  );

/** A page of a deleted notebook comes back with its notebook. */
export const restoreDeletedPage = (pageId: string) =>
  announced(
    endpoints.restorePage.initiate(pageId),
    name => `Restored “${name}”`,
  );

/** For a page that has been left. Only one made by New page is ever dropped. */
export const dropPageIfBlank =
  (pageId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, context) => {
    try {
      // The draft is asked first, as its text may not have been stored yet.
      if (
        (await context.session.isLeftBlank(pageId)) &&
        (await dropQuickPage(context, pageId))
      ) {
        dispatch(pagesApi.util.invalidateTags(['Pages', 'Notebooks']));
      }
    } catch (error) {
      // The page stays until the next launch drops it.
      reportError('Dropping a blank page', error);
    }
  };
