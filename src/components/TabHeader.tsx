import {View} from 'react-native';
import {useIsReadOnly} from '../hooks/useIsReadOnly';
import HeaderBar from './HeaderBar';
import Icon from './Icon';
import IconButton from './IconButton';
import Typography from './Typography';

interface TabHeaderProps {
  title: string;
  /** The plus button, which read-only mode hides. */
  add?: {label: string; onPress(): void};
}

const TabHeader = ({title, add}: TabHeaderProps) => {
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <HeaderBar>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          className="flex-1 px-2.5">
          {title}
        </Typography>
        {add && !isReadOnly && (
          <IconButton
            icon="plus"
            tone="accent"
            label={add.label}
            onPress={add.onPress}
          />
        )}
      </HeaderBar>
      {isReadOnly && (
        <View className="flex-row items-center gap-2 bg-highlight px-4 py-2">
          <Icon name="lock-outline" size={18} tone="ink" />
          <Typography variant="caption" className="flex-1">
            Read-only. Everything you made is still here.
          </Typography>
        </View>
      )}
    </>
  );
};

export default TabHeader;
