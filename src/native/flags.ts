import AsyncStorage from '@react-native-async-storage/async-storage';
import {themePreferenceSchema} from '../types/theme';
import type {ThemePreference} from '../types/theme';

// The only two things kept outside the database. An unreadable theme falls back
// to the database's, and the database alone decides the trial.
const THEME = 'theme';
const HAS_LAUNCHED = 'hasLaunched';

export const readThemeFlag = (): Promise<ThemePreference | null> =>
  AsyncStorage.getItem(THEME)
    .then(flag => themePreferenceSchema.parse(flag))
    .catch(() => null);

export const writeThemeFlag = (preference: ThemePreference) =>
  AsyncStorage.setItem(THEME, preference);

export const markLaunched = () =>
  AsyncStorage.setItem(HAS_LAUNCHED, 'true').catch(() => {});
