import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasStationPortrait } from '@/constants/artwork';
import { radii } from '@/constants/theme';
import type { PlanItem } from '@/services/api/generated';
import { Illustration, StationPortrait } from '@/shared/components/Illustration';

interface LocationPortraitProps extends Pick<PlanItem, 'refType' | 'locationId' | 'zoneId'> {
  size: number;
}

/** An event shows the station that hosts it, or the default event picture. */
export function LocationPortrait({ refType, locationId, zoneId, size }: LocationPortraitProps): ReactElement {
  if (locationId !== null && (refType === 'activity' || hasStationPortrait(locationId))) {
    return <StationPortrait activityId={locationId} zoneId={zoneId} size={size} />;
  }
  return <Illustration name="event-thumbnail" width={size} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.field },
});
