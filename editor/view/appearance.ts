import type {Appearance} from '../../common/controlMessages';

const BASE_FONT_SIZE = 18;

/** Hands the app's theme and text size to the style sheet. */
export const applyAppearance = (appearance: Appearance) => {
  const {style, classList} = document.documentElement;
  for (const [role, color] of Object.entries(appearance.colors)) {
    style.setProperty(`--${role}`, color);
  }
  // The accent, at a third of its strength.
  style.setProperty('--selection', `${appearance.colors.accent}55`);
  style.colorScheme = appearance.isDark ? 'dark' : 'light';
  style.fontSize = `${BASE_FONT_SIZE * appearance.fontScale}px`;
  classList.add('is-themed');
  classList.toggle('is-read-aloud', appearance.isScreenReaderOn);
};
