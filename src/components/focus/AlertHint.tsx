import {useEffect} from 'react';
import {View} from 'react-native';
import {openAlertSettings} from '../../native/alerts';
import {announce} from '../../native/announce';
import Button from '../Button';
import Typography from '../Typography';

const MESSAGE =
  'Background alerts are off. The timer still works, and chimes while the app is open.';

interface AlertHintProps {
  onClose(): void;
}

/** Shown once, when notifications are denied. */
const AlertHint = ({onClose}: AlertHintProps) => {
  useEffect(() => announce(MESSAGE), []);

  const handleOpen = () => {
    openAlertSettings?.('denied');
    onClose();
  };

  return (
    <View className="rounded-xl border border-line px-1 pb-1 pt-3">
      <Typography role="status" variant="caption" className="px-3">
        {MESSAGE}
      </Typography>
      <View className="flex-row flex-wrap justify-end">
        {openAlertSettings && (
          <Button label="Open settings" kind="plain" onPress={handleOpen} />
        )}
        <Button label="Got it" kind="plain" onPress={() => onClose()} />
      </View>
    </View>
  );
};

export default AlertHint;
