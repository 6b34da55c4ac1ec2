import {PALETTES} from './palettes';

// WCAG 2's relative luminance and contrast ratio.
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const part = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0.05);

const contrast = ([text, ground]) =>
  Math.max(luminance(text), luminance(ground)) /
  Math.min(luminance(text), luminance(ground));

test.each(Object.entries(PALETTES))(
  'text in the %s palette has a contrast of 4.5',
  (_name, palette) => {
    const pairs = [
      ...['ink', 'softInk', 'accent', 'danger'].flatMap(role => [
        [palette[role], palette.ground],
        [palette[role], palette.surface],
      ]),
      [palette.ink, palette.highlight],
      ...Object.values(palette.swatches).map(({ink, tint}) => [ink, tint]),
    ];
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  },
);
