import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { type ColorToken, type TextVariant, type Tone, typography } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'onSurface', tone, align, style, ...props }: TextProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: tone ? tones[tone].foreground : colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
