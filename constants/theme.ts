import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type ColorPair, type Colors, createTones, darkColors, lightColors, type Tone } from './themeColors';

export { getZoneTone, zoneColors } from './themeColors';
export type { ColorToken, Tone } from './themeColors';

export const typography = {
  amount: { fontFamily: 'Nunito_900Black', fontSize: 44, lineHeight: 52 },
  display: { fontFamily: 'Nunito_900Black', fontSize: 30, lineHeight: 36 },
  title: { fontFamily: 'Nunito_900Black', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'Nunito_800ExtraBold', fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Nunito_800ExtraBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Nunito_600SemiBold', fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: 'Nunito_800ExtraBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Nunito_600SemiBold', fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: 'Nunito_800ExtraBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Nunito_700Bold', fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 12, button: 14, card: 16, bar: 20, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, tabBar: 60 };

/** In milliseconds. */
export const durations = { press: 100, fade: 150, toggle: 200, sheet: 280, count: 600, route: 700, pulse: 1200 };

/** Values for the `boxShadow` style. */
const lightShadows = {
  card: '0 4px 16px rgba(18,52,59,0.09), 0 1px 2px rgba(18,52,59,0.06)',
  bar: '0 -4px 20px rgba(18,52,59,0.12)',
  overlay: '0 8px 28px rgba(18,52,59,0.25)',
};

const darkShadows = {
  card: '0 4px 16px rgba(0,0,0,0.25)',
  bar: '0 -4px 20px rgba(0,0,0,0.25)',
  overlay: '0 8px 28px rgba(0,0,0,0.4)',
};

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  tones: Record<Tone, ColorPair>;
  shadows: typeof lightShadows;
}

/** Both themes start from `DefaultTheme`: importing `MD3DarkTheme` would bundle every Paper component. */
function createTheme(isDark: boolean, colors: Colors, shadows: AppTheme['shadows']): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal' } }),
    colors: { ...DefaultTheme.colors, ...colors, background: colors.backgroundEnd, onBackground: colors.onSurface },
    tones: createTones(colors, isDark),
    shadows,
  };
}

export const lightTheme = createTheme(false, lightColors, lightShadows);
export const darkTheme = createTheme(true, darkColors, darkShadows);
