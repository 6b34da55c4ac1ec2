import type {ReactNode} from 'react';
import {View} from 'react-native';
import Typography from '../Typography';

interface RowGroupProps {
  title: string;
  /** Each draws the hairline below itself. */
  children: ReactNode;
}

const RowGroup = ({title, children}: RowGroupProps) => (
  <View className="pt-5">
    <Typography
      role="heading"
      aria-level={2}
      variant="caption"
      tone="softInk"
      className="px-4 pb-1.5 uppercase tracking-wide">
      {title}
    </Typography>
    <View className="border-t border-line bg-surface">{children}</View>
  </View>
);

export default RowGroup;
