import {useEditorState} from '../../hooks/editor/useEditor';
import {useStoreDispatch} from '../../hooks/useStore';
import {KEEPS_FOCUS} from '../../native/browserProps';
import {openAddress} from '../../native/openAddress';
import {showToast} from '../../store/toastsSlice';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';

/** Offers to open the address that holds the caret or was tapped. */
const LinkBar = () => {
  const dispatch = useStoreDispatch();
  const address = useEditorState(({link}) => link?.address);
  if (!address) {
    return null;
  }

  const handleOpen = async () => {
    if (!(await openAddress(address))) {
      dispatch(showToast({message: 'No app could open this address.'}));
    }
  };

  return (
    <Tappable
      aria-label="Open link"
      accessibilityHint={address}
      className="flex-row items-center gap-2 border-t border-line bg-ground px-5"
      onPress={handleOpen}
      {...KEEPS_FOCUS}>
      <Typography
        variant="caption"
        tone="softInk"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1">
        {address}
      </Typography>
      <Typography variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
        Open link
      </Typography>
      <Icon name="open-in-new" size={18} tone="accent" />
    </Tappable>
  );
};

export default LinkBar;
