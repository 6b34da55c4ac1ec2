import type {Command} from 'prosemirror-state';
import {EMPTY_LINE} from '../../common/pageLines';
import type {LineEdit, LineSpan} from '../model/lineSpan';
import {cutSelection, partLine, withContent} from './cutLines';
import {outdentLines} from './indent';
import {deleteSelection, replaceSelected} from './insert';
import {isCaret, lineCommand, mapSelectedLines} from './lineCommand';
import {isPlain, quoteFormat} from './lineFormats';
import {caretMarks} from './marks';
import {undoShortcut} from './shortcuts';

/** Takes one format off the caret's line, innermost first. */
const peelFormat = (span: LineSpan): LineEdit =>
  span.lines[span.from.line].item
    ? outdentLines(span)
    : mapSelectedLines(span, line =>
        line.kind === 'p' ? quoteFormat.remove(line) : {...line, kind: 'p'},
      );

const splitLine = (span: LineSpan): LineEdit => {
  const cut = cutSelection(span);
  const {before, line, head, tail, after} = cut;
  if (isCaret(span) && head.size + tail.size === 0 && !isPlain(line)) {
    return peelFormat(span);
  }
  const [upper, lower] = partLine(cut);
  return {
    lines: before.concat(
      withContent(upper, head),
      withContent(lower, tail),
      after,
    ),
    caret: {line: before.length + 1, offset: 0},
  };
};

/** Starts a new line, or takes an empty one out of its list or quote. */
export const pressEnter: Command = (state, dispatch) =>
  lineCommand(splitLine)(
    state,
    dispatch && (tr => dispatch(tr.ensureMarks(caretMarks(state)))),
  );

/** Joins the line at `index` to the one after it, if there are both. */
const joinAt = (span: LineSpan, index: number): LineEdit =>
  index < 0 || index >= span.lines.length - 1
    ? span
    : replaceSelected(
        {
          ...span,
          from: {line: index, offset: span.lines[index].node.content.size},
          to: {line: index + 1, offset: 0},
          isWholePage: false,
        },
        [EMPTY_LINE],
      );

const backspaceAtStart = lineCommand(
  span =>
    isPlain(span.lines[span.from.line])
      ? joinAt(span, span.from.line - 1)
      : peelFormat(span),
  ({from}) => from.offset === 0,
);

const deleteAtEnd = lineCommand(
  span => joinAt(span, span.from.line),
  ({lines, from}) => from.offset === lines[from.line].node.content.size,
);

/**
 * Inside one line the browser deletes, as only it knows where a character or a
 * word ends; these two commands take the rest.
 */
const deleteKey =
  (atEdge: Command): Command =>
  (state, dispatch) => {
    const {empty, $from, $to} = state.selection;
    if (empty) {
      return atEdge(state, dispatch);
    }
    const isInOneLine = $from.sameParent($to) && $from.parent.isTextblock;
    return !isInOneLine && deleteSelection(state, dispatch);
  };

export const pressBackspace: Command = (state, dispatch) =>
  undoShortcut(state, dispatch) || deleteKey(backspaceAtStart)(state, dispatch);

export const pressDelete = deleteKey(deleteAtEnd);
