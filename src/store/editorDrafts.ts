import type {UnknownAction} from '@reduxjs/toolkit';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {createDraftStore} from '../services/editor/DraftStore';
import type {DraftStore} from '../services/editor/DraftStore';
import {createEditorSession} from '../services/editor/EditorSession';
import type {EditorSession} from '../services/editor/EditorSession';
import type {ServiceContext} from '../services/ServiceContext';
import type {Store, Thunk} from './createStore';
import {editorSlice} from './editorSlice';
import {notebooksApi} from './notebooksApi';
import {writing} from './serviceCalls';
import {showToast} from './toastsSlice';

interface Editing {
  drafts: DraftStore;
  session: EditorSession;
}

/** What thunks and endpoints are given. */
export type StoreContext = ServiceContext & Editing;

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
  const session = createEditorSession(drafts, {onRest: refreshLists});
  return {drafts, session};
};

const editings = new WeakMap<ServiceContext, Editing>();
const getEditing = (): Thunk<Editing> => (dispatch, _, context) => {
  if ('drafts' in context) {
    return context as StoreContext;
  }
  const editing = editings.get(context) ?? createEditing(context, dispatch);
  editings.set(context, editing);
  return editing;
};

export const getDrafts = (): Thunk<DraftStore> => dispatch =>
  dispatch(getEditing()).drafts;

export const getSession = (): Thunk<EditorSession> => dispatch =>
  dispatch(getEditing()).session;

export const closeEditor = editorSlice.actions.editorClosed;

/** As `writing`, for a change that must go through a page's draft. */
export const writingDraft =
  <Arg>(call: (drafts: DraftStore, arg: Arg) => Promise<unknown>) =>
  (arg: Arg, queryApi: BaseQueryApi) => {
    const drafts = (queryApi.dispatch as Store['dispatch'])(getDrafts());
    return writing(async () => {
      await call(drafts, arg);
    })(arg, queryApi);
  };
