import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import type {ControlToApp} from '../../../common/controlMessages';
import type {EditorHandle, EditorState} from './editorHandle';

export const EditorContext = createContext<EditorHandle | null>(null);

/** Whether this screen is the one that has the web view. */
export const IsOnTopContext = createContext(false);

export const useEditor = () => {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('This needs an EditorLayer above it.');
  }
  return editor;
};

/** Renders again only when the selected value changes. Select no new object. */
export const useEditorState = <Value>(
  select: (state: EditorState) => Value,
) => {
  const {subscribe, getState} = useEditor();
  return useSyncExternalStore(subscribe, () => select(getState()));
};

export const useHasCaret = () =>
  useEditorState(({focusChanged}) => !!focusChanged?.isFocused);

/** Calls the listener with each of the editor's messages of one type. */
export const useEditorMessage = <Type extends ControlToApp['type']>(
  type: Type,
  listener: (message: Extract<ControlToApp, {type: Type}>) => void,
) => {
  const editor = useEditor();
  const handleMessage = useEffectEvent(listener);
  useEffect(
    () => editor.on(type, message => handleMessage(message)),
    [editor, type],
  );
};
