import {View} from 'react-native';
import TextField from '../TextField';
import Typography from '../Typography';

interface NumberFieldProps {
  label: string;
  unit: string;
  value: string;
  problem?: string;
  isDisabled: boolean;
  onChange(text: string): void;
}

const NumberField = ({
  label,
  unit,
  value,
  problem,
  isDisabled,
  onChange,
}: NumberFieldProps) => (
  <View className="gap-1">
    <View className="flex-row items-center gap-3">
      <Typography aria-hidden className="flex-1">
        {label}
      </Typography>
      <TextField
        label={`${label}, ${unit}`}
        value={value}
        readOnly={isDisabled}
        inputMode="numeric"
        selectTextOnFocus
        className="w-16 text-center"
        onChangeText={onChange}
      />
      <Typography
        aria-hidden
        variant="caption"
        tone="softInk"
        className="min-w-14">
        {unit}
      </Typography>
    </View>
    {!!problem && (
      <Typography role="alert" variant="caption" tone="danger">
        {problem}
      </Typography>
    )}
  </View>
);

export default NumberField;
