import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { Card } from '@/shared/components/Card';
import { Skeleton, SkeletonCards } from '@/shared/components/Skeleton';

function ChildCardSkeleton(): ReactElement {
  return (
    <Card padding={spacing.md} style={styles.childCard}>
      <Skeleton width={88} height={88} radius={radii.pill} />
      <Skeleton width="50%" height={16} />
      <Skeleton width="80%" height={10} />
      <Skeleton height={44} />
    </Card>
  );
}

export function FamilySkeleton(): ReactElement {
  return (
    <View style={styles.sections}>
      <Skeleton width={96} height={18} />
      <View style={styles.childCards}>
        <ChildCardSkeleton />
        <ChildCardSkeleton />
      </View>
      <Skeleton width={72} height={18} />
      <SkeletonCards count={2} thumbnailSize={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  childCards: { flexDirection: 'row', gap: spacing.md },
  childCard: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
