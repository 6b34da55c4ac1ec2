import {useContext, useLayoutEffect} from 'react';
import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import {
  IsOnTopContext,
  useEditor,
  useEditorState,
} from '../../hooks/editor/useEditor';
import EmptyState from '../EmptyState';
import {ToastDock} from '../ToastHost';
import LinkBar from './LinkBar';

interface EditorFrameProps {
  /** Opens the screen's page. It is called again when it changes, or on return. */
  onShow(): void;
  /** What to say if there is no such page. */
  missing: ComponentProps<typeof EmptyState>;
  /** The bars under the page. */
  foot: ReactNode;
  /** The bars above the page. */
  children: ReactNode;
}

/**
 * A screen that shows a page in `EditorLayer`'s web view. The layer places the
 * web view after this, so the foot is pinned down and the view keeps clear of it.
 */
const EditorFrame = ({onShow, missing, foot, children}: EditorFrameProps) => {
  const editor = useEditor();
  const isOnTop = useContext(IsOnTopContext);
  const problem = useEditorState(({phase}) =>
    phase === 'failed' || phase === 'missing' ? phase : null,
  );

  useLayoutEffect(() => {
    if (isOnTop) {
      onShow();
    }
  }, [isOnTop, onShow]);

  useLayoutEffect(() => {
    if (isOnTop) {
      return () => {
        editor.close();
        editor.setFootHeight(0);
      };
    }
  }, [editor, isOnTop]);

  return (
    isOnTop && (
      <>
        {children}
        {problem === 'missing' && <EmptyState {...missing} />}
        {problem === 'failed' && (
          <EmptyState
            icon="alert-circle-outline"
            title="Couldn't open this page"
            message="Nothing in it has been changed."
            action={{label: 'Retry', onPress: editor.retry}}
          />
        )}
        <View
          className="absolute bottom-0 left-0 right-0"
          onLayout={({nativeEvent}) =>
            editor.setFootHeight(nativeEvent.layout.height)
          }>
          {/* Toasts take room from the page, so none covers the caret's line. */}
          <ToastDock />
          {!problem && (
            <>
              <LinkBar />
              {foot}
            </>
          )}
        </View>
      </>
    )
  );
};

export default EditorFrame;
