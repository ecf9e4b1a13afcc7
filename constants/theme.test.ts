import { darkTheme, getZoneTone, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_MARK_CONTRAST = 3;

const SCREEN_BACKGROUNDS = ['backgroundStart', 'backgroundEnd', 'surface'];

const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'onPrimaryContainer', 'success', 'warning', 'error'].flatMap((foreground) =>
    [...SCREEN_BACKGROUNDS, 'surfaceVariant'].map((background) => [foreground, background]),
  ),
  ...['inverseOnSurface', 'inversePrimary', 'inverseSuccess', 'inverseError'].map((token) => [token, 'inverseSurface']),
  ['onSurfaceVariant', 'outlineVariant'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onMino', 'mino'],
  ['onMino', 'minoGradientStart'],
  ['onMino', 'minoGradientEnd'],
  ['onPrimaryGradient', 'primaryGradientStart'],
  ['onPrimaryGradient', 'primaryGradientEnd'],
  ['white', 'ink'],
];

const MARK_PAIRS = ['primary', 'tertiary', 'outline'].map((token) => [token, 'surface']);

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  it.each(TEXT_PAIRS)('has AA contrast for %s text on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(MARK_PAIRS)('has AA contrast for %s marks on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_MARK_CONTRAST);
  });

  it.each(Object.entries(tones))('has AA contrast for %s text on its tint', (_tone, { foreground, background }) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))('has AA contrast for %s text on a card', (_tone, { foreground }) => {
    expect(getContrast(foreground, colors.surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it('gives an unknown zone the primary tone', () => {
  expect(getZoneTone('farm')).toBe('primary');
});
