import type {ReactNode} from 'react';
import {View} from 'react-native';

interface CoverableProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Keeps focus and screen readers out of what an overlay covers. */
const Coverable = ({isCovered, children}: CoverableProps) => (
  // Flattening this view would move its children each time that it is covered.
  <View className="flex-1" aria-hidden={isCovered} collapsable={false}>
    {children}
  </View>
);

export default Coverable;
