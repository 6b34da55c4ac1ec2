import {usePreventRemove, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, useSyncExternalStore} from 'react';
import type {Place} from '../../../common/syncMessages';
import {createEditorSession} from '../../services/editor/EditorSession';
import type {
  EditorSession,
  EditorSnapshot,
} from '../../services/editor/EditorSession';
import {closeEditor} from '../../store/editorDrafts';
import {editorOpened} from '../../store/editorSlice';
import {useIsReadOnly} from '../useIsReadOnly';
import {useStoreDispatch} from '../useStore';
import {useDrafts} from './useDrafts';

/** The screen's session, kept on `pageId` and given its say before any way out. */
export const useEditorSession = (pageId: string, place?: Place) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const drafts = useDrafts();
  const isLocked = useIsReadOnly();
  const [session] = useState(() => createEditorSession(drafts, {isLocked}));
  const isLeaving = useRef(false);

  useEffect(() => {
    dispatch(editorOpened());
    return () => {
      session.close();
      dispatch(closeEditor());
    };
  }, [dispatch, session]);

  useEffect(() => session.open(pageId, place), [session, pageId, place]);

  useEffect(() => session.setLocked(isLocked), [session, isLocked]);

  usePreventRemove(true, async ({data}) => {
    // A second Back during the wait would close the screen underneath as well.
    if (!isLeaving.current) {
      isLeaving.current = true;
      await session.leave();
      navigation.dispatch(data.action);
      isLeaving.current = false;
    }
  });

  return session;
};

/** One field of the session, so that a change to another renders nothing. */
export const useSessionField = <Key extends keyof EditorSnapshot>(
  session: EditorSession,
  key: Key,
) => useSyncExternalStore(session.subscribe, () => session.getSnapshot()[key]);
