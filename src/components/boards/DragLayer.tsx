import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import type {HeldCard} from '../../hooks/boards/useCardDrag';
import type {Point} from '../../utils/cardDrop';
import CardFace from './CardFace';

const styles = StyleSheet.create({
  corner: {position: 'absolute', left: 0, top: 0},
});

interface DragLayerProps {
  held: HeldCard;
  today: string;
  finger: SharedValue<Point>;
  marker: SharedValue<Point | null>;
}

/** The card under the finger, and a line where it will land. */
const DragLayer = ({held, today, finger, marker}: DragLayerProps) => {
  const {card, column, width, grip} = held;
  const carried = useAnimatedStyle(() => ({
    transform: [
      {translateX: finger.value.x - grip.x},
      {translateY: finger.value.y - grip.y},
      {rotate: '2deg'},
    ],
  }));
  const landing = useAnimatedStyle(() => ({
    opacity: marker.value ? 1 : 0,
    transform: [
      {translateX: marker.value?.x ?? 0},
      {translateY: (marker.value?.y ?? 0) - 2},
    ],
  }));
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 overflow-hidden">
      <Animated.View style={[styles.corner, {width}, carried]}>
        <View className="px-2 py-1">
          <CardFace
            card={card}
            columnName={column.name}
            today={today}
            isLifted
          />
        </View>
      </Animated.View>
      <Animated.View style={[styles.corner, {width}, landing]}>
        <View className="mx-2 h-1 rounded-full bg-accent" />
      </Animated.View>
    </View>
  );
};

export default DragLayer;
