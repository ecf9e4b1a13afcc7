import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssigneePicker } from '@/components/plan/AssigneePicker';
import { PlanDateSheet } from '@/components/plan/PlanDateSheet';
import { PlanFooterButton } from '@/components/plan/PlanFooterButton';
import { ReminderOfferSheet } from '@/components/plan/ReminderOfferSheet';
import { StartTimePicker } from '@/components/plan/StartTimePicker';
import { useAddToPlan } from '@/components/plan/useAddToPlan';
import { useDayPlan } from '@/components/plan/useDayPlan';
import { usePlanDate } from '@/components/plan/usePlanDate';
import { WarningBanner } from '@/components/plan/WarningBanner';
import { spacing } from '@/constants/theme';
import { formatMinoAmount } from '@/helpers/formatting/formatMinoAmount';
import { createActivityItem, findItemsByReference } from '@/helpers/plan/planItems';
import { getRemainingStartTimes, suggestMemberIds, suggestStartTime } from '@/helpers/plan/startTimes';
import { findWarnings } from '@/helpers/plan/warnings';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import type { Activity } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { EmptyState } from '@/shared/components/EmptyState';
import { Note } from '@/shared/components/Note';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Tag } from '@/shared/components/Tag';

import { DetailScreen, DetailSkeleton } from './DetailScreen';
import { FactTiles } from './FactTiles';

type ActivitiesQuery = ReturnType<typeof useGetActivities>;

export function ActivityDetail({ activityId }: { activityId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetActivities();
  const activity = query.data?.find(({ id }) => id === activityId);

  if (activity) {
    return <LoadedActivityDetail activity={activity} query={query} />;
  }
  return (
    <Screen header={<AppBar />}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      ) : (
        <EmptyState
          illustration="empty-children"
          title={t('activities.detail.goneTitle')}
          message={t('activities.detail.goneBody')}
          action={{
            label: t('plan.browseJobs'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'jobs' } }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}

function ActivityFacts({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { durationMin, minAge, maxAge, currencyDelta } = activity;
  const costLabel = currencyDelta === 0 ? t('activities.detail.free') : t('activities.detail.costs');

  return (
    <FactTiles
      facts={[
        {
          icon: 'clock-outline',
          value: t('activities.minutes', { minutes: durationMin }),
          label: t('activities.detail.duration'),
        },
        { icon: 'human-child', value: `${minAge}–${maxAge}`, label: t('activities.detail.ages') },
        {
          icon: 'mino',
          value: formatMinoAmount(currencyDelta, true, language),
          label: currencyDelta > 0 ? t('activities.detail.earns') : costLabel,
        },
      ]}
    />
  );
}

function LoadedActivityDetail({ activity, query }: { activity: Activity; query: ActivitiesQuery }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDay } = useFormatters();
  const navigation = useNavigation();
  const { upcomingDate: date, selectDate } = usePlanDate();
  const plan = useDayPlan(date);
  const { addActivity, isSaving, reminderOffer } = useAddToPlan(plan);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const [choice, setChoice] = useState<{ startTime?: string; memberId?: string | null }>({});

  // What the user has not chosen follows the planned item, or else the suggestion.
  const startTimes = getRemainingStartTimes(activity, date, plan.now);
  const plannedItems = findItemsByReference(plan.items, 'activity', activity.id);
  const [suggestedMemberId = null] = suggestMemberIds(activity, plan.children);
  const { memberId = plannedItems[0] ? plannedItems[0].memberId : suggestedMemberId } = choice;
  const preferredTime = choice.startTime ?? plannedItems[0]?.startTime;
  const startTime =
    startTimes.find((time) => time === preferredTime) ?? suggestStartTime(activity, { ...plan, memberIds: [memberId] });
  const plannedItem = plannedItems.find(
    (item) => item.startTime === startTime && (item.memberId === null || item.memberId === memberId),
  );
  const draft = plannedItem ?? (startTime && createActivityItem(activity, { id: 'draft', date, startTime, memberId }));

  function addSelection(): void {
    if (startTime) {
      setChoice({ startTime, memberId });
      addActivity(activity, startTime, [memberId]);
    }
  }

  return (
    <DetailScreen
      zoneId={activity.zoneId}
      locationName={localize(activity.zoneName)}
      floor={activity.floor}
      title={localize(activity.name)}
      description={localize(activity.description)}
      onRefresh={query.refetch}
      mapAction={{
        icon: 'map-marker-outline',
        label: t('activities.showOnMap'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Map', params: { activityId: activity.id } }, { pop: true }),
      }}
      planButton={
        plan.isParent && (
          <PlanFooterButton
            plannedItem={plannedItem}
            isSaving={isSaving}
            isDisabled={!startTime}
            onAdd={addSelection}
          />
        )
      }
    >
      <OfflineBanner query={query} message={plan.isParent ? t('plan.needsConnection') : undefined} />
      <ActivityFacts activity={activity} />
      <SectionHeader
        title={t('activities.detail.startTimes')}
        action={{
          icon: 'calendar-month-outline',
          label: formatDay(date),
          'aria-label': t('plan.changeDay', { day: formatDay(date) }),
          onPress: () => setIsDateSheetOpen(true),
        }}
      />
      {startTimes.length === 0 && <Note text={t('activities.detail.noStartTimes')} />}
      {startTimes.length > 0 && !plan.isParent && (
        <View accessible style={styles.startTimes}>
          {startTimes.map((time) => (
            <Tag key={time} tone="primary" label={time} />
          ))}
        </View>
      )}
      {draft && plan.isParent ? (
        <>
          <StartTimePicker
            key={date}
            startTimes={startTimes}
            value={startTime}
            onChange={(time) => setChoice({ ...choice, startTime: time })}
          />
          <AssigneePicker
            options={plan.children}
            value={memberId}
            onChange={(id) => setChoice({ ...choice, memberId: id })}
          />
          <WarningBanner warnings={findWarnings(draft, plan)} canChangeTime />
        </>
      ) : null}
      <PlanDateSheet
        isOpen={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        date={date}
        onSelectDate={selectDate}
      />
      <ReminderOfferSheet {...reminderOffer} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  startTimes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
