import {MAX_LIST_DEPTH} from '../../common/pageLines';
import type {ItemKind} from '../../common/pageLines';
import type {DocLine} from '../model/docLines';
import type {LineEdit, LineSpan} from '../model/lineSpan';
import {lastSelectedLine, lineCommand, selectedLines} from './lineCommand';
import {isBox} from './lineFormats';

/** A line's depth in the list that `member` is in; 0 outside it. */
export const depthBeside = (member: DocLine, line?: DocLine) =>
  line?.item && line.isQuoted === member.isQuoted ? line.item.depth : 0;

/** The indexes of the selected items and of all that is nested in them. */
const movingItems = (span: LineSpan): number[] => {
  const {lines} = span;
  const last = lastSelectedLine(span);
  const indexes: number[] = [];
  let index = span.from.line;
  while (index <= last) {
    const line = lines[index];
    index += 1;
    if (line.item) {
      indexes.push(index - 1);
      while (depthBeside(line, lines[index]) > line.item.depth) {
        indexes.push(index);
        index += 1;
      }
    }
  }
  return indexes;
};

const mapMovingItems = (
  span: LineSpan,
  move: (line: DocLine, depth: number, kind: ItemKind) => DocLine['item'],
): LineEdit => {
  const lines = [...span.lines];
  for (const index of movingItems(span)) {
    const line = lines[index];
    lines[index] = {
      ...line,
      item: line.item && move(line, line.item.depth, line.item.kind),
    };
  }
  return {lines};
};

/** Nests the selected items, with their sub-lists, under the item above. */
export const indent = lineCommand(
  span => mapMovingItems(span, (_, depth, kind) => ({kind, depth: depth + 1})),
  span => {
    const {lines} = span;
    const moving = movingItems(span);
    const first = lines[moving[0]];
    return (
      moving.length > 0 &&
      depthBeside(first, lines[moving[0] - 1]) >= depthBeside(first, first) &&
      moving.every(index => lines[index].item?.depth !== MAX_LIST_DEPTH)
    );
  },
);

/** Lifts the selected items a level; from the top level, out of their list. */
export const outdentLines = (span: LineSpan): LineEdit => {
  const first = span.lines[movingItems(span)[0]];
  const firstDepth = depthBeside(first, first);
  const parent = span.lines
    .slice(0, span.from.line)
    .reverse()
    .find(line => depthBeside(first, line) < firstDepth)?.item;

  return mapMovingItems(span, (line, depth, kind) => {
    if (depth === 1) {
      return undefined;
    }
    // An item joins the list that it is lifted into, but a task keeps its box.
    const isTask = isBox(kind) && line.node.content.size > 0;
    if (!parent || depth !== firstDepth || isTask) {
      return {kind, depth: depth - 1};
    }
    return {
      kind: isBox(parent.kind) ? 'unchecked' : parent.kind,
      depth: depth - 1,
    };
  });
};

export const outdent = lineCommand(outdentLines, span =>
  selectedLines(span).some(line => line.item),
);
