import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One block of a placeholder. `LoadingState` pulses the blocks inside it. */
export function Skeleton({ width = '100%', height = 14, radius = radii.field }: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.outlineVariant }} />;
}

interface SkeletonCardsProps {
  count?: number;
  thumbnailSize?: number;
}

export function SkeletonCards({ count = 4, thumbnailSize = 64 }: SkeletonCardsProps): ReactElement {
  return (
    <View style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding={10} style={styles.card}>
          <Skeleton width={thumbnailSize} height={thumbnailSize} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={10} />
            <Skeleton width="75%" height={16} />
            <Skeleton width="55%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
