import {AccessibilityInfo} from 'react-native';
import type {HostInstance} from 'react-native';

/** Has a screen reader say this once it has finished what it is saying. */
export const announce = (message: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});

export const focusScreenReader = (view: HostInstance) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
