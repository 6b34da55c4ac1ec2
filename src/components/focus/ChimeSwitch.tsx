import {Switch, View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import {thumbColored} from '../../native/browserProps';
import Typography from '../Typography';

interface ChimeSwitchProps {
  isOn: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
}

const ChimeSwitch = ({isOn, isDisabled, onChange}: ChimeSwitchProps) => {
  const {palette, isDark} = usePalette();
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <Typography aria-hidden>Chime</Typography>
      <Switch
        // On a phone a Switch ignores aria-label, and iOS sets it at the top of its row.
        accessibilityLabel="Chime"
        className="self-center"
        value={isOn}
        disabled={isDisabled}
        hitSlop={12}
        trackColor={{false: palette.line, true: palette.accent}}
        {...thumbColored(isDark ? palette.ink : palette.ground)}
        onValueChange={onChange}
      />
    </View>
  );
};

export default ChimeSwitch;
