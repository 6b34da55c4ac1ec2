import {TextSelection} from 'prosemirror-state';
import type {EditorProps} from 'prosemirror-view';
import {LINE_ENDING} from '../../common/pageText';
import {insertText} from '../commands/insert';

/**
 * A composition that ends in several lines can't be cancelled, and the browser
 * inserts it in steps that scramble once the view redraws between them. So its
 * steps are ignored, and the text is inserted whole afterwards.
 */
export const createComposedLines = () => {
  let insert: (() => void) | undefined;
  const release = () => {
    const pending = insert;
    insert = undefined;
    pending?.();
  };

  const props: EditorProps = {
    handleDOMEvents: {
      beforeinput: (view, event) => {
        const {inputType, data} = event;
        if (
          inputType !== 'insertCompositionText' ||
          !data ||
          !LINE_ENDING.test(data)
        ) {
          return;
        }
        const [range] = event.getTargetRanges();
        const {doc, selection} = view.state;
        const replaced = range
          ? TextSelection.between(
              doc.resolve(
                view.posAtDOM(range.startContainer, range.startOffset),
              ),
              doc.resolve(view.posAtDOM(range.endContainer, range.endOffset)),
            )
          : selection;
        insert = () => {
          view.dispatch(view.state.tr.setSelection(replaced));
          insertText(data)(view.state, view.dispatch);
        };
        window.addEventListener('compositionend', release, {once: true});
        setTimeout(release);
      },
    },
  };
  return {props, isWaiting: () => insert !== undefined};
};
