import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {Animated, Platform, Pressable, StyleSheet} from 'react-native';
import {announce} from '../native/announce';
import {captureBackKey} from '../native/backKey';
import {useAdmitTap} from './TapShield';

const FADE_MS = 140;

interface BackdropProps {
  /** Spoken as it opens. Leave it out where an OverlayTitle is read instead. */
  title?: string;
  /** Android's Back, a screen reader's escape gesture, or Escape. */
  onClose(): void;
  onPress?(): void;
  children: ReactNode;
}

const Backdrop = ({title, onClose, onPress, children}: BackdropProps) => {
  const admitTap = useAdmitTap();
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
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0 bg-backdrop"
        onPress={event => admitTap(event) && onPress?.()}
      />
      {children}
    </Animated.View>
  );
};

export default Backdrop;
