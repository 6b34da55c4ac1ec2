import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {createDraftStore} from '../services/editor/DraftStore';
import type {DraftStore} from '../services/editor/DraftStore';
import type {ServiceContext} from '../services/ServiceContext';
import type {Store, Thunk} from './createStore';
import {editorSlice} from './editorSlice';
import {notebooksApi} from './notebooksApi';
import {writing} from './serviceCalls';
import {showToast} from './toastsSlice';

const draftStores = new WeakMap<ServiceContext, DraftStore>();

// The lists under an open editor are out of sight, so they wait until it closes
// rather than being read again after each autosave.
const refreshLists = (): Thunk => (dispatch, getState) => {
  if (!getState().editor.isOpen) {
    dispatch(notebooksApi.util.invalidateTags(['Pages']));
  }
};

export const closeEditor = (): Thunk => dispatch => {
  dispatch(editorSlice.actions.editorClosed());
  dispatch(refreshLists());
};

/** The app's one draft store, which outlives every screen. */
export const getDrafts = (): Thunk<DraftStore> => (dispatch, _, context) => {
  const drafts =
    draftStores.get(context) ??
    createDraftStore(context, {
      onSaved: () => dispatch(refreshLists()),
      onFailure: message => dispatch(showToast({message})),
    });
  draftStores.set(context, drafts);
  return drafts;
};

/** As `writing`, for a change that must go through a page's draft. */
export const writingDraft =
  <Arg>(call: (drafts: DraftStore, arg: Arg) => Promise<void>) =>
  (arg: Arg, queryApi: BaseQueryApi) => {
    const drafts = (queryApi.dispatch as Store['dispatch'])(getDrafts());
    return writing(() => call(drafts, arg))(arg, queryApi);
  };
