/** Colours of surfaces that look the same in both themes. */
const fixedColors = {
  mino: '#FFC83D',
  onMino: '#4A3300',
  minoGradientStart: '#FFE9A8',
  minoGradientEnd: '#FFD45E',
  primaryGradientStart: '#2C7E88',
  primaryGradientEnd: '#17555E',
  onPrimaryGradient: '#FFFFFF',
  ink: '#12343B',
  white: '#FFFFFF',
  black: '#000000',
  route: '#1D626B',
  scrim: 'rgba(10,27,32,0.5)',
};

export const lightColors = {
  ...fixedColors,
  backgroundStart: '#E0F7FA',
  backgroundEnd: '#FFFFFF',
  surface: '#FFFFFF',
  onSurface: '#12343B',
  surfaceVariant: '#EFF6F7',
  onSurfaceVariant: '#4C6870',
  primary: '#2C7E88',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D8F1F4',
  onPrimaryContainer: '#1D626B',
  minoContainer: '#FFF4D1',
  onMinoContainer: '#6E4A00',
  successContainer: '#DDF5E9',
  success: '#14724E',
  warningContainer: '#FFEFD6',
  warning: '#8A4B00',
  errorContainer: '#FDE9E7',
  error: '#B92D28',
  onError: '#FFFFFF',
  inverseSurface: '#12343B',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#A5E6ED',
  inverseSuccess: '#84E0B4',
  inverseError: '#FFAAA2',
  tertiary: '#D9730D',
  outline: '#75929A',
  outlineVariant: '#DCE9EB',
  sky: '#B4E6EE',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  backgroundStart: '#0C272E',
  backgroundEnd: '#08171B',
  surface: '#193A43',
  onSurface: '#EAF6F7',
  surfaceVariant: '#234852',
  onSurfaceVariant: '#ABC6CB',
  primary: '#7AD3DC',
  onPrimary: '#06282D',
  primaryContainer: '#1F535C',
  onPrimaryContainer: '#A5E6ED',
  minoContainer: '#453C1C',
  onMinoContainer: '#FFDC80',
  successContainer: '#17473A',
  success: '#84E0B4',
  warningContainer: '#4A3818',
  warning: '#FFC680',
  errorContainer: '#4F2829',
  error: '#FFAAA2',
  onError: '#4A0D0A',
  inverseSurface: '#EAF6F7',
  inverseOnSurface: '#12343B',
  inversePrimary: '#1D626B',
  inverseSuccess: '#14724E',
  inverseError: '#B92D28',
  tertiary: '#FFAD5C',
  outline: '#7799A1',
  outlineVariant: '#2C525C',
  sky: '#1F535C',
};

export const zoneColors = {
  emergency: { strongColor: '#B93222', tintColor: '#FDE6E1', darkTextColor: '#F9B9AD' },
  health: { strongColor: '#14724E', tintColor: '#DDF5E9', darkTextColor: '#A3E0C5' },
  food: { strongColor: '#A04E00', tintColor: '#FEEBD5', darkTextColor: '#FCCB97' },
  media: { strongColor: '#AD2A6D', tintColor: '#FCE4F0', darkTextColor: '#F6B6D5' },
  transport: { strongColor: '#1A60AF', tintColor: '#E0EEFD', darkTextColor: '#ABD0F7' },
  science: { strongColor: '#5E43BF', tintColor: '#ECE7FC', darkTextColor: '#C8BBF4' },
};

export type ZoneId = keyof typeof zoneColors;

/** Names a tinted background together with the text colour that is legible on it. */
export type Tone = 'primary' | 'neutral' | 'mino' | 'success' | 'warning' | 'error' | ZoneId;

export interface ColorPair {
  background: string;
  foreground: string;
}

export function createTones(colors: Colors, isDark: boolean): Record<Tone, ColorPair> {
  const createZonePair = (zoneId: ZoneId): ColorPair =>
    isDark
      ? { background: colors.surfaceVariant, foreground: zoneColors[zoneId].darkTextColor }
      : { background: zoneColors[zoneId].tintColor, foreground: zoneColors[zoneId].strongColor };

  return {
    primary: { background: colors.primaryContainer, foreground: colors.onPrimaryContainer },
    neutral: { background: colors.surfaceVariant, foreground: colors.onSurfaceVariant },
    mino: { background: colors.minoContainer, foreground: colors.onMinoContainer },
    success: { background: colors.successContainer, foreground: colors.success },
    warning: { background: colors.warningContainer, foreground: colors.warning },
    error: { background: colors.errorContainer, foreground: colors.error },
    emergency: createZonePair('emergency'),
    health: createZonePair('health'),
    food: createZonePair('food'),
    media: createZonePair('media'),
    transport: createZonePair('transport'),
    science: createZonePair('science'),
  };
}

function isZoneId(value: string): value is ZoneId {
  return value in zoneColors;
}

/** The venue can add a zone after this release, so an unknown `zoneId` gets the brand tone. */
export function getZoneTone(zoneId: string): Tone {
  return isZoneId(zoneId) ? zoneId : 'primary';
}
