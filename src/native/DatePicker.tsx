import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {dayOf, startOfDay} from '../utils/localDays';

export interface DatePickerProps {
  /** A local YYYY-MM-DD. With none, the picker opens on today. */
  value: string | null;
  isDark: boolean;
  onChange(day: string): void;
  /** Only a dialog closes by itself. */
  onClose(): void;
}

/** Android shows a dialog. Elsewhere the picker stands in the form. */
export const IS_DATE_DIALOG = Platform.OS === 'android';

const dateOf = (day: string | null) =>
  new Date(day ? startOfDay(day) : Date.now());

const DateDialog = ({value, onChange, onClose}: DatePickerProps) => {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOf(value),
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
    value={dateOf(value)}
    onValueChange={(_event, date) => onChange(dayOf(date))}
  />
);

export default IS_DATE_DIALOG ? DateDialog : Calendar;
