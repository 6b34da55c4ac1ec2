import type {UnknownAction} from '@reduxjs/toolkit';
import {createDraftStore} from '../services/editor/DraftStore';
import type {DraftStore} from '../services/editor/DraftStore';
import {createEditorSession} from '../services/editor/EditorSession';
import type {EditorSession} from '../services/editor/EditorSession';
import type {ServiceContext} from '../services/ServiceContext';
import type {Thunk} from './createStore';
import {notebooksApi} from './notebooksApi';
import {showToast} from './toastsSlice';

export interface Editing {
  drafts: DraftStore;
  session: EditorSession;
}

/** Makes the app's drafts and its editor session, which outlive every screen. */
export const createEditing = (
  context: ServiceContext,
  dispatch: (action: UnknownAction) => void,
): Editing => {
  let areListsStale = false;
  const refreshLists = () => {
    if (areListsStale) {
      areListsStale = false;
      dispatch(notebooksApi.util.invalidateTags(['Pages', 'Notebooks']));
    }
  };
  const drafts = createDraftStore(context, {
    onSaved: () => {
      areListsStale = true;
      // The lists under an open editor are out of sight, so they wait for the
      // user to leave rather than being read again after each autosave.
      if (!session.getSnapshot().pageId) {
        refreshLists();
      }
    },
    onFailure: message => dispatch(showToast({message})),
  });
  const session = createEditorSession(drafts, refreshLists);
  return {drafts, session};
};

export const getDrafts =
  (): Thunk<DraftStore> => (_dispatch, _state, context) =>
    context.drafts;

export const getSession =
  (): Thunk<EditorSession> => (_dispatch, _state, context) =>
    context.session;
