import type {Appearance} from '../../common/controlMessages';

const BASE_FONT_SIZE = 18;
/** iOS zooms in on a field whose text is any smaller. */
const SMALLEST_FONT_SIZE = 16;

/** Hands the app's theme and text size to the style sheet. */
export const applyAppearance = (appearance: Appearance) => {
  const {style, classList} = document.documentElement;
  for (const [role, color] of Object.entries(appearance.colors)) {
    style.setProperty(`--${role}`, color);
  }
  // The accent, at a third of its strength.
  style.setProperty('--selection', `${appearance.colors.accent}55`);
  style.colorScheme = appearance.isDark ? 'dark' : 'light';
  style.fontSize = `${Math.max(BASE_FONT_SIZE * appearance.fontScale, SMALLEST_FONT_SIZE)}px`;
  classList.add('is-themed');
  classList.toggle('is-read-aloud', appearance.isScreenReaderOn);
};
