import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogCard } from '@/components/activities/CatalogCard';
import { LocationPortrait } from '@/components/plan/LocationPortrait';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import { useFormatters } from '@/hooks/useFormatters';
import type { VenueEvent } from '@/services/api/generated';
import { ZoneScene } from '@/shared/components/Illustration';

const COVER_HEIGHT = 184;
const NARROW_COVER_HEIGHT = 120;
const PORTRAIT_SIZE = 62;
const NARROW_PORTRAIT_SIZE = 52;

interface EventCardProps {
  event: VenueEvent;
  hasCover: boolean;
  action?: ReactNode;
}

export function EventCard({ event, hasCover, action }: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();

  return (
    <CatalogCard
      cover={hasCover && <ZoneScene zoneId={event.zoneId} height={isNarrow ? NARROW_COVER_HEIGHT : COVER_HEIGHT} />}
      portrait={
        !hasCover && (
          <LocationPortrait {...event} refType="event" size={isNarrow ? NARROW_PORTRAIT_SIZE : PORTRAIT_SIZE} />
        )
      }
      caption={formatTimeRange({ startTime: event.start, endTime: event.end })}
      title={localize(event.title)}
      subtitle={`${localize(event.locationName)} · ${t('activities.floor', { floor: event.floor })}`}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      action={action}
    />
  );
}
