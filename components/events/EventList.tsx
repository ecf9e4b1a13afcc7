import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanToggle } from '@/components/plan/PlanToggle';
import { ReminderOfferSheet } from '@/components/plan/ReminderOfferSheet';
import { useAddToPlan } from '@/components/plan/useAddToPlan';
import { useDayPlan } from '@/components/plan/useDayPlan';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePlanDate } from '@/components/plan/usePlanDate';
import { useGetEvents } from '@/hooks/apis/events/useGetEvents';
import { useFormatters } from '@/hooks/useFormatters';
import type { VenueEvent } from '@/services/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScreenList } from '@/shared/components/ListScreen';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback } from '@/shared/components/QueryContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SkeletonCards } from '@/shared/components/Skeleton';
import { Tag } from '@/shared/components/Tag';

import { DateStrip } from './DateStrip';
import { EventCard } from './EventCard';

export function EventList({ onBrowseJobs }: { onBrowseJobs: () => void }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { upcomingDate, today } = usePlanDate();
  // Browsing other days leaves the plan's date as it is, until an event is added.
  const [selection, setSelection] = useState<{ date: string; anchorDate: string }>();
  const { date, anchorDate } = selection ?? { date: upcomingDate, anchorDate: upcomingDate };
  const query = useGetEvents(date);
  const plan = useDayPlan(date);
  const { isPlanned, toggleEvent, reminderOffer } = useAddToPlan(plan);

  const hasEnded = (event: VenueEvent): boolean => Date.parse(event.endsAt) <= plan.now.getTime();
  const events = query.data ?? [];
  const sortedEvents = [...events.filter((event) => !hasEnded(event)), ...events.filter(hasEnded)];

  function renderAction(event: VenueEvent, isFirst: boolean): ReactNode {
    if (hasEnded(event)) {
      return <Tag label={t('activities.events.ended')} />;
    }
    return (
      plan.isParent && (
        <PlanToggle
          name={localize(event.title)}
          isPlanned={isPlanned('event', event.id)}
          variant={isFirst && !isNarrow ? 'filled' : 'round'}
          onPress={() => toggleEvent(event)}
        />
      )
    );
  }

  return (
    <>
      <ScreenList
        data={sortedEvents}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <EventCard event={item} hasCover={index === 0} action={renderAction(item, index === 0)} />
        )}
        onRefresh={() => Promise.all([query.refetch(), plan.query.refetch()])}
        ListHeaderComponent={
          <>
            <DateStrip
              date={date}
              today={today}
              anchorDate={anchorDate}
              onSelectDate={(day) => setSelection({ date: day, anchorDate })}
              onSelectAnchorDate={(day) => setSelection({ date: day, anchorDate: day })}
            />
            {formatDate(date, 'month') !== formatDate(today, 'month') && <SectionHeader title={formatDate(date)} />}
            {query.data && (
              <OfflineBanner query={query} message={plan.isParent ? t('plan.needsConnection') : undefined} />
            )}
          </>
        }
        ListEmptyComponent={
          query.data === undefined ? (
            <QueryFallback query={query} skeleton={<SkeletonCards />} />
          ) : (
            <EmptyState
              illustration="empty-plan"
              title={t('activities.events.emptyTitle')}
              message={t('activities.events.emptyBody')}
              action={{ label: t('plan.browseJobs'), onPress: onBrowseJobs }}
            />
          )
        }
      />
      <ReminderOfferSheet {...reminderOffer} />
    </>
  );
}
