import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import Typography from './Typography';

interface BackHeaderProps {
  title?: string;
  /** Drawn between Back and the title. */
  leading?: ReactNode;
  /** Controls at the right. */
  children?: ReactNode;
}

const BackHeader = ({title, leading, children}: BackHeaderProps) => {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
        tone="accent"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      {leading}
      <View className="flex-1 px-1">
        {!!title && (
          <Typography role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Typography>
        )}
      </View>
      {children}
    </HeaderBar>
  );
};

export default BackHeader;
