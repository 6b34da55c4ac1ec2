import {fieldFocusChanged} from '../../store/editorSlice';
import {useStoreDispatch} from '../useStore';

/** Props for a text field of the editor screen, so the toolbar knows who has the keyboard. */
export const useFieldFocus = () => {
  const dispatch = useStoreDispatch();
  return {
    onFocus: () => dispatch(fieldFocusChanged(true)),
    onBlur: () => dispatch(fieldFocusChanged(false)),
  };
};
