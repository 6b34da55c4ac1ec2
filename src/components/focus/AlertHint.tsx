import {useEffect} from 'react';
import {View} from 'react-native';
import {openAlertSettings} from '../../native/alerts';
import {announce} from '../../native/announce';
import type {AlertLimit} from '../../types/focus';
import Button from '../Button';
import Typography from '../Typography';

const MESSAGES: Record<AlertLimit, string> = {
  denied:
    'Background alerts are off. The timer still works, and chimes while the app is open.',
  inexact:
    'Background alerts may come late. Allow “Alarms & reminders” to get them on time.',
};

interface AlertHintProps {
  limit: AlertLimit;
  onClose(): void;
}

const AlertHint = ({limit, onClose}: AlertHintProps) => {
  useEffect(() => announce(MESSAGES[limit]), [limit]);

  const handleOpen = () => {
    openAlertSettings?.(limit);
    onClose();
  };

  return (
    <View className="rounded-xl border border-line px-1 pb-1 pt-3">
      <Typography role="status" variant="caption" className="px-3">
        {MESSAGES[limit]}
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
