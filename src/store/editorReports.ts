import {PAGE_TOO_LARGE_MESSAGE} from '../../common/pageLines';
import type {ToApp} from '../../common/protocol';
import type {Thunk} from './createStore';
import {editorSlice, textFocusChanged} from './editorSlice';
import {showToast} from './toastsSlice';

const SIMPLIFIED = {
  links: 'Links became plain text.',
  images: 'Images were left out.',
  tables: 'Tables became lines.',
};

/** Shows what the editor reports about its controls. */
export const showEditorReport =
  (message: ToApp): Thunk =>
  dispatch => {
    switch (message.type) {
      case 'toolbar':
        dispatch(editorSlice.actions.toolbarReported(message));
        break;
      case 'found':
        dispatch(editorSlice.actions.matchesReported(message));
        break;
      case 'focusChanged':
        dispatch(textFocusChanged(message.isFocused));
        break;
      case 'simplified': {
        const details = message.parts.map(part => SIMPLIFIED[part]);
        dispatch(
          showToast({message: ['Paste simplified.', ...details].join(' ')}),
        );
        break;
      }
      case 'tooLarge':
        dispatch(showToast({message: PAGE_TOO_LARGE_MESSAGE}));
        break;
    }
  };
