import {Mark} from 'prosemirror-model';
import type {MarkType, Node} from 'prosemirror-model';
import type {Command, EditorState} from 'prosemirror-state';
import {changeSelectedMarks} from '../model/rewriteText';
import type {Coverage} from './lineCommand';

/** The marks that the next typed character would get. */
export const caretMarks = ({
  storedMarks,
  selection: {$from, $to, empty},
}: EditorState): readonly Mark[] =>
  storedMarks ?? (empty ? $from.marks() : ($from.marksAcross($to) ?? []));

/** The marks that all of some runs of text have, and those that any of them has. */
interface MarkSummary {
  all: readonly Mark[];
  some: readonly Mark[];
}

/** Null if there is no text between the positions. */
const summarise = (doc: Node, from: number, to: number): MarkSummary | null => {
  let all: readonly Mark[] | undefined;
  let some = Mark.none;
  doc.nodesBetween(from, to, ({isText, marks}) => {
    if (isText) {
      all = (all ?? marks).filter(mark => mark.isInSet(marks));
      some = marks.reduce((set, mark) => mark.addToSet(set), some);
    }
  });
  return all ? {all, some} : null;
};

const summaryOfState = new WeakMap<EditorState, MarkSummary>();

/** The marks of the selected text; at a caret, what would be typed. Worked out once for each state. */
export const selectedMarks = (state: EditorState): MarkSummary => {
  const {from, to, empty} = state.selection;
  const summary = summaryOfState.get(state) ??
    (empty ? null : summarise(state.doc, from, to)) ?? {
      all: caretMarks(state),
      some: caretMarks(state),
    };
  summaryOfState.set(state, summary);
  return summary;
};

export const markCoverage = (state: EditorState, type: MarkType): Coverage => {
  const {all, some} = selectedMarks(state);
  if (type.isInSet(all)) {
    return 'all';
  }
  return type.isInSet(some) ? 'some' : 'none';
};

/** Removes a mark that the whole selection has; otherwise adds it to all. */
export const toggleMark =
  (type: MarkType): Command =>
  (state, dispatch) => {
    if (dispatch) {
      const mark = type.create();
      const isOn = markCoverage(state, type) === 'all';
      const toggle = (marks: readonly Mark[]) =>
        isOn ? mark.removeFromSet(marks) : mark.addToSet(marks);
      dispatch(
        changeSelectedMarks(state.tr, toggle).setStoredMarks(
          toggle(caretMarks(state)),
        ),
      );
    }
    return true;
  };
