import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { radii, spacing } from '@/constants/theme';
import type { MapLocation } from '@/helpers/map/locations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from '@/shared/components/Banner';
import { ListCardItem } from '@/shared/components/ListCard';
import { ListScreen } from '@/shared/components/ListScreen';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback, type QueryResult } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton, SkeletonCards } from '@/shared/components/Skeleton';
import { Tag } from '@/shared/components/Tag';

import { LocationRow } from './LocationRow';

interface MapStateProps {
  header: ReactNode;
  query: QueryResult<unknown>;
}

/** The loading or error state of a screen that needs the map. */
export function MapFallback({ header, query }: MapStateProps): ReactElement {
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={440} radius={radii.sheet} />
      <SkeletonCards count={1} thumbnailSize={48} />
    </View>
  );
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}

export function MapOfflineBanner({ query }: Pick<MapStateProps, 'query'>): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  if (isOnline && !query.isRefetchError) return null;
  return (
    <View style={styles.banner}>
      {isNarrow ? (
        <Tag tone="warning" icon="cloud-off-outline" label={t('common.offline.title')} />
      ) : (
        <OfflineBanner query={query} />
      )}
    </View>
  );
}

/** Replaces the map when the bundled floor plans no longer match the venue, since pins and routes would be wrong. */
export function OutdatedMapList({
  header,
  query,
  locations,
}: MapStateProps & { locations: MapLocation[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListScreen
      header={header}
      gap={0}
      data={locations}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <Banner
          tone="warning"
          icon="cellphone-arrow-down"
          title={t('map.outdated.title')}
          message={t('map.outdated.message')}
        />
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === locations.length - 1}>
          <LocationRow
            location={item}
            onPress={item.activity && (() => navigation.navigate('Activity', { activityId: item.id }))}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
