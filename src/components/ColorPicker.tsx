import {View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {COLOR_NAMES} from '../types/colors';
import type {ColorName} from '../types/colors';
import Icon from './Icon';
import Tappable from './Tappable';

interface ColorPickerProps {
  value: ColorName;
  onChange(color: ColorName): void;
}

const ColorPicker = ({value, onChange}: ColorPickerProps) => {
  const {swatches} = usePalette().palette;
  return (
    <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap">
      {COLOR_NAMES.map(name => (
        <Tappable
          key={name}
          role="radio"
          aria-label={name[0].toUpperCase() + name.slice(1)}
          aria-checked={name === value}
          className="w-1/4 items-center py-1.5"
          onPress={() => onChange(name)}>
          <View
            className="h-10 w-10 items-center justify-center rounded-full"
            style={{
              backgroundColor: swatches[name][name === value ? 'ink' : 'tint'],
            }}>
            {name === value ? (
              <Icon name="check" size={22} tone="surface" />
            ) : (
              <Icon name="circle" size={20} color={swatches[name].ink} />
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );
};

export default ColorPicker;
