import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', icon, leading, style }: TagProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].background }, style]}>
      {leading}
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
