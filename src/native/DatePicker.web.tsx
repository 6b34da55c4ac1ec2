import type {DatePickerProps} from './DatePicker';

export const IS_DATE_DIALOG = false;

const DatePicker = ({value, isDark, onChange}: DatePickerProps) => {
  const style = {colorScheme: isDark ? 'dark' : 'light'};
  return (
    <input
      type="date"
      aria-label="Due date"
      className="min-h-11 rounded-lg bg-ground px-3 font-regular text-[16px] text-ink"
      style={style}
      max="9999-12-31"
      defaultValue={value ?? ''}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
};

export default DatePicker;
