import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {CommandName, ControlToApp} from '../../common/controlMessages';

type Report<Type> = PayloadAction<Extract<ControlToApp, {type: Type}>>;

interface EditorControls {
  isOpen: boolean;
  toolbar: Record<'active' | 'mixed' | 'disabled', CommandName[]>;
  isTextFocused: boolean;
  /** The title or the find field has the keyboard. */
  isFieldFocused: boolean;
  /** Null until the editor has answered a find. */
  found: {count: number; current: number} | null;
}

const initialState: EditorControls = {
  isOpen: false,
  toolbar: {
    active: [],
    mixed: [],
    disabled: ['undo', 'redo', 'indent', 'outdent', 'clear'],
  },
  isTextFocused: false,
  isFieldFocused: false,
  found: null,
};

/** What the editor's controls show. The page's text never passes through here. */
export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editorOpened: () => ({...initialState, isOpen: true}),
    editorClosed: () => initialState,
    toolbarReported: (editor, {payload}: Report<'toolbar'>) => {
      editor.toolbar = payload;
    },
    matchesReported: (editor, {payload}: Report<'found'>) => {
      editor.found = payload;
    },
    textFocusChanged: (editor, {payload}: PayloadAction<boolean>) => {
      editor.isTextFocused = payload;
    },
    fieldFocusChanged: (editor, {payload}: PayloadAction<boolean>) => {
      editor.isFieldFocused = payload;
    },
  },
});

export const {editorOpened, fieldFocusChanged, textFocusChanged} =
  editorSlice.actions;
