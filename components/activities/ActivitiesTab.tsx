import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventList } from '@/components/events/EventList';
import { MyPlan } from '@/components/plan/MyPlan';
import { spacing } from '@/constants/theme';
import { TabHeader } from '@/shared/components/AppBar';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import { JobList } from './JobList';

const SEGMENTS = ['jobs', 'events', 'plan'] as const;

export interface ActivitiesTabState {
  segment?: (typeof SEGMENTS)[number];
  /** The plan item whose sheet is open. */
  planItemId?: string;
}

interface ActivitiesTabProps extends ActivitiesTabState {
  onChange: (changes: ActivitiesTabState) => void;
}

export function ActivitiesTab({ segment = 'jobs', planItemId, onChange }: ActivitiesTabProps): ReactElement {
  const { t } = useTranslation();
  const showSegment = (value: ActivitiesTabState['segment']): void =>
    onChange({ segment: value, planItemId: undefined });

  return (
    <ScreenFrame header={<TabHeader title={t('common.tabs.Activities')} />}>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`activities.segments.${value}`) }))}
        value={segment}
        onChange={showSegment}
        style={styles.segments}
      />
      {segment === 'jobs' && <JobList />}
      {segment === 'events' && <EventList onBrowseJobs={() => showSegment('jobs')} />}
      {segment === 'plan' && (
        <MyPlan
          openItemId={planItemId}
          onOpenItem={(itemId) => onChange({ planItemId: itemId })}
          onBrowseJobs={() => showSegment('jobs')}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
