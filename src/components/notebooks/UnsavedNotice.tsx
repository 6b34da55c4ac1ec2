import {View} from 'react-native';
import {useUnsavedPageIds} from '../../hooks/editor/useDrafts';
import {countOf} from '../../utils/countOf';
import Icon from '../Icon';
import Typography from '../Typography';

/** Shows while some text, or an earlier version, exists only in memory. */
const UnsavedNotice = () => {
  const {length} = useUnsavedPageIds();
  return (
    length > 0 && (
      <View className="flex-row items-center gap-2 border-b border-line bg-surface px-4 py-2">
        <Icon name="alert-circle-outline" size={18} tone="danger" />
        <Typography
          role="status"
          variant="caption"
          tone="danger"
          maxFontSizeMultiplier={1.4}
          className="flex-1">
          {`Not saved: changes to ${countOf(length, 'page')}. Keep the app open and free some space.`}
        </Typography>
      </View>
    )
  );
};

export default UnsavedNotice;
