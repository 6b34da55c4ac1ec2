import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say this once it has finished what it is saying. */
export const announce = (message: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
