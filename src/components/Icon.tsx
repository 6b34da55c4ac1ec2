import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from '../hooks/usePalette';
import type {Role} from '../theme/palettes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Role;
  /** For a colour that is no role, such as a swatch's. */
  color?: string;
}

const Icon = ({name, size = 24, tone = 'softInk', color}: IconProps) => {
  const {palette} = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
    />
  );
};

export default Icon;
