import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';

interface CannotOpenScreenProps {
  reason: string;
  onRetry(): void;
}

const CannotOpenScreen = ({reason, onRetry}: CannotOpenScreenProps) => {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{paddingTop: top, paddingBottom: bottom}}>
      <EmptyState
        icon="database-alert-outline"
        title="Couldn't open your data"
        message={`${reason}\n\nNothing has been deleted.`}
        action={{label: 'Retry', onPress: onRetry}}
      />
    </View>
  );
};

export default CannotOpenScreen;
