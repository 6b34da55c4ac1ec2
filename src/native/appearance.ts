import {Appearance} from 'react-native';
import type {ThemePreference} from '../types/theme';

/** Makes the keyboard, pickers and selection menus follow the app's theme. */
export const setSystemAppearance = (preference: ThemePreference) =>
  Appearance.setColorScheme(
    preference === 'system' ? 'unspecified' : preference,
  );
