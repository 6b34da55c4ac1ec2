import {memo, useEffect, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {readToApp} from '../../../common/protocol';
import {useEditor, useEditorState} from '../../hooks/editor/useEditor';
import {useEditorAppearance} from '../../hooks/editor/useEditorAppearance';
import EditorWebView from '../../native/EditorWebView';
import type {ViewHandle} from '../../services/editor/EditorSession';
import SlowLoadNote from './SlowLoadNote';

/** One life of the web view, which ends when the system kills its process. */
const ConnectedView = memo(() => {
  const editor = useEditor();
  const appearance = useEditorAppearance();
  const attachment = useRef<ViewHandle>(null);

  useLayoutEffect(() => {
    const forgetReports = editor.followReports();
    const attached = editor.attachView(message =>
      editor.view.current?.post(JSON.stringify(message)),
    );
    attachment.current = attached;
    return () => {
      attached.detach();
      forgetReports();
    };
  }, [editor]);

  useEffect(() => {
    const sendAppearance = () => editor.send({type: 'appearance', appearance});
    sendAppearance();
    return editor.on('ready', sendAppearance);
  }, [appearance, editor]);

  const handleMessage = (json: string) => {
    const message = readToApp(json);
    if (message) {
      attachment.current?.receive(message);
    }
  };

  const handleKilled = () => {
    const {focusChanged} = editor.getState();
    attachment.current?.died();
    if (focusChanged?.isFocused) {
      editor.focus(focusChanged.part);
    }
  };

  return (
    <EditorWebView
      ref={editor.view}
      backgroundColor={appearance.colors.surface}
      isDark={appearance.isDark}
      onMessage={handleMessage}
      onKilled={handleKilled}
      onLoadError={() => attachment.current?.failed()}
    />
  );
});

/** The web view's place on the screen. With no page to show, it waits unseen. */
const EditorCanvas = () => {
  const viewKey = useEditorState(state => state.viewKey);
  const phase = useEditorState(state => state.phase);
  const isCovered = useEditorState(state => state.isCovered);
  const footHeight = useEditorState(state => state.footHeight);
  const hasPage = phase === 'loading' || phase === 'ready';

  return (
    // Flattening either view would move the web view to another parent.
    <View
      collapsable={false}
      aria-hidden={!hasPage}
      pointerEvents={hasPage ? 'auto' : 'none'}
      className={hasPage ? 'flex-1' : 'absolute inset-0 opacity-0'}
      style={{marginBottom: footHeight}}>
      <View
        collapsable={false}
        className={`flex-1 ${isCovered ? 'opacity-0' : ''}`}>
        <ConnectedView key={viewKey} />
      </View>
      {phase === 'loading' && <SlowLoadNote />}
    </View>
  );
};

export default memo(EditorCanvas);
