import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { WalletVisit } from '@/services/api/generated';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

const MAX_VISIT_COUNT = 4;
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 2;

const SERIES = [
  { name: 'earned', color: 'primary' },
  { name: 'spent', color: 'tertiary' },
] as const;

function VisitColumn({ visit, maxAmount }: { visit: WalletVisit; maxAmount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatNumber } = useFormatters();
  const dateLabel = visit.date === toVenueDate(useNow()) ? t('common.today') : formatDate(visit.date, 'short');

  return (
    <View
      accessible
      role="img"
      aria-label={t('wallets.chart.visit', { date: dateLabel, earned: visit.earned, spent: visit.spent })}
      style={styles.column}
    >
      <View style={[styles.bars, { borderColor: colors.outlineVariant }]}>
        {SERIES.map(({ name, color }) => (
          <View key={name} style={styles.series}>
            <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
              {formatNumber(visit[name])}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (visit[name] / maxAmount) * MAX_BAR_HEIGHT),
                  backgroundColor: colors[color],
                },
              ]}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.3}>
        {dateLabel}
      </Text>
    </View>
  );
}

/** `visits` run from oldest to newest. */
export function VisitChart({ visits }: { visits: WalletVisit[] }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const shownVisits = visits.slice(-MAX_VISIT_COUNT);
  const maxAmount = Math.max(1, ...shownVisits.flatMap((visit) => [visit.earned, visit.spent]));

  if (shownVisits.length === 0) {
    return null;
  }
  return (
    <Card padding={14} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {shownVisits.length === 1
            ? t('wallets.chart.latestVisit')
            : t('wallets.chart.latestVisits', { visitCount: shownVisits.length })}
        </Text>
        <View aria-hidden style={styles.legend}>
          {SERIES.map(({ name, color }) => (
            <View key={name} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="caption" color="onSurfaceVariant">
                {t(`wallets.chart.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.columns}>
        {shownVisits.map((visit) => (
          <VisitColumn key={visit.date} visit={visit} maxAmount={maxAmount} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', gap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
  },
  series: { alignItems: 'center', gap: 2 },
  bar: { width: 22, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
});
