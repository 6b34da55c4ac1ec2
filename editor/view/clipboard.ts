import {TextSelection} from 'prosemirror-state';
import type {EditorProps, EditorView} from 'prosemirror-view';
import type {ControlToApp} from '../../common/controlMessages';
import {linesToHtml} from '../../common/pageHtml';
import {MAX_PAGE_LENGTH, normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {linesToText} from '../../common/pageText';
import {inOneUndoStep} from '../commands/commandTable';
import {copiedLines} from '../commands/copy';
import {
  deleteSelection,
  insertLines,
  insertText,
  LINE_ENDING,
  textToLines,
} from '../commands/insert';
import {linesToClipboardHtml} from '../paste/clipboardHtml';
import {readPastedHtml} from '../paste/readForeignHtml';

type Report = (message: ControlToApp) => void;

const MOST_LINES = Math.ceil(MAX_PAGE_LENGTH / '<p></p>'.length);

/** Spots text that no page could hold, before any time is spent on it. */
const cannotFit = (text: string) =>
  text.length > MAX_PAGE_LENGTH ||
  text.split(LINE_ENDING, MOST_LINES).length === MOST_LINES;

/**
 * The least that a rich paste would store, without reading its markup. Only
 * letters count, as its plain text also holds list markers and indents.
 */
const leastStoredLength = (text: string, html: string) =>
  text.replace(/\P{L}+/gu, '').length +
  (text.match(/\p{L}.*/gu)?.length ?? 0) * '<br />'.length +
  (html.match(/<li[\s>]/gi)?.length ?? 0) * '<li></li>'.length;

const isOverLimit = (lines: readonly Line[]) =>
  linesToHtml(normaliseLines(lines)).length > MAX_PAGE_LENGTH;

export const pasteText = (view: EditorView, text: string, report: Report) => {
  if (cannotFit(text) || isOverLimit(textToLines(text))) {
    report({type: 'tooLarge'});
  } else if (text) {
    inOneUndoStep(insertText(text))(view.state, view.dispatch);
  }
};

const paste = (view: EditorView, data: DataTransfer, report: Report) => {
  const text = data.getData('text/plain') || data.getData('text/uri-list');
  const html = data.getData('text/html');
  if (cannotFit(text) || leastStoredLength(text, html) > MAX_PAGE_LENGTH) {
    return report({type: 'tooLarge'});
  }
  const {lines, simplified} = readPastedHtml(html);
  const {doc} = view.state;

  if (lines.length === 0) {
    pasteText(view, text, report);
  } else if (isOverLimit(lines)) {
    report({type: 'tooLarge'});
  } else {
    inOneUndoStep(insertLines(lines))(view.state, view.dispatch);
  }

  const isRefused = lines.length > 0 && view.state.doc === doc;
  const isOnlyFiles = !html && !text && data.files.length > 0;
  const parts = isOnlyFiles ? (['images'] as const) : simplified;
  if (parts.length > 0 && !isRefused) {
    report({type: 'simplified', parts: [...parts]});
  }
};

const copy = (view: EditorView, event: ClipboardEvent) => {
  if (view.state.selection.empty || !event.clipboardData) {
    return false;
  }
  const lines = copiedLines(view.state);
  event.clipboardData.setData('text/html', linesToClipboardHtml(lines));
  event.clipboardData.setData('text/plain', linesToText(lines));
  event.preventDefault();
  return true;
};

/** Copy, cut, paste, and drops from outside the page. */
export const clipboardProps = (
  report: Report,
  endComposition: () => void,
): EditorProps => ({
  handleDOMEvents: {
    copy,
    cut: (view, event) =>
      copy(view, event) &&
      view.editable &&
      inOneUndoStep(deleteSelection)(view.state, view.dispatch),
    paste: (view, event) => {
      event.preventDefault();
      if (view.editable && event.clipboardData) {
        endComposition();
        paste(view, event.clipboardData, report);
      }
    },
    drop: (view, event) => {
      if (view.dragging) {
        return;
      }
      event.preventDefault();
      const at = view.posAtCoords({left: event.clientX, top: event.clientY});
      if (view.editable && at && event.dataTransfer) {
        const {tr, doc} = view.state;
        view.dispatch(tr.setSelection(TextSelection.near(doc.resolve(at.pos))));
        paste(view, event.dataTransfer, report);
      }
    },
  },
});
