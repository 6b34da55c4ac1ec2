import {closeHistory} from 'prosemirror-history';
import type {Command, Transaction} from 'prosemirror-state';
import type {DocLine} from '../model/docLines';
import {applyLineEdit, selectedSpan} from '../model/lineSpan';
import type {LineEdit, LineSpan} from '../model/lineSpan';

/** How much of the selection has a format. */
export type Coverage = 'all' | 'some' | 'none';

export const coverageOf = <T>(
  parts: readonly T[],
  has: (part: T) => boolean,
): Coverage => {
  if (!parts.some(has)) {
    return 'none';
  }
  return parts.every(has) ? 'all' : 'some';
};

/** Keeps a change apart from the typing before and after it in the history. */
export const asOwnUndoStep = (tr: Transaction): Transaction =>
  // The history never groups a change with one whose time is 0.
  closeHistory(tr).setTime(0);

/** A selection that ends at the very start of a line has not taken that line. */
export const lastSelectedLine = ({from, to, isWholePage}: LineSpan): number =>
  to.line > from.line && to.offset === 0 && !isWholePage
    ? to.line - 1
    : to.line;

export const isCaret = ({from, to}: LineSpan): boolean =>
  from.line === to.line && from.offset === to.offset;

/** Whether the selection runs from the start of a line to an edge of a later one. */
export const coversWholeLines = ({lines, from, to}: LineSpan): boolean =>
  from.offset === 0 &&
  to.line > from.line &&
  (to.offset === 0 || to.offset === lines[to.line].node.content.size);

export const selectedLines = (span: LineSpan): DocLine[] =>
  span.lines.slice(span.from.line, lastSelectedLine(span) + 1);

export const mapSelectedLines = (
  span: LineSpan,
  change: (line: DocLine) => DocLine,
): LineEdit => {
  const last = lastSelectedLine(span);
  return {
    lines: span.lines.map((line, index) =>
      index >= span.from.line && index <= last ? change(line) : line,
    ),
  };
};

/** A command that edits the lines around the selection, where `canRun` allows. */
export const lineCommand =
  (
    edit: (span: LineSpan) => LineEdit,
    canRun: (span: LineSpan) => boolean = () => true,
  ): Command =>
  (state, dispatch) => {
    const span = selectedSpan(state);
    if (!canRun(span)) {
      return false;
    }
    dispatch?.(applyLineEdit(state.tr, span, edit(span)).scrollIntoView());
    return true;
  };
