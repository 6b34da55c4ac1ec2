/**
 * One page on screen: its title's field and its text's view, which share one
 * state. Every change of that state passes through `handleUpdate`, which sends
 * it to the app and keeps the focus in the part that the state says has the caret.
 */
import {TextSelection} from 'prosemirror-state';
import type {EditorState} from 'prosemirror-state';
import type {EditorView} from 'prosemirror-view';
import type {
  CommandName,
  ControlToApp,
  PagePart,
} from '../../common/controlMessages';
import {textToLines} from '../commands/insert';
import {spliceBetween} from '../model/docLines';
import {placeAt, positionOf} from '../model/places';
import {titleOf, titleState} from '../model/title';
import {isTooMuch} from '../paste/readClipboard';
import type {PageSync} from '../sync/pageSync';
import {pastedLines, pasteText} from './clipboard';
import {appliesAtCaret, foundState, toolbarState} from './controlStates';
import {runInView} from './keyboard';
import {createPageView, endComposition} from './pageView';
import {
  centreCaret,
  isCaretInView,
  readingPosition,
  scrollCaretToTop,
} from './scrolling';
import {TitleField} from './TitleField';

/** How long the caret or the scroll rests before its place is reported. */
const PLACE_DELAY_MS = 150;

export interface PageOwner extends Pick<
  PageSync,
  'reportChange' | 'reportPlace'
> {
  isEditable(): boolean;
  report(message: ControlToApp): void;
}

export class ShownPage {
  readonly view: EditorView;
  readonly title: TitleField;
  private placeTimer?: number;

  constructor(
    state: EditorState,
    private readonly owner: PageOwner,
  ) {
    const {isEditable, report} = owner;
    const onUpdate = (before: EditorState) => this.handleUpdate(before);
    this.view = createPageView(state, {isEditable, report, onUpdate});
    this.title = new TitleField(this.view, data => this.pasteInTitle(data));
  }

  get part(): PagePart {
    return titleState(this.view.state).hasCaret ? 'title' : 'text';
  }

  hasFocus() {
    return (
      this.view.editable && (this.view.hasFocus() || this.title.hasFocus())
    );
  }

  focus(part = this.part) {
    if (this.view.editable && part === 'title') {
      this.title.focus(this.part !== 'title');
    } else if (this.view.editable) {
      this.view.focus();
      centreCaret(this.view);
    }
  }

  blur() {
    this.view.dom.blur();
    this.title.blur();
  }

  /** Commits a half-composed word, and reports the place if that was due. */
  settle() {
    endComposition(this.view);
    this.title.endComposition();
    if (this.placeTimer !== undefined) {
      this.reportPlace();
    }
  }

  /** Asks its owner again whether it may be edited. */
  refresh() {
    this.view.updateState(this.view.state);
    this.title.update();
    this.reportControls();
  }

  /** Makes a change for one of the app's controls, which hands the focus back. */
  edit(change: (view: EditorView) => void) {
    if (this.view.editable) {
      this.settle();
      if (!this.hasFocus()) {
        this.focus();
      }
      change(this.view);
    }
  }

  runCommand(name: CommandName) {
    if (appliesAtCaret(this.view.state, name)) {
      this.edit(view => runInView(view, name));
    }
  }

  pasteText(text: string) {
    this.edit(view =>
      this.part === 'title'
        ? this.title.paste(this.linesOfText(text))
        : pasteText(view, text, this.owner.report),
    );
  }

  goToLine(line: number) {
    const {tr, doc} = this.view.state;
    const position = positionOf(doc, {line, offset: 0});
    this.view.dispatch(tr.setSelection(TextSelection.create(doc, position)));
    this.dropStaleSelection();
    scrollCaretToTop(this.view);
  }

  /** The view doesn't own a selection made before it lost the focus, which would stay painted. */
  dropStaleSelection() {
    if (!this.hasFocus()) {
      getSelection()?.removeAllRanges();
    }
  }

  /** Given the window's earlier `height`, scrolls only if the caret was in view then. */
  keepCaretInView(height?: number) {
    const {view, title} = this;
    if (title.hasFocus() && window.scrollY === 0) {
      title.reveal();
    } else if (view.hasFocus() && (!height || isCaretInView(view, height))) {
      view.dispatch(view.state.tr.scrollIntoView());
    }
  }

  reportControls() {
    const {state, editable} = this.view;
    this.owner.report(toolbarState(state, editable));
    this.owner.report(foundState(state));
  }

  reportPlaceSoon() {
    clearTimeout(this.placeTimer);
    this.placeTimer = setTimeout(() => this.reportPlace(), PLACE_DELAY_MS);
  }

  destroy() {
    clearTimeout(this.placeTimer);
    this.title.destroy();
    this.view.destroy();
  }

  private pasteInTitle(data: DataTransfer) {
    const {state} = this.view;
    const lines = pastedLines(
      data,
      state,
      this.title.selected(),
      this.owner.report,
    );
    const isFromText = lines.length > 0 && !data.getData('text/html');
    const text = isFromText ? data.getData('text/plain') : '';
    const unconverted = text ? textToLines(text, state) : lines;
    this.title.paste(lines, unconverted);
  }

  private linesOfText(text: string) {
    if (isTooMuch(text)) {
      this.owner.report({type: 'tooLarge'});
      return [];
    }
    return text ? textToLines(text, this.view.state) : [];
  }

  private handleUpdate(before: EditorState) {
    const {state} = this.view;
    const {doc, selection} = state;
    const splice = doc === before.doc ? null : spliceBetween(before.doc, doc);
    const isChanged = !!splice || titleOf(state) !== titleOf(before);
    if (isChanged) {
      const place = placeAt(doc, this.part === 'title' ? 0 : selection.head);
      this.owner.reportChange(splice, place, titleOf(state));
    }
    // A tick changes the page without the caret, which may be far away.
    if (!isChanged || selection.eq(before.selection)) {
      this.reportPlaceSoon();
    }
    this.title.update(before);
    this.moveFocusToCaret(titleOf(state) !== titleOf(before));
    this.reportControls();
  }

  private moveFocusToCaret(isTitleChanged: boolean) {
    const {view, title, part} = this;
    if (part === 'title' && view.hasFocus()) {
      title.focus(!isTitleChanged);
    } else if (part === 'title' && isTitleChanged) {
      title.reveal();
    } else if (part === 'text' && view.editable && title.hasFocus()) {
      this.focus();
    }
  }

  private reportPlace() {
    clearTimeout(this.placeTimer);
    this.placeTimer = undefined;
    const {view} = this;
    this.owner.reportPlace(placeAt(view.state.doc, readingPosition(view)));
  }
}
