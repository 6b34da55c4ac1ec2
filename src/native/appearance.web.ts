import type {ThemePreference} from '../types/theme';

export const setSystemAppearance = (preference: ThemePreference) => {
  document.documentElement.style.colorScheme =
    preference === 'system' ? 'light dark' : preference;
};
