/**
 * The field that shows the title, above the text. The editor's state is the
 * truth: each input becomes a transaction, and the field then follows the state.
 * The one exception is a word being composed. Writing to the field would break
 * it, so what it pushes past the limit stays in the field until it is done.
 */
import {keydownHandler} from 'prosemirror-keymap';
import {TextSelection} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import type {Step} from 'prosemirror-transform';
import type {EditorView} from 'prosemirror-view';
import type {TextRange} from '../../common/foldText';
import {linesToHtml} from '../../common/pageHtml';
import type {Line} from '../../common/pageLines';
import {sharedEnds} from '../../common/sharedEnds';
import {COMMANDS} from '../commands/commandTable';
import {
  editTitle,
  inPlaceOf,
  pasteInTitle,
  stepsBack,
} from '../commands/editTitle';
import {findPlugin} from '../model/findMatches';
import {setCaretInTitle, titleOf, titleState} from '../model/title';
import {markedTitle} from './decorations';
import {HISTORY_KEYS} from './keyboard';
import {CARET_MARGIN} from './scrolling';

/** A pause this long starts a new undo step, as it does in the text. */
const UNDO_PAUSE_MS = 500;

const runHistoryKey = keydownHandler(HISTORY_KEYS);

export class TitleField {
  private readonly dom = document.createElement('div');
  private readonly copy = this.dom.appendChild(document.createElement('div'));
  private readonly field = this.dom.appendChild(
    document.createElement('textarea'),
  );
  private isComposing = false;
  /** Takes back what the word being composed has pushed into the text so far. */
  private composedOverflow: Step[] = [];
  private waitingCaret?: number;
  private typedAt = 0;
  private undoGroup = '';

  constructor(
    private readonly view: EditorView,
    onPaste: (data: DataTransfer) => void,
  ) {
    const {dom, copy, field} = this;
    dom.className = 'title';
    copy.setAttribute('aria-hidden', 'true');
    field.setAttribute('aria-label', 'Page title');
    field.setAttribute('autocapitalize', 'sentences');
    field.dir = copy.dir = 'auto';

    field.addEventListener('focus', () => this.followFocus(true));
    view.dom.addEventListener('focus', () => this.followFocus(false));
    // A tick takes no focus, and must not come between a word's inputs.
    view.dom.addEventListener('pointerdown', () => this.endComposition());
    field.addEventListener('compositionstart', () => (this.isComposing = true));
    field.addEventListener('compositionend', () => this.handleComposed());
    field.addEventListener('blur', () => this.handleComposed());
    field.addEventListener('keydown', event => this.handleKeyDown(event));
    field.addEventListener('beforeinput', event => this.handleHistory(event));
    field.addEventListener('input', () => this.handleInput());
    field.addEventListener('paste', event => {
      event.preventDefault();
      if (view.editable && event.clipboardData) {
        this.endComposition();
        onPaste(event.clipboardData);
      }
    });

    view.dom.before(dom);
    this.update();
  }

  hasFocus() {
    return document.activeElement === this.field;
  }

  /** Takes the focus, with the caret at the title's end or where it last was. */
  focus(isAtEnd: boolean) {
    const caret = isAtEnd ? this.field.value.length : this.waitingCaret;
    this.field.focus({preventScroll: true});
    if (caret !== undefined) {
      this.setCaret(caret);
    }
    this.reveal();
  }

  /** Counted back from the title's end, as `select` takes it. */
  selected(): TextRange {
    const {value, selectionStart, selectionEnd} = this.field;
    return {
      from: selectionStart - value.length,
      to: selectionEnd - value.length,
    };
  }

  select({from, to}: TextRange) {
    const {length} = this.field.value;
    this.focus(false);
    this.field.setSelectionRange(from + length, to + length);
  }

  blur() {
    this.field.blur();
  }

  /** Shows the page's top, or with large text as much of it as leaves `offset` in view. */
  reveal(offset = this.field.selectionEnd) {
    const share = offset / Math.max(this.field.value.length, 1);
    const depth = share * this.dom.offsetHeight + 2 * CARET_MARGIN;
    window.scrollTo(0, Math.max(depth - window.innerHeight, 0));
  }

  endComposition() {
    if (this.isComposing) {
      this.field.blur();
      this.focusIfCaretIsHere();
    }
  }

  /** Markdown goes in `unconverted` first, so that one Undo gives that text. */
  paste(lines: readonly Line[], unconverted = lines) {
    const {view} = this;
    const {state} = view;
    const {value, selectionStart, selectionEnd} = this.field;
    if (lines.length === 0) {
      return;
    }
    const first = pasteInTitle(
      state,
      unconverted,
      selectionStart,
      selectionEnd,
    );
    view.dispatch(first);
    if (
      view.state !== state &&
      linesToHtml(lines) !== linesToHtml(unconverted)
    ) {
      const converted = pasteInTitle(
        state,
        lines,
        selectionStart,
        selectionEnd,
      );
      view.dispatch(inPlaceOf(first, converted, view.state));
    }
    const tail = value.slice(selectionEnd);
    if (this.hasFocus() && this.field.value.endsWith(tail)) {
      this.setCaret(this.field.value.length - tail.length);
    }
  }

  /** Shows the state's title. The caret goes to the end of what has changed. */
  update(before?: EditorState) {
    const {field, view} = this;
    const title = titleOf(view.state);
    const isSame =
      before &&
      titleOf(before) === title &&
      findPlugin.getState(before) === findPlugin.getState(view.state);
    if (this.isComposing) {
      this.copy.textContent = field.value;
      this.dom.classList.remove('has-matches');
    } else if (!isSame || field.value !== title) {
      const parts = markedTitle(view.state);
      this.copy.replaceChildren(...parts);
      this.dom.classList.toggle('has-matches', parts.length > 1);
      if (field.value !== title) {
        const {tail} = sharedEnds(field.value, title, Object.is);
        field.value = title;
        this.setCaret(title.length - tail);
      }
    }
    if (!before) {
      field.readOnly = !view.editable;
      field.placeholder = view.editable ? 'Title' : 'Untitled';
    }
  }

  destroy() {
    this.dom.remove();
  }

  // Setting a field's selection can give it the focus in WebKit, so that waits.
  private setCaret(offset: number) {
    if (this.hasFocus()) {
      this.field.setSelectionRange(offset, offset);
    } else {
      this.waitingCaret = offset;
    }
  }

  private focusIfCaretIsHere() {
    if (titleState(this.view.state).hasCaret) {
      this.field.focus({preventScroll: true});
    } else {
      this.view.focus();
    }
  }

  private followFocus(isInField: boolean) {
    const {state, dispatch, editable} = this.view;
    this.typedAt = 0;
    this.waitingCaret = undefined;
    if (editable && titleState(state).hasCaret !== isInField) {
      dispatch(setCaretInTitle(state.tr, isInField));
    }
  }

  private goToText() {
    const {state, dispatch} = this.view;
    dispatch(state.tr.setSelection(TextSelection.atStart(state.doc)));
  }

  private handleKeyDown(event: KeyboardEvent) {
    const {view, field} = this;
    if (!view.editable || event.isComposing) {
      return;
    }
    const isLeaving =
      event.key === 'ArrowDown' &&
      !event.shiftKey &&
      field.selectionStart === field.value.length;
    if (isLeaving) {
      this.goToText();
    }
    if (isLeaving || runHistoryKey(view, event)) {
      event.preventDefault();
    }
  }

  /** The system's own Undo, from a shake or its edit menu. */
  private handleHistory(event: InputEvent) {
    const {inputType} = event;
    if (inputType === 'historyUndo' || inputType === 'historyRedo') {
      event.preventDefault();
      const name = inputType === 'historyUndo' ? 'undo' : 'redo';
      COMMANDS[name].run(this.view.state, this.view.dispatch);
    }
  }

  private handleComposed() {
    if (this.isComposing) {
      this.handleInput(true);
    }
  }

  private handleInput(isWordDone = false) {
    const {view, field} = this;
    const {value, selectionEnd} = field;
    this.takeBackOverflow();
    this.isComposing &&= !isWordDone;

    if (value === `${titleOf(view.state)}\n` && !this.isComposing) {
      // Enter at the end of the title only moves on, and adds no empty line.
      this.goToText();
      return;
    }
    // While a word is composed, the caret stays in the field wherever it is.
    const tr = editTitle(
      view.state,
      value,
      this.isComposing ? 0 : selectionEnd,
    );
    if (value !== titleOf(view.state)) {
      this.dispatchTyping(tr);
    }
    if (this.isComposing && view.state.doc === tr.doc && tr.doc !== tr.before) {
      this.composedOverflow = stepsBack(tr);
    } else if (!this.isComposing && field.value !== value) {
      this.setCaret(selectionEnd);
    }
    this.update();
  }

  private takeBackOverflow() {
    const {tr} = this.view.state;
    this.composedOverflow.splice(0).forEach(step => tr.step(step));
    if (tr.docChanged) {
      this.dispatchTyping(tr, true);
    }
  }

  // The history groups typing by position, and the title has no positions. So a run
  // of keys shares one composition id, which also makes it one undo step.
  private dispatchTyping(tr: Transaction, isSameWord = false) {
    if (tr.time - this.typedAt > UNDO_PAUSE_MS && !isSameWord) {
      this.undoGroup = `title ${tr.time}`;
    }
    this.typedAt = tr.time;
    this.view.dispatch(tr.setMeta('composition', this.undoGroup));
  }
}
