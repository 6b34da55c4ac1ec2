import {useEffect, useLayoutEffect, useRef} from 'react';
import {readToApp} from '../../../common/protocol';
import {useEditorAppearance} from '../../hooks/editor/useEditorAppearance';
import type {EditorRemote} from '../../hooks/editor/useEditorRemote';
import {useStoreDispatch, useStoreSelector} from '../../hooks/useStore';
import EditorWebView from '../../native/EditorWebView';
import type {
  EditorSession,
  ViewHandle,
} from '../../services/editor/EditorSession';
import {showEditorReport} from '../../store/editorReports';
import {textFocusChanged} from '../../store/editorSlice';

interface EditorCanvasProps {
  session: EditorSession;
  remote: EditorRemote;
}

/** One life of the web view. Give it the session's `viewKey` as its key. */
const EditorCanvas = ({session, remote}: EditorCanvasProps) => {
  const dispatch = useStoreDispatch();
  const appearance = useEditorAppearance();
  const isTextFocused = useStoreSelector(({editor}) => editor.isTextFocused);
  const attachment = useRef<ViewHandle>(null);

  useLayoutEffect(() => {
    const attached = session.attachView(remote.send);
    attachment.current = attached;
    return () => {
      attached.detach();
      dispatch(textFocusChanged(false));
    };
  }, [dispatch, remote, session]);

  useEffect(
    () => remote.send({type: 'appearance', appearance}),
    [appearance, remote],
  );

  const handleMessage = (json: string) => {
    const message = readToApp(json);
    if (!message) {
      return;
    }
    if (message.type === 'ready') {
      remote.send({type: 'appearance', appearance});
    }
    attachment.current?.receive(message);
    dispatch(showEditorReport(message));
  };

  const handleKilled = () => {
    attachment.current?.died();
    if (isTextFocused) {
      remote.focusText();
    }
  };

  return (
    <EditorWebView
      ref={remote.view}
      backgroundColor={appearance.colors.surface}
      isDark={appearance.isDark}
      onMessage={handleMessage}
      onKilled={handleKilled}
      onLoadError={() => attachment.current?.failed()}
    />
  );
};

export default EditorCanvas;
