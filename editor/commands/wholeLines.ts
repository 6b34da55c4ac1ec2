// Whole lines travel whole: a cut takes them and leaves no empty line, and a
// paste stands them between the lines that are there, each with its own format.
// Any other selection is text, which runs on from the text around it.
import type {Node} from 'prosemirror-model';
import {TextSelection} from 'prosemirror-state';
import type {Command, EditorState, Transaction} from 'prosemirror-state';
import {linesToHtml} from '../../common/pageHtml';
import {EMPTY_LINE, normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import type {Place} from '../../common/syncMessages';
import {
  applyLineEdit,
  selectedSpan,
  spanBetween,
  stepTo,
} from '../model/lineSpan';
import type {LineEdit, LineSpan} from '../model/lineSpan';
import {placeAt, positionOf} from '../model/places';
import {copiedLines} from './copy';
import {cutSelection, withContent} from './cutLines';
import {depthBeside} from './indent';
import {replaceSelected, toDocLines} from './insert';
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
  return {
    lines: before.concat(after),
    caret:
      after.length === 0
        ? {line: before.length - 1, offset: Infinity}
        : {line: before.length, offset: 0},
  };
};

/** The lines that would stand above and below a paste; none if it is inside a line's text. */
const gapAt = (span: LineSpan) => {
  const {lines, from} = span;
  if (coversWholeLines(span)) {
    return {
      target: span.isWholePage ? EMPTY_LINE : lines[from.line],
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
    lines: before.concat(toDocLines(lines, target), after),
    caret: {line: before.length + lines.length - 1, offset: Infinity},
  };
};

/** Maps the page after a cut to the state before it, so that pasting back restores that. */
const cuts = new WeakMap<Node, {before: EditorState; caret: Place}>();

/** Removes the selection, as Cut does. */
export const cutClip: Command = (state, dispatch) =>
  lineCommand(removeSelected, span => !isCaret(span))(
    state,
    dispatch &&
      (tr => {
        const caret = placeAt(tr.doc, tr.selection.head);
        cuts.set(tr.doc, {before: state, caret});
        dispatch(tr);
      }),
  );

/**
 * A cut can join two lists, or lift sub-items that lost their parent, and no
 * clipboard can say so. A paste straight back into its gap restores those too.
 */
const putBack = (state: EditorState, clip: Clip): Transaction | undefined => {
  const {doc, selection} = state;
  const cut = cuts.get(doc);
  if (!cut || !selection.empty) {
    return undefined;
  }
  const {before, caret} = cut;
  const gap = [caret];
  if (clip.areWhole && caret.offset === 0 && caret.line > 0) {
    gap.push({line: caret.line - 1, offset: Infinity});
  }
  if (
    !gap.some(place => positionOf(doc, place) === selection.head) ||
    linesToHtml(normaliseLines(clip.lines)) !== linesToHtml(copiedLines(before))
  ) {
    return undefined;
  }
  const {tr} = state;
  stepTo(tr, before.doc);
  return tr.setSelection(
    TextSelection.near(tr.doc.resolve(before.selection.to)),
  );
};

/** Puts a clip in place of the selection. */
export const pasteClip =
  (clip: Clip): Command =>
  (state, dispatch) => {
    const span = selectedSpan(state);
    const tr =
      putBack(state, clip) ??
      applyLineEdit(state.tr, span, insertClip(span, clip));
    dispatch?.(tr.scrollIntoView());
    return true;
  };

/** Moves or copies the selection to a position outside it, as a drag does. */
export const dropSelection =
  (position: number, isMove: boolean): Command =>
  (state, dispatch) => {
    const {doc, selection, tr} = state;
    if (
      selection.empty ||
      (position >= selection.from && position <= selection.to)
    ) {
      return false;
    }
    const place = placeAt(doc, position);
    if (isMove) {
      const span = selectedSpan(state);
      const edit = removeSelected(span);
      applyLineEdit(tr, span, edit);
      if (position > selection.to) {
        if (place.line === span.firstLine + span.to.line) {
          place.offset += span.from.offset - span.to.offset;
        }
        place.line -= span.lines.length - edit.lines.length;
      }
    }
    const target = positionOf(tr.doc, place);
    const span = spanBetween(tr.doc, target, target);
    applyLineEdit(tr, span, insertClip(span, selectedClip(state)));
    dispatch?.(tr.scrollIntoView());
    return true;
  };
