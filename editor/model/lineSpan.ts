import {Fragment} from 'prosemirror-model';
import type {Node} from 'prosemirror-model';
import {TextSelection} from 'prosemirror-state';
import type {EditorState, Transaction} from 'prosemirror-state';
import {ReplaceStep} from 'prosemirror-transform';
import type {Place} from '../../common/syncMessages';
import {buildSections} from './buildSections';
import {linesBefore, linesOfSections} from './docLines';
import type {DocLine} from './docLines';
import {placeAt, positionOf, sectionIndexAt} from './places';
import {renumber} from './renumber';

/**
 * The lines around a range, and the range as places among them. Every change of
 * structure is an edit to this flat list, so no command has to reason about
 * nesting or sections.
 */
export interface LineSpan {
  lines: readonly DocLine[];
  from: Place;
  to: Place;
  isWholePage: boolean;
  firstLine: number;
  firstSection: number;
  lastSection: number;
}

export interface LineEdit {
  lines: readonly DocLine[];
  /** Left out when the edit changes no text, so the selection stays. */
  caret?: Place;
  /** The selection's other end, if it is not at the caret. */
  anchor?: Place;
  /** Set when whole lists only change places, and keep the numbers that they show. */
  keepsNumbers?: boolean;
}

export const spanBetween = (doc: Node, from: number, to: number): LineSpan => {
  // The neighbours come too: an edit may join a list or quote to theirs.
  const firstSection = Math.max(sectionIndexAt(doc, from) - 1, 0);
  const lastSection = Math.min(sectionIndexAt(doc, to) + 1, doc.childCount - 1);
  const firstLine = linesBefore(doc, firstSection);
  const inSpan = (position: number) => {
    const {line, offset} = placeAt(doc, position);
    return {line: line - firstLine, offset};
  };
  const lines = linesOfSections(
    doc.children.slice(firstSection, lastSection + 1),
  );
  // Whichever line an edit puts first opens the first section.
  lines[0] = {...lines[0], opensSection: false};
  return {
    lines,
    from: inSpan(from),
    to: inSpan(to),
    isWholePage:
      from <= TextSelection.atStart(doc).from &&
      to >= TextSelection.atEnd(doc).to,
    firstLine,
    firstSection,
    lastSection,
  };
};

const spanOfState = new WeakMap<EditorState, LineSpan>();

/** The span around the selection, worked out once for each state. */
export const selectedSpan = (state: EditorState): LineSpan => {
  const {doc, selection} = state;
  const span =
    spanOfState.get(state) ?? spanBetween(doc, selection.from, selection.to);
  spanOfState.set(state, span);
  return span;
};

/** Adds the one step that turns the transaction's document into `target`. */
export const stepTo = (tr: Transaction, target: Node) => {
  const start = tr.doc.content.findDiffStart(target.content);
  const end = tr.doc.content.findDiffEnd(target.content);
  if (start !== null && end !== null) {
    const overlap = Math.max(0, start - Math.min(end.a, end.b));
    const slice = target.slice(start, end.b + overlap);
    tr.step(new ReplaceStep(start, end.a + overlap, slice));
  }
};

/** Puts the edited lines in place of the span's, and sets the selection. */
export const applyLineEdit = (
  tr: Transaction,
  span: LineSpan,
  {lines, caret, anchor = caret, keepsNumbers}: LineEdit,
): Transaction => {
  const {doc, selection, storedMarks} = tr;
  const above = doc.children.slice(0, span.firstSection);
  const below = doc.children.slice(span.lastSection + 1);
  const edited = keepsNumbers
    ? {lines, below}
    : renumber(span.lines, lines, {above, below});
  const sections = above.concat(buildSections(edited.lines), edited.below);
  stepTo(tr, doc.copy(Fragment.fromArray(sections)));

  const positionAfter = (before: number, place?: Place) =>
    positionOf(
      tr.doc,
      place
        ? {...place, line: span.firstLine + place.line}
        : placeAt(doc, before),
    );
  tr.setSelection(
    TextSelection.create(
      tr.doc,
      positionAfter(selection.anchor, anchor),
      positionAfter(selection.head, caret),
    ),
  );
  return caret ? tr : tr.setStoredMarks(storedMarks);
};
