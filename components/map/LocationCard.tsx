import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddToPlanButton } from '@/components/plan/AddToPlanButton';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/constants/theme';
import { getLocationReference, type MapLocation } from '@/helpers/map/locations';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useFormatters } from '@/hooks/useFormatters';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { MinoTag } from '@/shared/components/Mino';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

import { LocationThumbnail, useLocationCaption } from './LocationRow';
import { getLocationTone } from './locationStyle';

function LocationSummary({ location }: { location: MapLocation }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { activity } = location;

  return (
    <>
      <LocationThumbnail location={location} size={activity && !isNarrow ? 76 : 52} />
      <View style={styles.fill}>
        <Text variant="captionStrong" tone={getLocationTone(location)} maxFontSizeMultiplier={1.2}>
          {useLocationCaption(location)}
        </Text>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {localize(location.name)}
        </Text>
        {activity && !isNarrow && (
          <View style={styles.facts}>
            <MinoTag amount={activity.currencyDelta} isSigned />
            <Text variant="small" color="onSurfaceVariant">
              {t('map.stationFacts', {
                minAge: activity.minAge,
                maxAge: activity.maxAge,
                minutes: activity.durationMin,
              })}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

export function LocationCard({ location }: { location: MapLocation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isParent } = useCurrentMember();
  const isNarrow = useIsNarrowLayout();
  const { activity } = location;

  return (
    <Card padding={spacing.md} style={styles.card} testID="location-card">
      {activity ? (
        <PressableScale onPress={() => navigation.navigate('Activity', { activityId: activity.id })} style={styles.row}>
          <LocationSummary location={location} />
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </PressableScale>
      ) : (
        <View style={styles.row}>
          <LocationSummary location={location} />
        </View>
      )}
      <View style={styles.actions}>
        {activity && isParent && (
          <View style={!isNarrow && styles.fill}>
            <AddToPlanButton activity={activity} hasLabel={!isNarrow} />
          </View>
        )}
        <View style={styles.fill}>
          <Button
            isCompact
            icon="directions"
            label={t('map.directions.title')}
            onPress={() => navigation.navigate('Directions', getLocationReference(location))}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, marginTop: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
