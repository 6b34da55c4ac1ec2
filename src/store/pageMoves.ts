import type {Notebook, PageSummary} from '../types/notebooks';
import type {Thunk} from './createStore';
import {pagesApi} from './pagesApi';
import {showToast} from './toastsSlice';

// Thunks rather than hooks, as a toast's Undo outlives the screen that made it.
const {deletePage, restorePage, movePage} = pagesApi.endpoints;

export const deletePageWithUndo =
  ({id, label}: PageSummary): Thunk<Promise<void>> =>
  async dispatch => {
    const {error} = await dispatch(deletePage.initiate(id));
    if (!error) {
      const onPress = () => dispatch(restorePage.initiate(id));
      dispatch(
        showToast({
          message: `Deleted “${label}”`,
          action: {label: 'Undo', onPress},
        }),
      );
    }
  };

export const restoreDeletedPage =
  ({id, label}: PageSummary): Thunk<Promise<void>> =>
  async dispatch => {
    const {error} = await dispatch(restorePage.initiate(id));
    if (!error) {
      dispatch(showToast({message: `Restored “${label}”`}));
    }
  };

export const sendPageToNotebook =
  (page: PageSummary, notebook: Notebook): Thunk<Promise<void>> =>
  async dispatch => {
    const {error} = await dispatch(
      movePage.initiate({pageId: page.id, notebookId: notebook.id}),
    );
    if (!error) {
      dispatch(showToast({message: `Moved to “${notebook.name}”`}));
    }
  };
