import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Icon from '../Icon';

const SLOP = 12;
const DELETE_DISTANCE = 80;
// A flick counts for the way that it would coast in this long.
const COAST_SECONDS = 0.05;
const SLIDE = {duration: 150};

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** False as each touch begins, then true if it turns into a swipe. */
  onSwiping(isSwiping: boolean): void;
  /** Resolves with false if nothing was deleted, and the row slides back. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

const SwipeToDelete = ({
  isEnabled,
  onSwiping,
  onDelete,
  children,
}: SwipeToDeleteProps) => {
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(
    () => ({transform: [{translateX: offset.value}]}),
    [offset],
  );
  const revealed = useAnimatedStyle(() => ({width: -offset.value}), [offset]);

  const handleDelete = async () => {
    if (!(await onDelete())) {
      offset.value = withTiming(0, SLIDE);
    }
  };

  // Moves up, down and right are left to scrolling and to the swipe back.
  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-SLOP)
    .failOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onBegin(() => scheduleOnRN(onSwiping, false))
    .onStart(() => scheduleOnRN(onSwiping, true))
    .onUpdate(({translationX}) => {
      offset.value = Math.min(0, translationX);
    })
    .onEnd(({translationX, velocityX}, isReleased) => {
      const reach = translationX + velocityX * COAST_SECONDS;
      if (isReleased && reach < -DELETE_DISTANCE) {
        scheduleOnRN(handleDelete);
      } else {
        offset.value = withTiming(0, SLIDE);
      }
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        <View className="absolute bottom-0 right-0 top-0 flex-row">
          <Animated.View style={revealed}>
            <View className="flex-1 items-end justify-center overflow-hidden bg-danger">
              <View className="w-[64px] items-center">
                <Icon name="trash-can-outline" tone="surface" />
              </View>
            </View>
          </Animated.View>
        </View>
        <Animated.View style={sliding}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

export default SwipeToDelete;
