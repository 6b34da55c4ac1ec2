import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {toPickerProps} from '../utils/dueDates';
import {dayOf} from '../utils/localDays';

export interface DatePickerProps {
  /** A local YYYY-MM-DD. */
  value: string;
  isDark: boolean;
  onChange(day: string): void;
  /** Only a dialog closes by itself. */
  onClose(): void;
}

/** Android shows a dialog. Elsewhere the picker stands in the form. */
export const IS_DATE_DIALOG = Platform.OS === 'android';

const DateDialog = ({value, onChange, onClose}: DatePickerProps) => {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...toPickerProps(value),
      onValueChange: (_event, date) => {
        onClose();
        onChange(dayOf(date));
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => open(), []);
  return null;
};

const Calendar = ({value, isDark, onChange}: DatePickerProps) => (
  <DateTimePicker
    mode="date"
    display="inline"
    themeVariant={isDark ? 'dark' : 'light'}
    {...toPickerProps(value)}
    onValueChange={(_event, date) => onChange(dayOf(date))}
  />
);

export default IS_DATE_DIALOG ? DateDialog : Calendar;
