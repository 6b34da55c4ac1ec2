import {TextSelection} from 'prosemirror-state';
import type {EditorState} from 'prosemirror-state';
import type {EditorProps, EditorView} from 'prosemirror-view';
import type {ControlToApp} from '../../common/controlMessages';
import type {TextRange} from '../../common/foldText';
import type {ReadHtml} from '../../common/html/readHtml';
import {
  holdsWholeLines,
  linesToClipboardHtml,
} from '../../common/html/writeHtml';
import type {Line} from '../../common/pageLines';
import {linesToText} from '../../common/pageText';
import {inOneUndoStep} from '../commands/commandTable';
import {insertText, textToLines} from '../commands/insert';
import {cutClip, pasteClip, selectedClip} from '../commands/wholeLines';
import {convertPasted, withEdgeSpaces} from '../paste/pasteCommands';
import {isTooMuch, loadReader} from '../paste/readClipboard';
import {notePaste} from '../paste/removeAddresses';

type Report = (message: ControlToApp) => void;

/** What a clipboard holds; nothing if no page could hold it. */
const readClipboard = (data: DataTransfer, report: Report) => {
  const text = data.getData('text/plain') || data.getData('text/uri-list');
  const html = data.getData('text/html');
  if (isTooMuch(text, html)) {
    report({type: 'tooLarge'});
    return undefined;
  }
  const {readPastedHtml, readPastedMarkdown} = loadReader();
  const rich = readPastedHtml(html);
  if (rich.lines.length > 0) {
    return {text, rich, areWhole: holdsWholeLines(html)};
  }
  if (rich.simplified.includes('images') || (!text && data.files.length > 0)) {
    report({type: 'simplified', parts: ['images']});
  }
  return {text, markdown: readPastedMarkdown(text)};
};

const tellOf = (
  read: ReadHtml,
  before: EditorState,
  replaced: TextRange,
  report: Report,
) => {
  notePaste(before, read.addresses, replaced);
  if (read.simplified.length > 0) {
    report({type: 'simplified', parts: read.simplified});
  }
};

/** The lines of a paste that the caller puts over `replaced` itself. */
export const pastedLines = (
  data: DataTransfer,
  state: EditorState,
  replaced: TextRange,
  report: Report,
): Line[] => {
  const {text, rich, markdown} = readClipboard(data, report) ?? {};
  const read = rich ?? markdown;
  if (read) {
    tellOf(read, state, replaced, report);
  }
  return read?.lines ?? (text ? textToLines(text, state) : []);
};

/** Pastes text exactly as it is. */
export const pasteText = (view: EditorView, text: string, report: Report) => {
  if (isTooMuch(text)) {
    report({type: 'tooLarge'});
  } else if (text) {
    inOneUndoStep(insertText(text))(view.state, view.dispatch);
  }
};

const paste = (view: EditorView, data: DataTransfer, report: Report) => {
  const {
    text = '',
    rich,
    markdown,
    areWhole = false,
  } = readClipboard(data, report) ?? {};
  const before = view.state;
  if (rich) {
    const lines = areWhole ? rich.lines : withEdgeSpaces(rich, text, before);
    inOneUndoStep(pasteClip({lines, areWhole}))(before, view.dispatch);
  } else {
    pasteText(view, text, report);
  }
  if (view.state.doc === before.doc) {
    return;
  }
  // Markdown goes in as it is and is then converted, so one Undo gives the text.
  if (markdown) {
    const lines = withEdgeSpaces(markdown, text, before);
    inOneUndoStep(convertPasted(lines, before))(view.state, view.dispatch);
  }
  const read = rich ?? markdown;
  if (read) {
    tellOf(read, before, before.selection, report);
  }
};

const copy = (view: EditorView, event: ClipboardEvent) => {
  if (view.state.selection.empty || !event.clipboardData) {
    return false;
  }
  const {lines, areWhole} = selectedClip(view.state);
  event.clipboardData.setData(
    'text/html',
    linesToClipboardHtml(lines, areWhole),
  );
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
      inOneUndoStep(cutClip)(view.state, view.dispatch),
    paste: (view, event) => {
      event.preventDefault();
      if (view.editable && event.clipboardData) {
        endComposition();
        paste(view, event.clipboardData, report);
      }
      return true;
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
