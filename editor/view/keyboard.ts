import {keydownHandler} from 'prosemirror-keymap';
import {TextSelection} from 'prosemirror-state';
import type {Command} from 'prosemirror-state';
import type {EditorProps, EditorView} from 'prosemirror-view';
import type {CommandName} from '../../common/controlMessages';
import {LINE_ENDING} from '../../common/pageText';
import {COMMANDS, inOneUndoStep} from '../commands/commandTable';
import {backspaceToTitle, goToTitle} from '../commands/editTitle';
import {deleteSelection, insertText} from '../commands/insert';
import {selectedLines} from '../commands/lineCommand';
import {tickBoxes} from '../commands/lineFormats';
import {pressBackspace, pressDelete, pressEnter} from '../commands/lineKeys';
import {applyShortcut, undoShortcut} from '../commands/shortcuts';
import {selectedSpan} from '../model/lineSpan';
import {revealSelection} from './scrolling';

const selectAll: Command = (state, dispatch) => {
  const {doc} = state;
  const {from} = TextSelection.atStart(doc);
  const {to} = TextSelection.atEnd(doc);
  dispatch?.(state.tr.setSelection(TextSelection.create(doc, from, to)));
  return true;
};

const pressTab: Command = (state, dispatch) => {
  const lines = selectedLines(selectedSpan(state));
  if (lines.some(line => line.item)) {
    COMMANDS.indent.run(state, dispatch);
  } else if (state.selection.empty) {
    insertText('\t')(state, dispatch);
  }
  return true;
};

/** Runs a toolbar command. Lines that it moves stay in view, all of them if they fit. */
export const runInView = (view: EditorView, name: CommandName): boolean => {
  const hasRun = COMMANDS[name].run(view.state, view.dispatch);
  if (hasRun && (name === 'moveUp' || name === 'moveDown')) {
    revealSelection(view);
  }
  return hasRun;
};

const backspace: Command = (state, dispatch) =>
  undoShortcut(state, dispatch) ||
  backspaceToTitle(state, dispatch) ||
  pressBackspace(state, dispatch);

/** Keeps the key from the browser, which would move the caret when the lines can't. */
const moveKey =
  (name: 'moveUp' | 'moveDown'): Command =>
  (_state, _dispatch, view) => {
    if (view) {
      runInView(view, name);
    }
    return true;
  };

/** The keys of the history, which the title's field obeys too. */
export const HISTORY_KEYS = {
  'Mod-z': COMMANDS.undo.run,
  'Mod-y': COMMANDS.redo.run,
  'Mod-Shift-z': COMMANDS.redo.run,
};

const runKey = keydownHandler({
  Enter: pressEnter,
  'Shift-Enter': COMMANDS.lineBreak.run,
  'Mod-Enter': inOneUndoStep(tickBoxes),
  Backspace: backspace,
  'Shift-Backspace': backspace,
  'Mod-Backspace': backspace,
  'Alt-Backspace': backspace,
  Delete: pressDelete,
  'Mod-Delete': pressDelete,
  'Alt-Delete': pressDelete,
  Tab: pressTab,
  // Outside a list this moves focus, so the keyboard is never trapped.
  'Shift-Tab': COMMANDS.outdent.run,
  'Mod-]': COMMANDS.indent.run,
  'Mod-[': COMMANDS.outdent.run,
  'Mod-a': selectAll,
  'Mod-b': COMMANDS.bold.run,
  'Mod-i': COMMANDS.italic.run,
  'Mod-u': COMMANDS.underline.run,
  'Mod-Shift-x': COMMANDS.strike.run,
  'Mod-Alt-1': COMMANDS.h1.run,
  'Mod-Alt-2': COMMANDS.h2.run,
  'Mod-Alt-3': COMMANDS.h3.run,
  'Mod-Shift-7': COMMANDS.number.run,
  'Mod-Shift-8': COMMANDS.bullet.run,
  'Mod-Shift-9': COMMANDS.checkbox.run,
  'Mod-Shift-b': COMMANDS.quote.run,
  'Mod-\\': COMMANDS.clear.run,
  'Alt-ArrowUp': moveKey('moveUp'),
  'Alt-ArrowDown': moveKey('moveDown'),
  ArrowUp: goToTitle,
  ...HISTORY_KEYS,
});

/** A Backspace that is held down stops at the start of the text, and spares the title. */
const handleKeyDown = (view: EditorView, event: KeyboardEvent) =>
  (event.repeat && event.key === 'Backspace' && backspaceToTitle(view.state)) ||
  runKey(view, event);

const INPUT_COMMANDS: Record<string, Command | undefined> = {
  deleteContentBackward: backspace,
  deleteWordBackward: backspace,
  deleteContentForward: pressDelete,
  deleteWordForward: pressDelete,
  formatBold: COMMANDS.bold.run,
  formatItalic: COMMANDS.italic.run,
  formatUnderline: COMMANDS.underline.run,
  formatStrikeThrough: COMMANDS.strike.run,
};

const ENTER_COMMANDS: Record<string, Command | undefined> = {
  insertParagraph: pressEnter,
  insertLineBreak: COMMANDS.lineBreak.run,
};

const spansLines = ({state: {selection}}: EditorView) =>
  !selection.$from.sameParent(selection.$to) ||
  !selection.$from.parent.isTextblock;

const IS_ANDROID = /Android/.test(navigator.userAgent);

/**
 * The browser announces a moved caret late, and a soft key can overtake the
 * news. ProseMirror catches up by itself only for hardware keys.
 */
export const catchUpWithCaret = () =>
  document.dispatchEvent(new Event('selectionchange'));

/**
 * ProseMirror lets Android act on Enter and guesses from the result, which
 * works only for a plain Enter at a caret.
 */
const handleAndroidEnter = (view: EditorView, event: KeyboardEvent) => {
  if (view.editable && !view.composing) {
    catchUpWithCaret();
    const isChord = event.shiftKey || event.ctrlKey || event.metaKey;
    if (
      (isChord || !view.state.selection.empty) &&
      handleKeyDown(view, event)
    ) {
      event.preventDefault();
    }
  }
};

/** Hardware keys, and the input events that soft keyboards send in their place. */
export const keyboardProps = (): EditorProps => {
  let isEnterDown = false;

  const commandFor = (view: EditorView, {inputType, data}: InputEvent) => {
    if (inputType === 'insertText' && data) {
      return LINE_ENDING.test(data) || spansLines(view)
        ? insertText(data)
        : undefined;
    }
    // On phones ProseMirror lets an Enter key through on purpose, and acts on
    // what the browser does with it.
    return (
      INPUT_COMMANDS[inputType] ??
      (isEnterDown ? undefined : ENTER_COMMANDS[inputType])
    );
  };

  return {
    handleKeyDown,
    // A key typed over several lines would otherwise join them the generic way.
    handleKeyPress: (view, {key}) =>
      spansLines(view) &&
      key !== 'Enter' &&
      insertText(key)(view.state, view.dispatch),
    handleDOMEvents: {
      keydown: (view, event) => {
        isEnterDown = event.keyCode === 13;
        if (isEnterDown && IS_ANDROID) {
          handleAndroidEnter(view, event);
        }
      },
      beforeinput: (view, event) => {
        if (!view.composing) {
          catchUpWithCaret();
        }
        const command = event.cancelable && commandFor(view, event);
        isEnterDown = false;
        if (command && view.editable && command(view.state, view.dispatch)) {
          event.preventDefault();
        }
      },
      compositionstart: view => {
        catchUpWithCaret();
        if (spansLines(view)) {
          deleteSelection(view.state, view.dispatch);
        }
      },
      compositionend: (view, {data}) => {
        // The composed text reaches the state only after this event.
        setTimeout(() => {
          const tr =
            data && !view.isDestroyed && !view.composing
              ? applyShortcut(view.state)
              : null;
          if (tr) {
            view.dispatch(tr);
          }
        });
      },
    },
  };
};
