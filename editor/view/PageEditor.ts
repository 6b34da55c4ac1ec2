import {TextSelection} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import type {EditorView} from 'prosemirror-view';
import type {ControlToApp, ControlToEditor} from '../../common/controlMessages';
import {htmlToLines} from '../../common/pageHtml';
import {EMPTY_LINE} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {COMMANDS} from '../commands/commandTable';
import {docToLines, spliceBetween} from '../model/docLines';
import {findText, stepFind} from '../model/findMatches';
import {forgetLineHtml} from '../model/lineNodes';
import {createPageState} from '../model/pageState';
import {placeAt, positionOf} from '../model/places';
import {createRecentStates} from '../model/recentStates';
import {readForeignHtml} from '../paste/readForeignHtml';
import type {PageSync, PageToOpen, Surface} from '../sync/pageSync';
import {applyAppearance} from './appearance';
import {pasteText} from './clipboard';
import {foundState, onlyChanges, toolbarState} from './controlStates';
import {createPageView, endComposition} from './pageView';
import {
  centreCaret,
  isCaretInView,
  positionAtCentre,
  revealOpenedPage,
} from './scrolling';

/** How long the caret or the scroll rests before its place is reported. */
const PLACE_DELAY_MS = 150;

const linesOfForeignHtml = (html: string): Line[] => {
  const {lines} = readForeignHtml(html);
  return lines.length > 0 ? lines : [EMPTY_LINE];
};

/** Shows one page at a time, and obeys the app's controls. */
export class PageEditor implements Surface {
  private shown?: {pageId: string; view: EditorView};
  private isEditable = false;
  private isFocusWanted = false;
  private placeTimer?: number;
  private readonly recentStates = createRecentStates();
  private readonly reportState: (message: ControlToApp) => void;

  constructor(
    private readonly report: (message: ControlToApp) => void,
    private readonly sync: () => PageSync,
  ) {
    this.reportState = onlyChanges(report);
    window.addEventListener('scroll', () => this.reportPlaceSoon());
    // The keyboard has come or gone.
    window.addEventListener('resize', () => this.keepCaretInView());
    for (const type of ['focusin', 'focusout']) {
      // Later, so that a blur with a focus straight after it is not reported.
      window.addEventListener(type, () => setTimeout(() => this.reportFocus()));
    }
  }

  open({pageId, html, place}: PageToOpen): Line[] | undefined {
    this.close();
    const ownLines = htmlToLines(html);
    const state =
      this.recentStates.take(pageId, html) ??
      createPageState(ownLines ?? linesOfForeignHtml(html));
    const caret = TextSelection.create(state.doc, positionOf(state.doc, place));
    const view = createPageView(
      state.apply(findText(state, '').setSelection(caret)),
      {
        isEditable: () => this.isEditable,
        onUpdate: (before, updated) => this.handleUpdate(before, updated),
        report: this.report,
      },
    );
    this.shown = {pageId, view};

    revealOpenedPage(view);
    if (this.isFocusWanted) {
      this.focus();
    }
    this.reportControls(view);
    this.reportFocus();
    return ownLines ? undefined : docToLines(state.doc);
  }

  settle() {
    if (this.shown) {
      endComposition(this.shown.view);
      if (this.placeTimer !== undefined) {
        this.reportPlace();
      }
    }
  }

  receive(message: ControlToEditor) {
    const view = this.shown?.view;
    switch (message.type) {
      case 'appearance':
        applyAppearance(message.appearance);
        return this.keepCaretInView();
      case 'editable':
        return this.setEditable(message.isEditable);
      case 'focus':
        return this.focus();
      case 'blur':
        this.isFocusWanted = false;
        return view?.dom.blur();
      case 'command':
        return this.edit(editable =>
          COMMANDS[message.name].run(editable.state, editable.dispatch),
        );
      case 'pasteText':
        return this.edit(editable =>
          pasteText(editable, message.text, this.report),
        );
      case 'find':
        return this.showMatch(state => findText(state, message.query));
      case 'findStep':
        return this.showMatch(state => stepFind(state, message.step));
    }
  }

  private close() {
    if (this.shown) {
      this.recentStates.keep(this.shown.pageId, this.shown.view.state);
      this.shown.view.destroy();
      forgetLineHtml();
    }
  }

  private setEditable(isEditable: boolean) {
    this.settle();
    this.isEditable = isEditable;
    if (this.shown) {
      const {view} = this.shown;
      view.updateState(view.state);
      this.reportControls(view);
    }
  }

  private focus() {
    // Enter in the title can come before the page has loaded.
    this.isFocusWanted = !this.shown;
    if (this.shown && this.isEditable) {
      this.shown.view.focus();
      centreCaret(this.shown.view);
    }
  }

  private edit(change: (view: EditorView) => void) {
    if (this.shown && this.isEditable) {
      const {view} = this.shown;
      endComposition(view);
      if (!view.hasFocus()) {
        this.focus();
      }
      change(view);
    }
  }

  private showMatch(find: (state: EditorState) => Transaction) {
    if (this.shown) {
      const {view} = this.shown;
      const tr = find(view.state);
      view.dispatch(tr);
      if (tr.selectionSet) {
        if (!view.hasFocus()) {
          // The view doesn't own a selection made earlier, which would stay painted.
          getSelection()?.removeAllRanges();
        }
        centreCaret(view);
      }
    }
  }

  private keepCaretInView() {
    const view = this.shown?.view;
    if (view?.hasFocus()) {
      view.dispatch(view.state.tr.scrollIntoView());
    }
  }

  private handleUpdate(before: EditorState, view: EditorView) {
    const {doc, selection} = view.state;
    const splice = doc !== before.doc && spliceBetween(before.doc, doc);
    if (splice) {
      this.sync().reportChange(splice, placeAt(doc, selection.head));
    }
    // A tick changes the page without the caret, which may be far away.
    if (!splice || selection.eq(before.selection)) {
      this.reportPlaceSoon();
    }
    this.reportControls(view);
  }

  private reportControls({state}: EditorView) {
    this.reportState(toolbarState(state, this.isEditable));
    this.reportState(foundState(state));
  }

  private reportFocus() {
    const isFocused = !!this.shown?.view.hasFocus();
    this.reportState({type: 'focusChanged', isFocused, part: 'text'});
  }

  private reportPlaceSoon() {
    clearTimeout(this.placeTimer);
    this.placeTimer = setTimeout(() => this.reportPlace(), PLACE_DELAY_MS);
  }

  /** The caret if it is in view; otherwise what the reader has scrolled to. */
  private reportPlace() {
    clearTimeout(this.placeTimer);
    this.placeTimer = undefined;
    const view = this.shown?.view;
    if (view) {
      const {doc, selection} = view.state;
      const read = isCaretInView(view) ? undefined : positionAtCentre(view);
      this.sync().reportPlace(placeAt(doc, read ?? selection.head));
    }
  }
}
