import type {Ref} from 'react';
import {TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {LARGEST_SCALES} from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Drops the fill, padding and type, for `className` to set. */
  isBare?: boolean;
  ref?: Ref<TextInput>;
}

const FILLED = 'rounded-lg bg-ground px-3 py-2.5 font-regular text-[16px]';

const TextField = ({
  label,
  isBare,
  className = '',
  ...props
}: TextFieldProps) => {
  const {palette} = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.softInk}
      maxFontSizeMultiplier={LARGEST_SCALES.body}
      cursorColor={palette.accent}
      className={`min-h-11 text-ink ${isBare ? '' : FILLED} ${className}`}
      {...props}
    />
  );
};

export default TextField;
