import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, radii, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

export function Icon({ name, size = 24, color = 'onSurface', tone }: IconProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tone ? tones[tone].foreground : colors[color]} />
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound = false }: IconTileProps): ReactElement {
  const { tones } = useAppTheme();
  const borderRadius = isRound ? radii.pill : radii.field;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
