import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapLocation } from '@/helpers/map/locations';
import { useFormatters } from '@/hooks/useFormatters';
import { IconTile } from '@/shared/components/Icon';
import { StationPortrait } from '@/shared/components/Illustration';
import { ListRow } from '@/shared/components/ListRow';
import { toIconName } from '@/shared/components/toIconName';

import { getLocationTone } from './locationStyle';

/** "Food Street · Floor 1" for a station, "Floor 1" for anything else. */
export function useLocationCaption({ activity, floor }: MapLocation): string {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const floorName = t('map.floor', { floor });
  return activity ? `${localize(activity.zoneName)} · ${floorName}` : floorName;
}

export function LocationThumbnail({ location, size }: { location: MapLocation; size: number }): ReactElement {
  const { activity, icon } = location;
  return activity ? (
    <StationPortrait activityId={activity.id} zoneId={activity.zoneId} size={size} />
  ) : (
    <IconTile icon={toIconName(icon)} tone={getLocationTone(location)} size={size} />
  );
}

export function LocationRow({ location, onPress }: { location: MapLocation; onPress?: () => void }): ReactElement {
  const { localize } = useFormatters();
  return (
    <ListRow
      icon={toIconName(location.icon)}
      tone={getLocationTone(location)}
      title={localize(location.name)}
      subtitle={useLocationCaption(location)}
      onPress={onPress}
    />
  );
}
