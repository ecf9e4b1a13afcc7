import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** 0 also clips the children to the corners, for artwork that reaches the edge. */
  padding?: number;
  /** Replaces the raised surface with a flat tint. */
  tone?: Tone;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ padding = spacing.lg, tone, onPress, style, ...props }: CardProps): ReactElement {
  const { colors, shadows, tones } = useAppTheme();
  const cardStyle = [
    styles.card,
    padding === 0 ? styles.clipped : { padding },
    tone ? { backgroundColor: tones[tone].background } : { backgroundColor: colors.surface, boxShadow: shadows.card },
    style,
  ];

  if (onPress) {
    return <PressableScale onPress={() => onPress()} style={cardStyle} {...props} />;
  }
  return <View role={props['aria-label'] ? 'group' : undefined} style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  clipped: { overflow: 'hidden' },
});
