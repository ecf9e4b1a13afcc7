import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanToggle } from '@/components/plan/PlanToggle';
import { ReminderOfferSheet } from '@/components/plan/ReminderOfferSheet';
import { useAddToPlan } from '@/components/plan/useAddToPlan';
import { useDayPlan } from '@/components/plan/useDayPlan';
import { usePlanDate } from '@/components/plan/usePlanDate';
import { EMPTY_ACTIVITY_FILTERS, filterActivities } from '@/helpers/activities/filterActivities';
import { suggestStartTime } from '@/helpers/plan/startTimes';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { Activity } from '@/services/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScreenList } from '@/shared/components/ListScreen';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback } from '@/shared/components/QueryContent';
import { SkeletonCards } from '@/shared/components/Skeleton';
import { SearchField } from '@/shared/components/TextField';

import { ActivityCard, PORTRAIT_SIZE } from './ActivityCard';
import { ActivityFilterBar } from './ActivityFilterBar';

const FIRST_SCREEN_CARD_COUNT = 5;

export function JobList(): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDay } = useFormatters();
  const query = useGetActivities();
  const { upcomingDate: date, today } = usePlanDate();
  const plan = useDayPlan(date);
  const { isPlanned, toggleActivity, reminderOffer } = useAddToPlan(plan);
  const [filters, setFilters] = useState(EMPTY_ACTIVITY_FILTERS);

  const { activities } = plan;
  const matches = useMemo(() => filterActivities(activities, filters), [activities, filters]);
  const isFiltered = matches.length < activities.length;
  useAnnouncement(isFiltered ? t('activities.search.resultCount', { count: matches.length }) : undefined);

  function getNextStartLabel(activity: Activity): string {
    const time = suggestStartTime(activity, { ...plan, memberIds: [] });
    if (time === undefined) {
      return t('activities.noMoreStarts');
    }
    return date === today ? t('activities.nextStart', { time }) : `${formatDay(date)}, ${time}`;
  }

  function renderActivity({ item: activity }: { item: Activity }): ReactElement {
    return (
      <ActivityCard
        activity={activity}
        nextStartLabel={getNextStartLabel(activity)}
        action={
          plan.isParent && (
            <PlanToggle
              name={localize(activity.name)}
              isPlanned={isPlanned('activity', activity.id)}
              onPress={() => toggleActivity(activity)}
            />
          )
        }
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (query.data === undefined) {
      const skeleton = <SkeletonCards count={FIRST_SCREEN_CARD_COUNT} thumbnailSize={PORTRAIT_SIZE} />;
      return <QueryFallback query={query} skeleton={skeleton} />;
    }
    if (!isFiltered) {
      return (
        <EmptyState
          illustration="empty-plan"
          title={t('activities.empty.title')}
          message={t('activities.empty.body')}
        />
      );
    }
    return (
      <EmptyState
        illustration="empty-children"
        title={t('activities.search.emptyTitle')}
        message={t('activities.search.emptyBody')}
        action={{ label: t('activities.search.clear'), onPress: () => setFilters(EMPTY_ACTIVITY_FILTERS) }}
      />
    );
  }

  return (
    <>
      <ScreenList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderActivity}
        initialNumToRender={FIRST_SCREEN_CARD_COUNT}
        keyboardDismissMode="on-drag"
        onRefresh={() => Promise.all([query.refetch(), plan.query.refetch()])}
        ListHeaderComponent={
          <>
            <SearchField
              value={filters.query}
              onChangeText={(text) => setFilters({ ...filters, query: text })}
              placeholder={
                activities.length === 0
                  ? t('activities.search.placeholder')
                  : t('activities.search.placeholderWithCount', { count: activities.length })
              }
            />
            <ActivityFilterBar
              filters={filters}
              onChange={setFilters}
              activities={activities}
              familyChildren={plan.children}
            />
            {query.data && (
              <OfflineBanner query={query} message={plan.isParent ? t('plan.needsConnection') : undefined} />
            )}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
      />
      <ReminderOfferSheet {...reminderOffer} />
    </>
  );
}
