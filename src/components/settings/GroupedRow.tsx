import {View} from 'react-native';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import Tappable from '../Tappable';
import Typography from '../Typography';

const LAYOUT = 'min-h-14 flex-row items-center gap-4 py-3 pl-4 pr-3';

interface GroupedRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Taps are ignored until it resolves. Without it the row only informs. */
  onPress?(): unknown;
}

const GroupedRow = ({icon, title, detail, onPress}: GroupedRowProps) => {
  const handlePress = useSingleFlight(() => onPress?.());
  const content = (
    <>
      <Icon name={icon} />
      <View className="flex-1">
        <Typography>{title}</Typography>
        {!!detail && (
          <Typography variant="caption" tone="softInk">
            {detail}
          </Typography>
        )}
      </View>
    </>
  );
  return (
    <View className="border-b border-line">
      {onPress ? (
        <Tappable
          aria-label={title}
          accessibilityHint={detail}
          className={LAYOUT}
          onPress={handlePress}>
          {content}
          <Icon name="chevron-right" />
        </Tappable>
      ) : (
        <View accessible className={LAYOUT}>
          {content}
        </View>
      )}
    </View>
  );
};

export default GroupedRow;
