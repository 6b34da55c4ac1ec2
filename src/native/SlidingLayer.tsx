import {useEffect, useEffectEvent} from 'react';
import type {ReactNode} from 'react';
import {Platform, StyleSheet, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Coverable from './Coverable';

export interface SlidingLayerProps {
  isShown: boolean;
  /** What the layer covers while it is shown. */
  under: ReactNode;
  /** Leave it out to turn off iOS's swipe from the left edge. */
  onSwipeBack?(): void;
  /** Called once the layer is wholly out of sight. */
  onHidden(): void;
  children: ReactNode;
}

const SLIDE = {duration: 250, easing: Easing.out(Easing.cubic)};
/** The page's own margin, so that a swipe never starts on its text. */
const EDGE_WIDTH = 20;
const SLOP = 10;
// A flick counts for the way that it would coast in this long.
const COAST_SECONDS = 0.2;

/**
 * Slides in from the right as a pushed screen does. Hidden, it waits just off
 * the screen, so its children stay mounted, laid out and in the window.
 */
const SlidingLayer = ({
  isShown,
  under,
  onSwipeBack,
  onHidden,
  children,
}: SlidingLayerProps) => {
  const {width} = useWindowDimensions();
  /** How much of the layer is off the screen, from 0 to 1. */
  const away = useSharedValue(1);
  const sliding = useAnimatedStyle(
    () => ({transform: [{translateX: away.value * width}]}),
    [away, width],
  );

  const handleHidden = useEffectEvent(onHidden);
  useEffect(() => {
    away.value = withTiming(isShown ? 0 : 1, SLIDE);
    if (!isShown) {
      const timer = setTimeout(handleHidden, SLIDE.duration);
      return () => clearTimeout(timer);
    }
  }, [away, isShown]);

  const swipe = Gesture.Pan()
    .withTestId('swipe back')
    .enabled(Platform.OS === 'ios' && isShown && !!onSwipeBack)
    .hitSlop({left: 0, width: EDGE_WIDTH})
    .activeOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({translationX}) => {
      away.value = Math.max(0, translationX) / width;
    })
    .onEnd(({translationX, velocityX}, isReleased) => {
      const reach = translationX + velocityX * COAST_SECONDS;
      const isLeaving = isReleased && reach > width / 2;
      away.value = withTiming(isLeaving ? 1 : 0, SLIDE);
      if (isLeaving && onSwipeBack) {
        scheduleOnRN(onSwipeBack);
      }
    });

  return (
    <>
      <Coverable isCovered={isShown}>{under}</Coverable>
      <GestureDetector gesture={swipe}>
        <Animated.View
          aria-hidden={!isShown}
          pointerEvents={isShown ? 'auto' : 'none'}
          style={[StyleSheet.absoluteFill, sliding]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
};

export default SlidingLayer;
