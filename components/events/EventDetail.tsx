import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, DetailSkeleton } from '@/components/activities/DetailScreen';
import { FactTiles } from '@/components/activities/FactTiles';
import { AssigneePicker } from '@/components/plan/AssigneePicker';
import { PlanFooterButton } from '@/components/plan/PlanFooterButton';
import { ReminderOfferSheet } from '@/components/plan/ReminderOfferSheet';
import { useAddToPlan } from '@/components/plan/useAddToPlan';
import { useDayPlan } from '@/components/plan/useDayPlan';
import { WarningBanner } from '@/components/plan/WarningBanner';
import { createEventItem, findItemsByReference } from '@/helpers/plan/planItems';
import { findWarnings } from '@/helpers/plan/warnings';
import { useGetEvent } from '@/hooks/apis/events/useGetEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { isResourceUnavailable, toApiError } from '@/services/api/apiError';
import type { VenueEvent } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Banner } from '@/shared/components/Banner';
import { EmptyState } from '@/shared/components/EmptyState';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

type EventQuery = ReturnType<typeof useGetEvent>;

export function EventDetail({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetEvent(eventId);
  // A link can carry an id that no event could have, which the server refuses as invalid.
  const isGone = isResourceUnavailable(query.error) || toApiError(query.error).code === 'validation_failed';

  if (query.data && !isGone) {
    return <LoadedEventDetail event={query.data} query={query} />;
  }
  return (
    <Screen header={<AppBar />}>
      {isGone ? (
        <EmptyState
          illustration="empty-plan"
          title={t('activities.events.goneTitle')}
          message={t('activities.events.goneBody')}
          action={{
            label: t('activities.events.seeOthers'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'events' } }, { pop: true }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

function LoadedEventDetail({ event, query }: { event: VenueEvent; query: EventQuery }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDate } = useFormatters();
  const navigation = useNavigation();
  const plan = useDayPlan(event.date);
  const { addEvent, isSaving, reminderOffer } = useAddToPlan(plan);
  const [chosenMemberId, setChosenMemberId] = useState<string | null>();

  const hasEnded = Date.parse(event.endsAt) <= plan.now.getTime();
  const canAdd = plan.isParent && !hasEnded;
  const plannedItems = findItemsByReference(plan.items, 'event', event.id);
  const memberId = chosenMemberId === undefined ? (plannedItems[0]?.memberId ?? null) : chosenMemberId;
  const plannedItem = plannedItems.find((item) => item.memberId === null || item.memberId === memberId);
  const draft = plannedItem ?? createEventItem(event, { id: 'draft', memberId });
  const minutes = differenceInMinutes(event.endsAt, event.startsAt);

  return (
    <DetailScreen
      zoneId={event.zoneId}
      locationName={localize(event.locationName)}
      floor={event.floor}
      title={localize(event.title)}
      description={localize(event.body)}
      onRefresh={query.refetch}
      mapAction={{
        icon: 'directions',
        label: t('activities.directions'),
        onPress: () => navigation.navigate('Directions', { nodeId: event.nodeId, eventId: event.id }),
      }}
      planButton={
        canAdd && (
          <PlanFooterButton plannedItem={plannedItem} isSaving={isSaving} onAdd={() => addEvent(event, memberId)} />
        )
      }
    >
      <OfflineBanner query={query} message={canAdd ? t('plan.needsConnection') : undefined} />
      <FactTiles
        facts={[
          {
            icon: 'calendar-month-outline',
            value: formatDate(event.date, 'short'),
            label: formatDate(event.date, 'weekdayName'),
          },
          { icon: 'clock-outline', value: event.start, label: t('plan.item.startTime') },
          { icon: 'timer-sand', value: t('activities.minutes', { minutes }), label: t('activities.detail.duration') },
        ]}
      />
      {hasEnded && <Banner tone="neutral" message={t('activities.events.hasEnded')} />}
      {canAdd && (
        <>
          <AssigneePicker options={plan.children} value={memberId} onChange={setChosenMemberId} />
          <WarningBanner warnings={findWarnings(draft, plan)} canChangeTime={false} />
        </>
      )}
      <ReminderOfferSheet {...reminderOffer} />
    </DetailScreen>
  );
}
