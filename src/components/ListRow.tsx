import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {PressableProps} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {SHADOWS} from '../theme/shadows';
import type {ColorName} from '../types/colors';
import Icon from './Icon';
import type {IconName} from './Icon';
import Tappable from './Tappable';
import Typography from './Typography';

interface ListRowProps extends PressableProps {
  title: ReactNode;
  facts?: readonly string[];
  icon?: IconName;
  color?: ColorName;
  /** Shown between the title and the facts. */
  children?: ReactNode;
  /** Takes the chevron's place, outside the row's own button. */
  trailing?: ReactNode;
  /** While it is being dragged. */
  isLifted?: boolean;
  /** Closer rows with a title of one line, for a list that grows long. */
  isCompact?: boolean;
}

const ListRow = ({
  title,
  facts = [],
  icon,
  color = 'slate',
  children,
  trailing,
  isLifted,
  isCompact,
  ...props
}: ListRowProps) => {
  const swatch = usePalette().palette.swatches[color];
  return (
    <View
      className={`flex-row items-center rounded-xl bg-surface ${isCompact ? 'mb-2' : 'mb-3'}`}
      style={isLifted ? SHADOWS.raised : SHADOWS.resting}>
      <Tappable
        className={`flex-1 flex-row items-center gap-4 rounded-xl pl-4 ${isCompact ? 'py-2.5' : 'py-4'} ${trailing ? '' : 'pr-3'}`}
        {...props}>
        {icon && (
          <View
            className="h-12 w-12 items-center justify-center rounded-full"
            style={{backgroundColor: swatch.tint}}>
            <Icon name={icon} color={swatch.ink} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Typography variant="name" numberOfLines={isCompact ? 1 : 2}>
            {title}
          </Typography>
          {children}
          {facts.length > 0 && (
            <Typography variant="caption" tone="softInk">
              {facts.join(' · ')}
            </Typography>
          )}
        </View>
        {!trailing && <Icon name="chevron-right" />}
      </Tappable>
      {!!trailing && <View className="flex-row px-1">{trailing}</View>}
    </View>
  );
};

export default ListRow;
