import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatCard } from '@/helpers/formatting/formatCard';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import { isSessionRefusal } from '@/helpers/ticket-shop/orderRules';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order } from '@/services/api/generated';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';

interface PaymentFailedSheetProps {
  order: Order;
  onRetry: () => void;
  /** Undefined when a retry opens the card form anyway. */
  onUseAnotherCard: (() => void) | undefined;
  onChooseSession: () => void;
  onClose: () => void;
}

export function PaymentFailedSheet({
  order,
  onRetry,
  onUseAnotherCard,
  onChooseSession,
  onClose,
}: PaymentFailedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const reason = order.failureReason ?? 'card_declined';
  const isSessionFailure = isSessionRefusal(reason);
  const details = isSessionFailure
    ? [formatDate(order.session.date, 'long'), formatTimeRange(order.session)]
    : [order.card && formatCard(order.card), formatMoney(order.totalTRY)];

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      illustration="payment-failed"
      title={t('shop.failed.title')}
      message={t('shop.failed.notCharged')}
    >
      <Banner tone="error" title={t(`shop.failed.reasons.${reason}`)} message={details.filter(Boolean).join(' · ')} />
      {isSessionFailure ? (
        <Button label={t('shop.failed.chooseSession')} icon="calendar-month-outline" onPress={onChooseSession} />
      ) : (
        <View style={styles.actions}>
          <Button label={t('ui.tryAgain')} icon="refresh" isDisabled={!isOnline} onPress={onRetry} />
          {onUseAnotherCard && (
            <Button
              label={t('shop.checkout.useAnotherCard')}
              variant="tonal"
              isDisabled={!isOnline}
              onPress={onUseAnotherCard}
            />
          )}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
