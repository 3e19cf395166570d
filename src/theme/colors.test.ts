import { THEME_COLORS } from './colors';

const TEXT_PAIRS = [
  ['on-header', 'header'],
  ['on-primary', 'primary'],
  ['on-danger', 'danger'],
  ['accent', 'tint'],
  ['on-toast', 'toast'],
  ['toast-accent', 'toast'],
  ...['foreground', 'muted', 'accent', 'danger'].flatMap(token => [
    [token, 'surface'],
    [token, 'background'],
  ]),
];

/** WCAG 2 relative luminance. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(hex => getLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(['light', 'dark'])('gives text a contrast of at least 4.5 in the %s theme', scheme => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    pair => getContrastRatio(pair.map(token => THEME_COLORS[scheme][token])) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
