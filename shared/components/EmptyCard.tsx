import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The empty state of a list that shares its screen with other content. */
export function EmptyCard({ icon, tone, title, message }: EmptyCardProps): ReactElement {
  return (
    <Card padding={spacing.xl} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={52} isRound />
      <Text variant="bodyStrong" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="small" color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xs },
});
