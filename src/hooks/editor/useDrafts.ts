import {useEffect, useSyncExternalStore} from 'react';
import {watchAppActivity} from '../../native/appActivity';
import {getDrafts} from '../../store/editorDrafts';
import {useIsReadOnly} from '../useIsReadOnly';
import {useStoreDispatch} from '../useStore';

export const useDrafts = () => useStoreDispatch()(getDrafts());

export const useIsPageUnsaved = (pageId: string) => {
  const {subscribe, getSnapshot} = useDrafts();
  return useSyncExternalStore(subscribe, () =>
    getSnapshot().unsavedPageIds.includes(pageId),
  );
};

/** Writes every draft as the app leaves the foreground or access lapses. */
export const useDraftWatch = () => {
  const drafts = useDrafts();
  const isReadOnly = useIsReadOnly();

  useEffect(() => watchAppActivity(drafts.setAppActive), [drafts]);

  useEffect(() => {
    if (isReadOnly) {
      drafts.flushAll();
    }
  }, [drafts, isReadOnly]);
};
