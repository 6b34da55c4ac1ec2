import type {Mark, MarkType, Node} from 'prosemirror-model';
import type {Command, EditorState} from 'prosemirror-state';
import {coverageOf} from './lineCommand';
import type {Coverage} from './lineCommand';

/** The marks that the next typed character would get. */
export const caretMarks = ({
  storedMarks,
  selection: {$from, $to, empty},
}: EditorState): readonly Mark[] =>
  storedMarks ?? (empty ? $from.marks() : ($from.marksAcross($to) ?? []));

/** The marks of each selected run of text; at a caret, what would be typed. */
export const selectedMarks = (state: EditorState): (readonly Mark[])[] => {
  const {from, to, empty} = state.selection;
  const texts: Node[] = [];
  if (!empty) {
    state.doc.nodesBetween(from, to, node => {
      if (node.isText) {
        texts.push(node);
      }
    });
  }
  return texts.length > 0 ? texts.map(node => node.marks) : [caretMarks(state)];
};

export const markCoverage = (state: EditorState, type: MarkType): Coverage =>
  coverageOf(selectedMarks(state), marks => !!type.isInSet(marks));

/** Removes a mark that the whole selection has; otherwise adds it to all. */
export const toggleMark =
  (type: MarkType): Command =>
  (state, dispatch) => {
    if (dispatch) {
      const {tr} = state;
      const {from, to} = state.selection;
      const mark = type.create();
      if (markCoverage(state, type) === 'all') {
        tr.removeMark(from, to, type);
        tr.setStoredMarks(type.removeFromSet(caretMarks(state)));
      } else {
        tr.addMark(from, to, mark);
        tr.setStoredMarks(mark.addToSet(caretMarks(state)));
      }
      dispatch(tr);
    }
    return true;
  };
