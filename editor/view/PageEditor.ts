/**
 * Shows one page at a time, or none, and routes the app's controls to it. The
 * web view outlives its pages, so closing one leaves nothing of it on screen or
 * in the states that the app was last told.
 */
import {TextSelection} from 'prosemirror-state';
import type {
  ControlToApp,
  ControlToEditor,
  PagePart,
} from '../../common/controlMessages';
import {findText, stepFind} from '../model/findMatches';
import {forgetLineHtml} from '../model/lineNodes';
import {outlineOf, wordCountOf} from '../model/pageFacts';
import {createPageState} from '../model/pageState';
import {positionOf} from '../model/places';
import {createRecentStates} from '../model/recentStates';
import {removeAddresses} from '../paste/removeAddresses';
import type {PageSync, PageToOpen, Surface} from '../sync/pageSync';
import {applyAppearance} from './appearance';
import {NO_PAGE_STATES, onlyChangedStates} from './controlStates';
import {closeFind, replace, showMatch} from './findControls';
import {readingPosition, revealOpenedPage} from './scrolling';
import {ShownPage} from './ShownPage';
import {warmUp} from './warmUp';

/** Long enough for a page that is wanted at once to come first. */
const WARM_UP_DELAY_MS = 50;

export class PageEditor implements Surface {
  private page?: ShownPage;
  private pageId?: string;
  private isEditable = false;
  /** Asked for before the page had loaded. */
  private wantedFocus?: PagePart;
  private wantedFind?: {query: string; orWords?: boolean};
  private windowSize = {width: innerWidth, height: innerHeight};
  private readonly recentStates = createRecentStates();
  private readonly report: (message: ControlToApp) => void;

  constructor(
    post: (message: ControlToApp) => void,
    private readonly sync: () => PageSync,
  ) {
    this.report = onlyChangedStates(post);
    window.addEventListener('scroll', () => this.page?.reportPlaceSoon());
    window.addEventListener('resize', () => this.handleResize());
    for (const type of ['focusin', 'focusout']) {
      // Later, so that a blur with a focus straight after it is not reported.
      window.addEventListener(type, () => setTimeout(() => this.reportFocus()));
    }
    const isWaiting = () => this.pageId === undefined;
    setTimeout(() => isWaiting() && warmUp(isWaiting), WARM_UP_DELAY_MS);
  }

  open({pageId, title, html, lines, place, isReadOnly}: PageToOpen) {
    const {wantedFocus, wantedFind} = this;
    this.removePage();
    const state =
      this.recentStates.take(pageId, title, html) ??
      createPageState(lines, title);
    const caret = TextSelection.create(state.doc, positionOf(state.doc, place));
    const placed = state.apply(findText(state, '').setSelection(caret));
    const find = findText(placed, wantedFind?.query ?? '', wantedFind?.orWords);
    const {reportChange, reportPlace} = this.sync();
    const page = new ShownPage(placed.apply(find), {
      isEditable: () => this.isEditable && !isReadOnly,
      report: this.report,
      reportChange,
      reportPlace,
    });
    this.page = page;
    this.pageId = pageId;

    revealOpenedPage(page.view);
    if (wantedFocus) {
      page.focus(wantedFocus);
    }
    page.reportControls();
    this.reportFocus();
  }

  close() {
    this.removePage();
    NO_PAGE_STATES.forEach(this.report);
  }

  settle() {
    this.page?.settle();
  }

  receive(message: ControlToEditor) {
    const {page} = this;
    switch (message.type) {
      case 'appearance':
        applyAppearance(message.appearance);
        return page?.keepCaretInView();
      case 'editable':
        page?.settle();
        this.isEditable = message.isEditable;
        page?.refresh();
        return this.reportFocus();
      case 'focus':
        this.wantedFocus = page ? undefined : (message.part ?? 'text');
        return page?.focus(message.part);
      case 'blur':
        this.wantedFocus = undefined;
        return page?.blur();
      case 'find':
        this.wantedFind = page ? undefined : message;
        return (
          page &&
          showMatch(
            page,
            findText(page.view.state, message.query, message.orWords),
          )
        );
      default:
        return page && this.receiveForPage(page, message);
    }
  }

  private receiveForPage(page: ShownPage, message: ControlToEditor) {
    const {view} = page;
    switch (message.type) {
      case 'command':
        return page.runCommand(message.name);
      case 'pasteText':
        return page.pasteText(message.text);
      case 'removeAddresses':
        page.settle();
        return view.editable && removeAddresses(view.state, view.dispatch);
      case 'findStep':
        return showMatch(page, stepFind(view.state, message.step));
      case 'closeFind':
        return closeFind(page);
      case 'replace':
        return replace(page, message.text, message.isAll, this.report);
      case 'askOutline':
        return this.report({
          type: 'outline',
          ...outlineOf(view.state.doc, readingPosition(view)),
        });
      case 'goToLine':
        return page.goToLine(message.line);
      case 'askWordCount':
        return this.report({
          type: 'wordCount',
          count: wordCountOf(view.state.doc),
        });
    }
  }

  private removePage() {
    const {page, pageId} = this;
    this.page = this.wantedFocus = this.wantedFind = undefined;
    if (page && pageId) {
      this.recentStates.keep(pageId, page.view.state);
      page.destroy();
      forgetLineHtml();
    }
  }

  /**
   * A keyboard, panel or toast changes the height, and must not pull back a
   * reader who has scrolled away. A new width moves all the text.
   */
  private handleResize() {
    const {width, height} = this.windowSize;
    this.windowSize = {width: innerWidth, height: innerHeight};
    this.page?.keepCaretInView(width === innerWidth ? height : undefined);
  }

  private reportFocus() {
    const isFocused = !!this.page?.hasFocus();
    const part = this.page?.part ?? 'text';
    this.report({type: 'focusChanged', isFocused, part});
  }
}
