import type {EditorState, Transaction} from 'prosemirror-state';
import {numberLines, spellNumber} from '../../common/numberLines';
import {linesOfSections} from '../model/docLines';
import type {DocLine} from '../model/docLines';
import {applyLineEdit, selectedSpan} from '../model/lineSpan';
import type {LineSpan} from '../model/lineSpan';
import {withContent} from './cutLines';
import {mapSelectedLines} from './lineCommand';
import {headingFormat, listFormat, quoteFormat} from './lineFormats';
import type {LineFormat} from './lineFormats';

const MARKERS = new Map<string, LineFormat>([
  ['#', headingFormat('h1')],
  ['##', headingFormat('h2')],
  ['###', headingFormat('h3')],
  ['-', listFormat('bullet')],
  ['*', listFormat('bullet')],
  ['[]', listFormat('unchecked')],
  ['[ ]', listFormat('unchecked')],
  ['[x]', listFormat('checked')],
  ['[X]', listFormat('checked')],
  ['>', quoteFormat],
]);
const NUMBER_MARKER = /^(\d{1,9}|[a-z])\.$/;

/** A marker that the line already shows is only taken away, as people type one on every line. */
const withMarker = (line: DocLine, format: LineFormat) => {
  const formatted = format.add(line);
  // "- " or "# " in a heading, and "# " in an item, are meant as text.
  const isMeantAsText =
    line.kind === 'p'
      ? line.item && !formatted.item
      : formatted.item || (format !== quoteFormat && format.isOn(line));
  return isMeantAsText ? undefined : formatted;
};

/** A number is a marker if it is 1, the item's own, or the next of the list above. */
const withNumber = (
  {doc}: EditorState,
  {lines, from, firstLine}: LineSpan,
  label: string,
): DocLine | undefined => {
  const line = lines[from.line];
  const upToLine = linesOfSections(doc.children).slice(
    0,
    firstLine + from.line + 1,
  );
  const numbers = numberLines(upToLine);
  const own = numbers[numbers.length - 1];
  if (line.item?.kind === 'number') {
    if (label === '1') {
      // This has an effect only on the first item of a list.
      return {...line, restartsCount: true};
    }
    return [String(own.count), spellNumber(own)].includes(label)
      ? line
      : undefined;
  }
  const numbered = withMarker(line, listFormat('number'));
  if (label === '1' || !numbered?.item) {
    return numbered;
  }
  const next = numbers.reduce(
    (found, {count}, index) =>
      count !== undefined && upToLine[index].item?.depth === 1
        ? count + 1
        : found,
    1,
  );
  return label === String(next) && numbered.item.depth === 1
    ? {...numbered, item: {...numbered.item, start: next}}
    : undefined;
};

/** Formats the line if `typed`, its text up to the caret, is a marker and a space. */
export const lineShortcut = (
  state: EditorState,
  typed: string,
): Transaction | null => {
  const marker = /^(.{1,10})[ \u00a0]$/.exec(typed)?.[1].replace('\u00a0', ' ');
  const format = marker && MARKERS.get(marker);
  const label = marker && NUMBER_MARKER.exec(marker)?.[1];
  if (!format && !label) {
    return null;
  }
  const span = selectedSpan(state);
  const line = span.lines[span.from.line];
  const formatted = format
    ? withMarker(line, format)
    : label && withNumber(state, span, label);
  if (!formatted) {
    return null;
  }
  const {lines} = mapSelectedLines(span, () =>
    withContent(formatted, line.node.content.cut(typed.length)),
  );
  const caret = {line: span.from.line, offset: 0};
  return applyLineEdit(state.tr, span, {lines, caret});
};
