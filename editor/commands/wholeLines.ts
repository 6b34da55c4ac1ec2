// Whole lines travel whole: a cut takes them and leaves no empty line, and a
// paste stands them between the lines that are there, each with its own format.
// Any other selection is text, which runs on from the text around it.
import type {Command, EditorState} from 'prosemirror-state';
import {EMPTY_LINE} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import {selectedSpan} from '../model/lineSpan';
import type {LineEdit, LineSpan} from '../model/lineSpan';
import {copiedLines} from './copy';
import {cutSelection, withContent} from './cutLines';
import {depthBeside} from './indent';
import {replaceSelected, toDocLine} from './insert';
import {
  coversWholeLines,
  isCaret,
  lastSelectedLine,
  lineCommand,
} from './lineCommand';

/** What a copy holds. */
export interface Clip {
  lines: readonly Line[];
  areWhole: boolean;
}

export const selectedClip = (state: EditorState): Clip => ({
  lines: copiedLines(state),
  areWhole: coversWholeLines(selectedSpan(state)),
});

const removeSelected = (span: LineSpan): LineEdit => {
  if (!coversWholeLines(span) || span.isWholePage) {
    return replaceSelected(span, [EMPTY_LINE]);
  }
  const before = span.lines.slice(0, span.from.line);
  const after = span.lines.slice(lastSelectedLine(span) + 1);
  const isEndOfLineAbove = after.length === 0;
  return {
    lines: before.concat(after),
    caret: isEndOfLineAbove
      ? {line: before.length - 1, offset: Infinity}
      : {line: before.length, offset: 0},
  };
};

/** The lines that would stand above and below a paste; none if it is inside a line's text. */
const gapAt = (span: LineSpan) => {
  const {lines, from} = span;
  if (coversWholeLines(span)) {
    return {
      target: lines[from.line],
      before: lines.slice(0, from.line),
      after: lines.slice(lastSelectedLine(span) + 1),
    };
  }
  const {before, line, head, tail, after} = cutSelection(span);
  if (head.size > 0 && tail.size > 0) {
    return undefined;
  }
  if (tail.size > 0) {
    after.unshift(withContent(line, tail));
  } else if (head.size > 0) {
    // The line's sub-items stay its own.
    const next = after.findIndex(
      each => depthBeside(line, each) <= (line.item?.depth ?? Infinity),
    );
    const subItems = after.splice(0, next < 0 ? after.length : next);
    return {
      target: line,
      before: before.concat(withContent(line, head), subItems),
      after,
    };
  }
  return {target: line, before, after};
};

const insertClip = (span: LineSpan, {lines, areWhole}: Clip): LineEdit => {
  const gap = areWhole && gapAt(span);
  if (!gap) {
    return replaceSelected(span, lines);
  }
  const {target, before, after} = gap;
  return {
    lines: before.concat(
      lines.map(line => toDocLine(line, target)),
      after,
    ),
    caret: {line: before.length + lines.length - 1, offset: Infinity},
  };
};

/** Removes the selection, as Cut does. */
export const cutClip = lineCommand(removeSelected, span => !isCaret(span));

/** Puts a clip in place of the selection. */
export const pasteClip = (clip: Clip): Command =>
  lineCommand(span => insertClip(span, clip));
