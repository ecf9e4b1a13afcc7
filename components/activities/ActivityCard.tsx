import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getZoneTone, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Activity } from '@/services/api/generated';
import { StationPortrait } from '@/shared/components/Illustration';
import { MinoTag } from '@/shared/components/Mino';
import { Text } from '@/shared/components/Text';

import { CatalogCard } from './CatalogCard';

export const PORTRAIT_SIZE = 88;
const NARROW_PORTRAIT_SIZE = 52;

interface ActivityCardProps {
  activity: Activity;
  nextStartLabel: string;
  action?: ReactNode;
}

export function ActivityCard({ activity, nextStartLabel, action }: ActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const portraitSize = useIsNarrowLayout() ? NARROW_PORTRAIT_SIZE : PORTRAIT_SIZE;
  const { id, zoneId, minAge, maxAge, durationMin, currencyDelta } = activity;

  return (
    <CatalogCard
      portrait={<StationPortrait activityId={id} zoneId={zoneId} size={portraitSize} />}
      caption={localize(activity.zoneName)}
      captionTone={getZoneTone(zoneId)}
      title={localize(activity.name)}
      subtitle={t('activities.summary', { minAge, maxAge, durationMin })}
      onPress={() => navigation.navigate('Activity', { activityId: id })}
      action={action}
    >
      <View style={styles.details}>
        {currencyDelta !== 0 && <MinoTag amount={currencyDelta} isSigned />}
        <Text variant="caption" color="onSurfaceVariant">
          {nextStartLabel}
        </Text>
      </View>
    </CatalogCard>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
