import {TextSelection} from 'prosemirror-state';
import type {Command, EditorState} from 'prosemirror-state';
import type {ReadHtml} from '../../common/html/readHtml';
import {htmlToText} from '../../common/inlineHtml';
import type {Line} from '../../common/pageLines';
import {insertLines} from '../commands/insert';
import {stepTo} from '../model/lineSpan';

/**
 * A word that was copied with its space keeps it, whatever block the source
 * wrapped it in, wherever it would otherwise run into the text beside it.
 */
export const withEdgeSpaces = (
  {lines, startsWithSpace, endsWithSpace}: ReadHtml,
  text: string,
  {selection: {$from, $to}}: EditorState,
): Line[] => {
  const spaced = lines.map(line => ({...line}));
  const first = spaced[0];
  const last = spaced[spaced.length - 1];
  if (
    (startsWithSpace || text.startsWith(' ')) &&
    /\S$/.test($from.nodeBefore?.text ?? '') &&
    /^\S/.test(htmlToText(first.html)) &&
    (lines.length === 1 ||
      (first.kind === 'p' && !first.item && !first.isQuoted))
  ) {
    first.html = ` ${first.html}`;
  }
  if (
    (endsWithSpace || / \r?\n?$/.test(text.slice(-3))) &&
    /^\S/.test($to.nodeAfter?.text ?? '') &&
    /\S$/.test(htmlToText(last.html))
  ) {
    last.html += ' ';
  }
  return spaced;
};

/**
 * Turns the text that has just been pasted into the lines that it stands for.
 * `beforePaste` is the state that the text was pasted into.
 */
export const convertPasted =
  (lines: readonly Line[], beforePaste: EditorState): Command =>
  (state, dispatch) =>
    insertLines(lines)(beforePaste, ({doc, selection}) => {
      const {tr} = state;
      stepTo(tr, doc);
      const caret = TextSelection.create(tr.doc, selection.head);
      dispatch?.(tr.setSelection(caret).scrollIntoView());
    });
