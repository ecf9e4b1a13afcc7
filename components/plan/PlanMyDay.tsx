import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import type { ProposedVisit } from '@/helpers/plan/generatePlan';
import { createActivityItem, getAssignedMemberIds } from '@/helpers/plan/planItems';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlanItem } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { AppBar } from '@/shared/components/AppBar';
import { Avatar } from '@/shared/components/Avatar';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Note } from '@/shared/components/Note';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SkeletonCards } from '@/shared/components/Skeleton';

import { CHIP_AVATAR_SIZE } from './AssigneePicker';
import { ProposalTimeline } from './ProposalTimeline';
import { useDayPlan, type DayPlan } from './useDayPlan';
import { useOpenPlan } from './useOpenPlan';
import { usePlanEditor } from './usePlanEditor';
import { usePlanProposal } from './usePlanProposal';

function createItems({ date, children }: DayPlan, visits: ProposedVisit[]): PlanItem[] {
  return visits.flatMap(({ activity, startTime, childIds }) =>
    getAssignedMemberIds(childIds, children.length).map((memberId) =>
      createActivityItem(activity, { id: randomUUID(), date, startTime, memberId }),
    ),
  );
}

export function PlanMyDay({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openPlan = useOpenPlan();
  // While saving, the plan already shows the new items, from which a different proposal would follow.
  const [acceptedPlan, setAcceptedPlan] = useState<DayPlan>();
  const latestPlan = useDayPlan(date);
  const plan = acceptedPlan ?? latestPlan;
  const { blockingQuery, sessions, session, selectSession, childIds, selectChildren, visits } = usePlanProposal(plan);
  const { saveEdit } = usePlanEditor(plan);
  const header = <AppBar title={t('plan.myDay.title')} />;

  async function acceptProposal(): Promise<void> {
    setAcceptedPlan(plan);
    const successMessage = t('plan.myDay.added', { count: visits.length });
    if (await saveEdit({ savedItems: createItems(plan, visits), successMessage })) {
      playHaptic('success');
      openPlan(date);
    } else {
      setAcceptedPlan(undefined);
    }
  }

  if (blockingQuery) {
    return (
      <Screen header={header}>
        <QueryFallback query={blockingQuery} skeleton={<SkeletonCards count={6} thumbnailSize={56} />} />
      </Screen>
    );
  }
  if (plan.children.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="empty-children"
          title={t('plan.myDay.noChildrenTitle')}
          message={t('plan.myDay.noChildrenBody')}
          action={{ label: t('plan.myDay.addChild'), onPress: () => navigation.navigate('ChildForm', {}) }}
        />
      </Screen>
    );
  }
  if (!session) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="empty-tickets"
          title={t('plan.myDay.noSessionsTitle')}
          message={t('plan.myDay.noSessionsBody')}
          action={{ label: t('ui.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={t('plan.myDay.discard')}
            isDisabled={acceptedPlan !== undefined}
            style={styles.discard}
            onPress={() => navigation.goBack()}
          />
          {visits.length > 0 && (
            <Button
              label={t('plan.myDay.accept', { count: visits.length })}
              isBusy={acceptedPlan !== undefined}
              isDisabled={!isOnline}
              style={styles.accept}
              onPress={() => void acceptProposal()}
            />
          )}
        </View>
      }
    >
      <OfflineBanner message={t('plan.needsConnection')} />
      <SectionHeader title={t('plan.whoIsGoing')} />
      <ChipRow isWrapping>
        {plan.children.map(({ id, name, avatarId }) => {
          const isSelected = childIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              leading={<Avatar avatarId={avatarId} size={CHIP_AVATAR_SIZE} />}
              trailingIcon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() =>
                selectChildren(isSelected ? childIds.filter((childId) => childId !== id) : [...childIds, id])
              }
            />
          );
        })}
      </ChipRow>
      <SectionHeader title={t('plan.myDay.session')} caption={formatDate(date, 'long')} />
      <ChipRow isWrapping>
        {sessions.map(({ id, startTime, endTime }) => (
          <Chip
            key={id}
            label={formatTimeRange({ startTime, endTime })}
            isSelected={id === session.id}
            onPress={() => selectSession(id)}
          />
        ))}
      </ChipRow>
      <SectionHeader title={t('plan.myDay.proposal')} />
      {visits.length === 0 ? (
        <Banner message={childIds.length === 0 ? t('plan.myDay.chooseChild') : t('plan.myDay.nothingFits')} />
      ) : (
        <>
          <Note icon="auto-fix" text={t('plan.myDay.explanation')} />
          <ProposalTimeline plan={plan} visits={visits} />
          <Note text={t('plan.notReservation')} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  discard: { flexGrow: 1 },
  accept: { flexGrow: 8 },
});
