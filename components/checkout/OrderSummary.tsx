import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Order } from '@/services/api/generated';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Skyline } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

interface OrderSummaryProps {
  order: Order;
  /** Shown beside the date, or below it when both do not fit. */
  action?: ReactNode;
}

export function OrderSummary({ order, action }: OrderSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, localize } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { date, startTime, endTime } = order.session;

  return (
    <Card padding={0}>
      {!isNarrow && <Skyline />}
      <View style={styles.body}>
        <View style={[styles.row, styles.wrappingRow]}>
          <View accessible style={styles.session}>
            <Text variant="heading">{formatDate(date, 'long')}</Text>
            <Text variant="small" color="onSurfaceVariant">
              {t('shop.checkout.session', { startTime, endTime })}
            </Text>
          </View>
          {action}
        </View>
        <Divider isDashed />
        <View style={styles.lines}>
          {order.lines.map((line) => (
            <View key={line.ticketTypeId} accessible style={styles.row}>
              <Text color="onSurfaceVariant" style={styles.label}>
                {`${line.qty} × ${localize(line.name)}`}
              </Text>
              <Text variant="bodyStrong">{formatMoney(line.qty * line.unitPriceTRY)}</Text>
            </View>
          ))}
        </View>
        <Divider />
        <View accessible style={[styles.row, styles.wrappingRow]}>
          <View>
            <Text variant="bodyStrong">{t('shop.checkout.total')}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('shop.checkout.vatIncluded')}
            </Text>
          </View>
          <Text variant="title">{formatMoney(order.totalTRY)}</Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 14, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  session: { flexShrink: 1 },
  label: { flex: 1 },
  lines: { gap: spacing.sm },
});
