import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface HeaderBarProps {
  children: ReactNode;
}

const HeaderBar = ({children}: HeaderBarProps) => {
  const {top} = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-surface" style={{paddingTop: top}}>
      <View className="min-h-14 flex-row items-center px-1.5">{children}</View>
    </View>
  );
};

export default HeaderBar;
