import {useEffect, useSyncExternalStore} from 'react';
import {watchAppActivity} from '../../native/appActivity';
import {getDrafts, getSession} from '../../store/editorDrafts';
import {useIsReadOnly, useStoreDispatch} from '../useStore';

export const useDrafts = () => useStoreDispatch()(getDrafts());

export const useSession = () => useStoreDispatch()(getSession());

/** The pages whose text or a version is only in memory, since a write failed. */
export const useUnsavedPageIds = () => {
  const {subscribe, getSnapshot} = useDrafts();
  return useSyncExternalStore(subscribe, getSnapshot).unsavedPageIds;
};

export const useIsPageUnsaved = (pageId: string) =>
  useUnsavedPageIds().includes(pageId);

/**
 * Tells the drafts when the app leaves the foreground, and the editor when
 * access lapses. It belongs above every error screen, since both outlive them.
 */
export const useDraftWatch = () => {
  const drafts = useDrafts();
  const session = useSession();
  const isReadOnly = useIsReadOnly();

  useEffect(() => watchAppActivity(drafts.setAppActive), [drafts]);

  useEffect(() => session.setLocked(isReadOnly), [session, isReadOnly]);
};
