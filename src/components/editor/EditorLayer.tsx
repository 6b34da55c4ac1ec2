import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createEditorHandle} from '../../hooks/editor/editorHandle';
import {useSession} from '../../hooks/editor/useDrafts';
import {EditorContext, IsOnTopContext} from '../../hooks/editor/useEditor';
import {KeyboardAvoidingView} from '../../native/keyboard';
import SlidingLayer from '../../native/SlidingLayer';
import EditorCanvas from './EditorCanvas';

/** The web view starts this long after launch, so that it doesn't slow it. */
const START_DELAY_MS = 250;

const styles = StyleSheet.create({fill: {flex: 1}});

interface LayeredScreen {
  route: {key: string};
  render(): ReactNode;
}

interface EditorLayerProps {
  /** The open screens that show a page, with the top one last. */
  screens: readonly LayeredScreen[];
  onSwipeBack(): void;
  /** The app's other screens. */
  children: ReactNode;
}

/**
 * Keeps the app's one web view running, out of sight until a page is opened. A
 * screen draws its bars around it with `EditorFrame`. The web view is outside
 * the screens, so neither leaving one nor an error in one can cut off its typing.
 */
const EditorLayer = ({screens, onSwipeBack, children}: EditorLayerProps) => {
  const {bottom} = useSafeAreaInsets();
  const session = useSession();
  const [editor] = useState(() => createEditorHandle(session));
  const [isStarted, setIsStarted] = useState(false);
  // The screens that were last open stay until the layer has slid away.
  const [drawn, setDrawn] = useState(screens);
  const isShown = screens.length > 0;
  if (isShown && drawn !== screens) {
    setDrawn(screens);
    setIsStarted(true);
  }

  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <SlidingLayer
      isShown={isShown}
      under={children}
      onSwipeBack={screens.length === 1 ? onSwipeBack : undefined}
      onHidden={() => drawn.length > 0 && setDrawn([])}>
      <EditorContext value={editor}>
        <View className="flex-1 bg-surface">
          {/* The offset lets the home bar's inset slide under the keyboard. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={styles.fill}>
            <View className="flex-1" style={{marginBottom: bottom}}>
              {drawn.map(({route, render}, index) => (
                <IsOnTopContext
                  key={route.key}
                  value={index === drawn.length - 1}>
                  {render()}
                </IsOnTopContext>
              ))}
              {isStarted && <EditorCanvas />}
            </View>
          </KeyboardAvoidingView>
        </View>
      </EditorContext>
    </SlidingLayer>
  );
};

export default EditorLayer;
