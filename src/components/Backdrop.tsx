import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {Animated, Platform, Pressable, StyleSheet} from 'react-native';
import type {ViewProps} from 'react-native';
import {announce} from '../native/announce';
import {captureBackKey} from '../native/backKey';
import {useAdmitTap} from './TapShield';

const FADE_MS = 140;

interface OutsideAreaProps extends Pick<ViewProps, 'className' | 'style'> {
  onPress?(): void;
}

/** Takes the taps beside a dialog or sheet. A screen reader passes over it. */
export const OutsideArea = ({onPress, ...look}: OutsideAreaProps) => {
  const admitTap = useAdmitTap();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      {...look}
      onPress={event => onPress && admitTap(event) && onPress()}
    />
  );
};

interface BackdropProps {
  /** Spoken as it opens. Leave it out where an OverlayTitle is read instead. */
  title?: string;
  /** Android's Back, a screen reader's escape gesture, or Escape. */
  onClose(): void;
  onPress?(): void;
  children: ReactNode;
}

const Backdrop = ({title, onClose, onPress, children}: BackdropProps) => {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (title) {
      announce(title);
    }
  }, [title]);

  useEffect(() => captureBackKey(onClose), [onClose]);

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, {opacity}]}
      onAccessibilityEscape={onClose}>
      <OutsideArea className="absolute inset-0 bg-backdrop" onPress={onPress} />
      {children}
    </Animated.View>
  );
};

export default Backdrop;
