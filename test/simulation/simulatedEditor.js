import {AllSelection, Selection} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
import {COMMANDS} from '../../editor/commands/commandTable';
import {editTitle} from '../../editor/commands/editTitle';
import {deleteSelection, insertText} from '../../editor/commands/insert';
import {pressBackspace} from '../../editor/commands/lineKeys';
import {docToLines, spliceBetween} from '../../editor/model/docLines';
import {createPageState} from '../../editor/model/pageState';
import {titleOf} from '../../editor/model/title';
import {createPageSync} from '../../editor/sync/pageSync';

/** Inside a line the browser deletes, one character at a time. */
const backspace = (state, dispatch) => {
  if (!pressBackspace(state, dispatch)) {
    const {empty, from, to, $from} = state.selection;
    const last = Array.from($from.nodeBefore?.text?.slice(-2) ?? ' ').at(-1);
    dispatch(state.tr.delete(empty ? from - last.length : from, to));
  }
};

/**
 * The editor page without its DOM: the real state, commands and sync. A composed
 * word is held back, as a keyboard may hold it, until the composition ends.
 */
export const createSimulatedEditor = (post, observer = {}) => {
  let state;
  let composed = '';

  const html = () => linesToHtml(docToLines(state.doc));
  const dispatch = transaction => {
    const before = state;
    state = state.apply(transaction);
    const splice = spliceBetween(before.doc, state.doc);
    sync.reportChange(
      splice,
      {line: splice?.from ?? 0, offset: 0},
      titleOf(state),
    );
  };
  const settle = () => {
    const text = composed;
    composed = '';
    if (text) {
      insertText(text)(state, dispatch);
    }
  };
  const run = command => {
    if (state && editor.isEditable && !editor.page.isReadOnly) {
      settle();
      command(state, dispatch);
    }
  };
  /** Lets the witness know that the user meant to remove text. */
  const remove = command =>
    run(() => {
      editor.isRemoving = true;
      command(state, dispatch);
      editor.isRemoving = false;
    });
  const select = choose =>
    run(() => dispatch(state.tr.setSelection(choose(state.doc))));

  const close = () => {
    if (composed) {
      throw new Error(`The composed word "${composed}" was dropped.`);
    }
    state = undefined;
    editor.page = undefined;
  };

  const open = page => {
    close();
    state = createPageState(page.lines, page.title);
    state = state.apply(state.tr.setSelection(Selection.atEnd(state.doc)));
    editor.page = page;
    editor.opened += 1;
    observer.onOpen?.(editor);
  };

  const editor = {
    isEditable: false,
    opened: 0,
    html,
    title: () => titleOf(state),
    retitle: text => run(() => dispatch(editTitle(state, text, null))),
    receive: message => {
      if (message.type === 'editable') {
        editor.isEditable = message.isEditable;
      } else {
        sync.receive(message);
      }
    },
    kill: () => {
      composed = '';
      close();
    },
    type: text => run(insertText(text)),
    compose: text => run(() => (composed = text)),
    command: name => run(COMMANDS[name].run),
    deleteSelection: () => remove(deleteSelection),
    backspace: () => remove(backspace),
    selectAll: () => select(doc => new AllSelection(doc)),
    /** Puts the caret a fraction of the way through the page. */
    moveCaret: fraction =>
      select(doc => {
        const at = Math.floor(doc.content.size * fraction);
        // A real caret never stands between the halves of an emoji.
        const isInsideEmoji = /[\udc00-\udfff]/.test(
          doc.textBetween(at, at + 1),
        );
        return Selection.near(doc.resolve(isInsideEmoji ? at + 1 : at));
      }),
    reportPlace: place => sync.reportPlace(place),
    /** Sends a change that the commands would never make. */
    reportChange: (splice, title = titleOf(state)) =>
      sync.reportChange(splice, {line: 0, offset: 0}, title),
  };
  const sync = createPageSync({open, close, settle}, message => {
    observer.onPost?.(editor, message);
    post(message);
  });
  return editor;
};
