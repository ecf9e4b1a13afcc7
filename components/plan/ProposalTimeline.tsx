import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ProposedVisit } from '@/helpers/plan/generatePlan';
import { createActivityItem } from '@/helpers/plan/planItems';
import type { PlanChild } from '@/helpers/plan/warnings';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlanItem } from '@/services/api/generated';
import { Card } from '@/shared/components/Card';
import { MinoTag } from '@/shared/components/Mino';
import { Text } from '@/shared/components/Text';

import { Attendees } from './Attendees';
import { LocationPortrait } from './LocationPortrait';
import { TimelineRow } from './TimelineRow';
import type { DayPlan } from './useDayPlan';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

const PORTRAIT_SIZE = 56;

interface ProposalRow {
  item: PlanItem;
  attendees: PlanChild[];
  /** Undefined for an item that is in the plan already. */
  visit?: ProposedVisit;
}

function listRows({ date, items, children }: DayPlan, visits: ProposedVisit[]): ProposalRow[] {
  const existingRows = items.map((item) => ({ item, attendees: children.filter(({ id }) => id === item.memberId) }));
  const proposedRows = visits.map((visit) => {
    const { activity, startTime, childIds } = visit;
    const item = createActivityItem(activity, { id: `${activity.id} ${startTime}`, date, startTime, memberId: null });
    return { item, visit, attendees: children.filter(({ id }) => childIds.includes(id)) };
  });
  return [...existingRows, ...proposedRows].sort((first, second) =>
    first.item.startTime.localeCompare(second.item.startTime),
  );
}

export function ProposalTimeline({ plan, visits }: { plan: DayPlan; visits: ProposedVisit[] }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const rows = listRows(plan, visits);

  return (
    <View>
      {rows.map(({ item, attendees, visit }, index) => (
        <TimelineRow key={item.id} startTime={item.startTime} endTime={item.endTime} isLast={index === rows.length - 1}>
          <Card
            padding={spacing.sm}
            tone={visit ? undefined : 'neutral'}
            testID={visit && 'proposed-visit'}
            style={styles.card}
          >
            {!isNarrow && <LocationPortrait {...item} size={PORTRAIT_SIZE} />}
            <View style={styles.text}>
              {!visit && (
                <Text variant="captionStrong" tone="primary">
                  {t('plan.myDay.alreadyPlanned')}
                </Text>
              )}
              <View style={styles.titleRow}>
                <Text variant="bodyStrong" style={styles.title}>
                  {localize(item.title)}
                </Text>
                {visit && visit.activity.currencyDelta !== 0 && (
                  <MinoTag amount={visit.activity.currencyDelta} isSigned />
                )}
              </View>
              <Attendees attendees={attendees} />
            </View>
          </Card>
        </TimelineRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  title: { flexShrink: 1 },
});
