const {FONTS} = require('./src/theme/fonts');
const {ROLES, roleSlug} = require('./src/theme/palettes');

module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.tsx']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` names a face: a weight on top of it would be faked.
  corePlugins: {fontWeight: false},
  theme: {
    // PaletteProvider sets the variables, so no class needs a `dark:` twin.
    colors: {
      transparent: 'transparent',
      backdrop: 'rgba(0, 0, 0, 0.5)',
      ...Object.fromEntries(
        ROLES.map(roleSlug).map(slug => [slug, `var(--${slug})`]),
      ),
    },
    fontFamily: FONTS,
  },
};
