import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Session } from '@/services/api/generated';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
import { Text } from '@/shared/components/Text';

interface ShopFooterProps {
  session: Session | undefined;
  ticketCount: number;
  totalTRY: number;
  errorMessage: string | undefined;
  isDisabled: boolean;
  isBusy: boolean;
  onCheckout: () => void;
}

export function ShopFooter({
  session,
  ticketCount,
  totalTRY,
  errorMessage,
  isDisabled,
  isBusy,
  onCheckout,
}: ShopFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const summary = session
    ? `${formatDate(session.date, 'weekday')} · ${t('shop.ticketCount', { count: ticketCount })}`
    : t('shop.session.choose');

  return (
    <>
      <FieldError message={errorMessage} />
      <View style={styles.row}>
        <View accessible style={styles.total}>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {summary}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {formatMoney(totalTRY)}
          </Text>
        </View>
        <Button
          label={t('shop.toCheckout')}
          isDisabled={isDisabled}
          isBusy={isBusy}
          onPress={onCheckout}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  total: { flexGrow: 1 },
  button: { flexGrow: 1 },
});
