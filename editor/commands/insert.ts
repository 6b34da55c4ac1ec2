import {Fragment} from 'prosemirror-model';
import type {Command, EditorState} from 'prosemirror-state';
import type {MarkTag} from '../../common/inlineHtml';
import {EMPTY_LINE} from '../../common/pageLines';
import type {Line, LineItem, LineShape} from '../../common/pageLines';
import {plainLines} from '../../common/pageText';
import {storable} from '../../common/storable';
import type {DocLine} from '../model/docLines';
import {lineToNode} from '../model/lineNodes';
import type {LineEdit, LineSpan} from '../model/lineSpan';
import {cutSelection, partLine, shapeAfter, withContent} from './cutLines';
import {isCaret, lineCommand} from './lineCommand';
import {isPlain} from './lineFormats';
import {caretMarks} from './marks';

/**
 * Arriving lines with their own formats. Items go as deep as the item that they
 * are put beside, and a numbered one takes its count even if it replaces it.
 */
export const toDocLines = (
  lines: readonly Line[],
  beside: LineShape,
): DocLine[] => {
  const levelsAbove = (beside.item?.depth ?? 1) - 1;
  const placeItem = (item: LineItem, index: number) => {
    if (
      index === 0 &&
      item.kind === 'number' &&
      beside.item?.kind === 'number'
    ) {
      return beside.item;
    }
    return levelsAbove > 0
      ? {kind: item.kind, depth: item.depth + levelsAbove}
      : {...item};
  };
  return lines.map((line, index) => ({
    kind: line.kind,
    node: lineToNode({...line, html: storable(line.html)}),
    isQuoted: !!line.isQuoted,
    item: line.item && placeItem(line.item, index),
  }));
};

/** Text that arrives inside a list or quote becomes part of it. */
const settleInto = (target: DocLine, line: DocLine): DocLine =>
  isPlain(line)
    ? {...shapeAfter(target), node: line.node}
    : {...line, isQuoted: line.isQuoted || target.isQuoted};

/**
 * Puts lines in place of the selection. Plain text runs on from the text on
 * either side; a heading, item or quote among several keeps a line of its own.
 */
export const replaceSelected = (
  span: LineSpan,
  incoming: readonly Line[],
): LineEdit => {
  const cut = cutSelection(span);
  const {before, line, head, tail, after} = cut;
  // A heading ends a list, so the text under it is not made into items.
  const heading = incoming.findIndex(({kind}) => kind !== 'p');
  const outsideList = {...line, item: undefined};
  const middle = toDocLines(incoming, line).map((each, index) =>
    settleInto(heading >= 0 && index > heading ? outsideList : line, each),
  );
  const last = middle.length - 1;
  const {content} = middle[last].node;

  if (last === 0 && (head.size + tail.size > 0 || isPlain(incoming[0]))) {
    const joined = withContent(line, head.append(content).append(tail));
    return {
      lines: before.concat(joined, after),
      caret: {line: before.length, offset: head.size + content.size},
    };
  }

  const [upper, lower] = partLine(cut);
  // Formatted lines that are put before a line don't run on into it.
  const isBeforeLine = head.size === 0 && !incoming.every(isPlain);
  if (tail.size > 0 && isPlain(incoming[last]) && !isBeforeLine) {
    middle[last] = withContent(lower, content.append(tail));
  } else if (tail.size > 0) {
    middle.push(withContent(lower, tail));
  }
  if (isPlain(incoming[0])) {
    middle[0] = withContent(upper, head.append(middle[0].node.content));
  } else if (head.size > 0) {
    before.push(withContent(upper, head));
  }
  return {
    lines: before.concat(middle, after),
    caret: {line: before.length + last, offset: content.size},
  };
};

export const insertLines = (lines: readonly Line[]): Command =>
  lineCommand(span => replaceSelected(span, lines));

/** Removes the selection, joining the lines at its two ends. */
export const deleteSelection = lineCommand(
  span => replaceSelected(span, [EMPTY_LINE]),
  span => !isCaret(span),
);

/** Plain text as lines in the format at the caret. */
export const textToLines = (text: string, state: EditorState): Line[] =>
  plainLines(
    text,
    caretMarks(state).map(mark => mark.type.name as MarkTag),
  );

export const insertText =
  (text: string): Command =>
  (state, dispatch) =>
    insertLines(textToLines(text, state))(state, dispatch);

/** Breaks the line without starting a new paragraph or item. */
export const insertLineBreak: Command = (state, dispatch) =>
  lineCommand(span => {
    const {before, line, head, tail, after} = cutSelection(span);
    const {lineBreak} = state.schema.nodes;
    const node = lineBreak.create(null, null, caretMarks(state));
    const content = head.append(Fragment.from(node)).append(tail);
    return {
      lines: [...before, withContent(line, content), ...after],
      caret: {line: before.length, offset: head.size + 1},
    };
  })(state, dispatch);
