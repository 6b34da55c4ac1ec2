import {TextSelection} from 'prosemirror-state';
import type {EditorProps, EditorView} from 'prosemirror-view';
import type {ControlToApp} from '../../common/controlMessages';
import type {Line} from '../../common/pageLines';
import {linesToText} from '../../common/pageText';
import {inOneUndoStep} from '../commands/commandTable';
import {copiedLines} from '../commands/copy';
import {deleteSelection, insertLines, textToLines} from '../commands/insert';
import {linesToClipboardHtml} from '../paste/clipboardHtml';
import {
  areTooManyLines,
  isTooMuchMarkup,
  isTooMuchText,
} from '../paste/pasteSize';
import {readPastedHtml} from '../paste/readForeignHtml';

type Report = (message: ControlToApp) => void;

const pasteLines = (view: EditorView, lines: Line[], report: Report) => {
  if (areTooManyLines(lines)) {
    report({type: 'tooLarge'});
  } else {
    inOneUndoStep(insertLines(lines))(view.state, view.dispatch);
  }
};

export const pasteText = (view: EditorView, text: string, report: Report) => {
  if (isTooMuchText(text)) {
    report({type: 'tooLarge'});
  } else if (text) {
    pasteLines(view, textToLines(text, view.state), report);
  }
};

const paste = (view: EditorView, data: DataTransfer, report: Report) => {
  const text = data.getData('text/plain') || data.getData('text/uri-list');
  const html = data.getData('text/html');
  if (html && isTooMuchMarkup(html, text)) {
    return report({type: 'tooLarge'});
  }
  const {lines, simplified} = readPastedHtml(html);
  const {doc} = view.state;

  if (lines.length === 0) {
    pasteText(view, text, report);
  } else {
    pasteLines(view, lines, report);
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
