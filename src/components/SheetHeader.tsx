import type {ReactNode} from 'react';
import {View} from 'react-native';
import IconButton from './IconButton';
import OverlayTitle from './OverlayTitle';

interface SheetHeaderProps {
  title: string;
  /** Controls before Close. */
  children?: ReactNode;
  onClose(): void;
}

const SheetHeader = ({title, children, onClose}: SheetHeaderProps) => (
  <View className="flex-row items-center border-b border-line py-2 pl-5 pr-2">
    <OverlayTitle variant="name" numberOfLines={1} className="flex-1">
      {title}
    </OverlayTitle>
    {children}
    <IconButton icon="close" label="Close" onPress={() => onClose()} />
  </View>
);

export default SheetHeader;
