import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/constants/theme';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { StationPortrait } from '@/shared/components/Illustration';
import { PressableScale } from '@/shared/components/PressableScale';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';

const TILE_COUNT = 4;
const NARROW_TILE_COUNT = 3;
const TILE_GAP = 10;

/** Shows the first job of each zone, as many as fit in one row. */
export function JobsPreviewSection(): ReactElement | null {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const tileCount = useIsNarrowLayout() ? NARROW_TILE_COUNT : TILE_COUNT;
  const { data: activities = [] } = useGetActivities();

  if (activities.length === 0) {
    return null;
  }
  const tileSize = (width - 2 * spacing.lg - (tileCount - 1) * TILE_GAP) / tileCount;
  const featuredActivities = activities
    .filter((activity) => activities.find(({ zoneId }) => zoneId === activity.zoneId) === activity)
    .slice(0, tileCount);

  return (
    <>
      <SectionHeader
        title={t('activities.preview.title', { count: activities.length })}
        action={{
          label: t('activities.preview.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'jobs' } }),
        }}
      />
      <View style={styles.row}>
        {featuredActivities.map(({ id, zoneId, jobTitle }) => (
          <PressableScale
            key={id}
            onPress={() => navigation.navigate('Activity', { activityId: id })}
            style={[styles.tile, { width: tileSize }]}
          >
            <StationPortrait activityId={id} zoneId={zoneId} size={tileSize} />
            <Text variant="smallStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.15}>
              {localize(jobTitle)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { gap: 6 },
});
