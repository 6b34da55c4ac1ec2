import AsyncStorage from '@react-native-async-storage/async-storage';
import {themePreferenceSchema} from '../types/theme';
import type {ThemePreference} from '../types/theme';
import {reportError} from '../utils/reportError';

// The only two things kept outside the database. Nothing here rejects, since the
// app works without them: the database decides both the theme and the trial.
const THEME = 'theme';
const HAS_LAUNCHED = 'hasLaunched';

const readFlag = (name: string) =>
  AsyncStorage.getItem(name).catch(error =>
    reportError('Reading a flag', error),
  );

const writeFlag = (name: string, value: string) =>
  AsyncStorage.setItem(name, value).catch(error =>
    reportError('Writing a flag', error),
  );

/** A copy of the theme, for the moments before the database opens. */
export const readThemeFlag = async (): Promise<ThemePreference> =>
  themePreferenceSchema.catch('system').parse(await readFlag(THEME));

export const writeThemeFlag = (preference: ThemePreference) =>
  writeFlag(THEME, preference);

export const readHasLaunched = async () => !!(await readFlag(HAS_LAUNCHED));

export const markLaunched = () => writeFlag(HAS_LAUNCHED, 'true');
