import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { Card } from '@/shared/components/Card';
import { LimitBar } from '@/shared/components/LimitBar';
import { Text } from '@/shared/components/Text';

interface SpendingCardProps {
  spentTodayTRY: number;
  /** Null without a limit. */
  spendLimitDaily: number | null;
}

export function SpendingCard({ spentTodayTRY, spendLimitDaily }: SpendingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasLimit = spendLimitDaily !== null;

  return (
    <Card padding={14}>
      <View accessible style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{t(hasLimit ? 'payments.spending.remaining' : 'payments.spending.today')}</Text>
          <Text variant="title">
            {formatMoney(hasLimit ? Math.max(0, spendLimitDaily - spentTodayTRY) : spentTodayTRY)}
          </Text>
        </View>
        {hasLimit && (
          <>
            <LimitBar spent={spentTodayTRY} limit={spendLimitDaily} />
            <Text variant="caption" color="onSurfaceVariant">
              {t('payments.spending.ofLimit', {
                spent: formatMoney(spentTodayTRY),
                limit: formatMoney(spendLimitDaily),
              })}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
