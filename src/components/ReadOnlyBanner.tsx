import {useNavigation} from '@react-navigation/native';
import {READ_ONLY_MESSAGE} from '../services/write';
import Icon from './Icon';
import Tappable from './Tappable';
import Typography from './Typography';

const ReadOnlyBanner = () => {
  const navigation = useNavigation();
  return (
    <Tappable
      accessibilityHint="Opens Subscription"
      className="flex-row items-center gap-2 bg-highlight py-2 pl-4 pr-3"
      onPress={() => navigation.navigate('Subscription')}>
      <Icon name="lock-outline" size={18} tone="ink" />
      {/* It never scrolls away, so it must leave room for the screen. */}
      <Typography
        variant="caption"
        maxFontSizeMultiplier={1.4}
        className="flex-1">
        {READ_ONLY_MESSAGE}
      </Typography>
      <Icon name="chevron-right" tone="ink" />
    </Tappable>
  );
};

export default ReadOnlyBanner;
