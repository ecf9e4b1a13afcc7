import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import type { PlanChild, PlanWarning } from '@/helpers/plan/warnings';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlanItem } from '@/services/api/generated';
import { Appear } from '@/shared/components/Appear';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

import { Attendees, useAttendeeNames } from './Attendees';
import { LocationPortrait } from './LocationPortrait';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useWarningText } from './useWarningText';

const PORTRAIT_SIZE = 56;

interface PlanItemCardProps {
  item: PlanItem;
  attendees: PlanChild[];
  warnings: PlanWarning[];
  onPress: () => void;
  dragHandle?: ReactNode;
}

export function PlanItemCard({ item, attendees, warnings, onPress, dragHandle }: PlanItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { localize } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const attendeeNames = useAttendeeNames(attendees);
  const warningTexts = [...new Set(warnings.map(useWarningText()))];
  const [firstWarning, ...otherWarnings] = warningTexts;
  const title = localize(item.title);
  const hasConflict = warnings.some(({ type }) => type === 'conflict');

  return (
    <Card padding={0} testID="plan-item" style={hasConflict && [styles.conflict, { borderColor: colors.tertiary }]}>
      <View style={styles.row}>
        <PressableScale
          aria-label={[title, formatTimeRange(item), attendeeNames, ...warningTexts].join(', ')}
          onPress={() => onPress()}
          style={[styles.summary, !dragHandle && styles.summaryWithoutHandle]}
        >
          {!isNarrow && <LocationPortrait {...item} size={PORTRAIT_SIZE} />}
          <View style={[styles.text, isNarrow && styles.textWithoutPortrait]}>
            <Text variant="bodyStrong" numberOfLines={2} style={!item.isAvailable && styles.withdrawn}>
              {title}
            </Text>
            <Attendees attendees={attendees} />
          </View>
        </PressableScale>
        {dragHandle}
      </View>
      {firstWarning !== undefined && (
        <Appear aria-hidden style={[styles.warning, { backgroundColor: colors.warningContainer }]}>
          <Icon name="alert" size={16} tone="warning" />
          <Text variant="captionStrong" tone="warning" style={styles.text}>
            {otherWarnings.length === 0
              ? firstWarning
              : `${firstWarning} · ${t('plan.warnings.moreCount', { number: otherWarnings.length })}`}
          </Text>
        </Appear>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  conflict: { borderWidth: 2, borderRadius: radii.card },
  row: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.sm, paddingRight: 0 },
  summaryWithoutHandle: { paddingRight: spacing.sm },
  text: { flex: 1, gap: 2 },
  textWithoutPortrait: { paddingLeft: spacing.xs },
  withdrawn: { textDecorationLine: 'line-through' },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingVertical: 6 },
});
