// A move swaps two runs of lines that touch: the selected lines with all that
// belongs to them, and their neighbour with all that belongs to it. No line is
// added, lost or reformatted, so a move that would leave a sub-item with no
// item to hang from is not offered.
import type {Command, EditorState} from 'prosemirror-state';
import type {Place} from '../../common/syncMessages';
import {linesOfSections} from '../model/docLines';
import type {DocLine} from '../model/docLines';
import {applyLineEdit, selectedSpan, spanBetween} from '../model/lineSpan';
import {placeAt, positionOf} from '../model/places';
import {depthBeside} from './indent';
import {lastSelectedLine} from './lineCommand';

type Direction = 'up' | 'down';

/** The lines from `start` to before `middle` change places with those from there to before `end`. */
interface Swap {
  start: number;
  middle: number;
  end: number;
}

/** A line owns the lines after it for as long as their level is greater than its own. */
type LevelOf = (line: DocLine) => number;

const listLevel: LevelOf = ({item}) => item?.depth ?? 1;

const HEADING_LEVELS = {h1: 1, h2: 2, h3: 3, p: Infinity};

/** A heading inside a quote heads no part of the page. */
const headingLevel: LevelOf = ({kind, isQuoted}) =>
  isQuoted ? Infinity : HEADING_LEVELS[kind];

const findSwap = (
  lines: readonly DocLine[],
  [first, last]: [number, number],
  levelOf: LevelOf,
  direction: Direction,
): Swap | undefined => {
  let level = Infinity;
  for (let index = first; index <= last; index += 1) {
    level = Math.min(level, levelOf(lines[index]));
  }
  const nextPeer = (from: number, step: 1 | -1) => {
    let index = from + step;
    while (lines[index] && levelOf(lines[index]) > level) {
      index += step;
    }
    return index;
  };
  const after = nextPeer(last, 1);
  if (direction === 'up') {
    const start = nextPeer(first, -1);
    return start < 0 ? undefined : {start, middle: first, end: after};
  }
  return after === lines.length
    ? undefined
    : {start: first, middle: after, end: nextPeer(after, 1)};
};

const canFollow = (above?: DocLine, line?: DocLine) =>
  !line?.item || line.item.depth <= depthBeside(line, above) + 1;

const keepsDepths = (lines: readonly DocLine[], {start, middle, end}: Swap) =>
  canFollow(lines[start - 1], lines[middle]) &&
  canFollow(lines[end - 1], lines[start]) &&
  canFollow(lines[middle - 1], lines[end]);

/** The swap that a move would make, in lines counted from the top of the page. */
const planMove = (state: EditorState, direction: Direction) => {
  const span = selectedSpan(state);
  const isSection = headingLevel(span.lines[span.from.line]) < Infinity;
  // An item and its neighbour are always in the span; a heading's text may not be.
  const lines = isSection ? linesOfSections(state.doc.children) : span.lines;
  const linesAbove = isSection ? 0 : span.firstLine;
  const shift = span.firstLine - linesAbove;
  const swap = findSwap(
    lines,
    [span.from.line + shift, lastSelectedLine(span) + shift],
    isSection ? headingLevel : listLevel,
    direction,
  );
  return swap && keepsDepths(lines, swap)
    ? {
        start: swap.start + linesAbove,
        middle: swap.middle + linesAbove,
        end: swap.end + linesAbove,
        isSection,
      }
    : undefined;
};

const moveLines =
  (direction: Direction): Command =>
  (state, dispatch) => {
    const plan = planMove(state, direction);
    if (!plan || !dispatch) {
      return !!plan;
    }
    const {doc, selection, storedMarks} = state;
    const span = spanBetween(
      doc,
      positionOf(doc, {line: plan.start, offset: 0}),
      positionOf(doc, {line: plan.end - 1, offset: 0}),
    );
    const [start, middle, end] = [plan.start, plan.middle, plan.end].map(
      line => line - span.firstLine,
    );
    const take = (from: number, to: number, hasMoved: boolean): DocLine[] =>
      span.lines.slice(from, to).map(line => ({...line, hasMoved}));
    const upper = take(start, middle, direction === 'down');
    const lower = take(middle, end, direction === 'up');
    // The edges of sections stay put, so that little is redrawn.
    [upper[0], lower[0]] = [
      {...upper[0], opensSection: lower[0].opensSection},
      {...lower[0], opensSection: upper[0].opensSection},
    ];
    const lines = span.lines
      .slice(0, start)
      .concat(lower, upper, span.lines.slice(end));

    const distance = direction === 'up' ? -upper.length : lower.length;
    const lastMoved = (direction === 'up' ? end : middle) - 1;
    const follow = (position: number): Place => {
      const place = placeAt(doc, position);
      const line = place.line - span.firstLine;
      // A selection that ended at the start of the next line may have no next line now.
      return line > lastMoved && line + distance === lines.length
        ? {line: lastMoved + distance, offset: Infinity}
        : {line: line + distance, offset: place.offset};
    };
    const tr = applyLineEdit(state.tr, span, {
      lines,
      caret: follow(selection.head),
      anchor: follow(selection.anchor),
      keepsNumbers: plan.isSection,
    });
    dispatch(tr.setStoredMarks(storedMarks).scrollIntoView());
    return true;
  };

export const moveUp = moveLines('up');
export const moveDown = moveLines('down');
