import type {EditorProps} from 'prosemirror-view';
import {inOneUndoStep} from '../commands/commandTable';
import {dropSelection} from '../commands/wholeLines';

/** A drag within the page. It follows the rules of cut and paste, not ProseMirror's own. */
export const draggingProps: EditorProps = {
  handleDrop: (view, event, _slice, moved) => {
    const at = view.posAtCoords({left: event.clientX, top: event.clientY});
    if (at) {
      inOneUndoStep(dropSelection(at.pos, !!moved))(view.state, view.dispatch);
      view.focus();
    }
    return true;
  },
};
