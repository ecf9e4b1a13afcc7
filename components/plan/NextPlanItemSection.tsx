import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogCard } from '@/components/activities/CatalogCard';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { isSameVisit, listUpcomingItems } from '@/helpers/plan/upcomingItems';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useGetUpcomingPlans } from '@/hooks/apis/plan/useGetUpcomingPlans';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { IconButton } from '@/shared/components/IconButton';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { useAttendeeNames } from './Attendees';
import { LocationPortrait } from './LocationPortrait';
import { useOpenDirections } from './useOpenDirections';
import { useOpenPlan } from './useOpenPlan';

const PORTRAIT_SIZE = 64;
const MAX_COUNTDOWN_MINUTES = 90;

export function NextPlanItemSection(): ReactElement | null {
  const { t } = useTranslation();
  const { localize, formatDateTime } = useFormatters();
  const now = useNow();
  const openPlan = useOpenPlan();
  const openDirections = useOpenDirections();
  const { data: plans = [] } = useGetUpcomingPlans();
  const { data: children = [] } = useGetChildren();

  const upcomingItems = listUpcomingItems(plans, now);
  const [item] = upcomingItems;
  const memberIds = upcomingItems.filter((other) => item && isSameVisit(item, other)).map(({ memberId }) => memberId);
  const attendeeNames = useAttendeeNames(
    memberIds.includes(null) ? [] : children.filter(({ id }) => memberIds.includes(id)),
  );
  if (!item) {
    return null;
  }

  const name = localize(item.title);
  const minutes = differenceInMinutes(item.startsAt, now, { roundingMethod: 'ceil' });
  const isSoon = item.date === toVenueDate(now) && minutes <= MAX_COUNTDOWN_MINUTES;
  return (
    <>
      <SectionHeader
        title={t('plan.next.title')}
        action={{ label: t('activities.segments.plan'), onPress: () => openPlan(item.date) }}
      />
      <CatalogCard
        portrait={<LocationPortrait {...item} size={PORTRAIT_SIZE} />}
        caption={isSoon ? t('plan.next.inMinutes', { time: item.startTime, minutes }) : formatDateTime(item.startsAt)}
        title={name}
        subtitle={`${attendeeNames} · ${t('activities.floor', { floor: item.floor })}`}
        onPress={() => openPlan(item.date, item.id)}
        action={
          <IconButton
            icon="directions"
            variant="tonal"
            label={t('plan.next.directions', { name })}
            onPress={() => openDirections(item)}
          />
        }
      />
    </>
  );
}
