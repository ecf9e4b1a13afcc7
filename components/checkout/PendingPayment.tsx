import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useCancelOrder } from '@/hooks/apis/orders/useCancelOrder';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/components/Toast';

interface PendingPaymentProps {
  order: Order;
  /** Why the card form did not open. */
  error: unknown;
  onOpenCardForm: (paymentUrl: string) => void;
}

/** An order whose result is not known yet. It offers no way to pay again, so it cannot cause a second charge. */
export function PendingPayment({ order, error, onOpenCardForm }: PendingPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const cancelOrder = useCancelOrder();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { paymentUrl, session } = order;
  const title = t(paymentUrl ? 'shop.pending.formTitle' : 'shop.pending.title');
  useAnnouncement(title);

  function handleCancelResult({ status }: Order): void {
    setIsConfirmingCancel(false);
    if (status === 'pending') {
      showToast({ tone: 'info', message: t('shop.pending.cannotCancel') });
    }
  }

  return (
    <Screen
      header={<AppBar title={t('shop.checkout.title')} />}
      footer={
        paymentUrl && (
          <>
            {error !== undefined && <Banner tone="error" message={getErrorMessage(error)} />}
            <Button
              label={t('shop.pending.openForm')}
              icon="lock-outline"
              isDisabled={!isOnline}
              onPress={() => onOpenCardForm(paymentUrl)}
            />
            <Button
              label={t('shop.pending.cancel')}
              variant="text"
              isDisabled={!isOnline}
              onPress={() => setIsConfirmingCancel(true)}
            />
          </>
        )
      }
    >
      <OfflineBanner message={t('shop.pending.offline')} />
      <View style={styles.content}>
        <View>
          <EmptyState
            illustration="empty-tickets"
            title={title}
            message={t(paymentUrl ? 'shop.pending.formBody' : 'shop.pending.body', {
              time: formatTime(order.expiresAt),
            })}
          />
        </View>
        <ListCard>
          <ListRow
            icon="calendar-heart"
            tone="media"
            title={formatDate(session.date, 'long')}
            subtitle={t('shop.checkout.session', { startTime: session.startTime, endTime: session.endTime })}
          />
          <ListRow
            icon="credit-card-clock-outline"
            tone="primary"
            title={formatMoney(order.totalTRY)}
            subtitle={t(paymentUrl ? 'shop.pending.waitingForCard' : 'shop.pending.waitingForBank')}
            trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
          />
        </ListCard>
      </View>
      <ConfirmSheet
        isOpen={isConfirmingCancel}
        onClose={() => setIsConfirmingCancel(false)}
        title={t('shop.pending.cancelTitle')}
        message={t('shop.pending.cancelBody')}
        confirmLabel={t('shop.pending.confirmCancel')}
        cancelLabel={t('shop.pending.keep')}
        isDanger
        isBusy={cancelOrder.isPending}
        errorMessage={cancelOrder.error ? getErrorMessage(cancelOrder.error) : undefined}
        onConfirm={() => cancelOrder.mutate(order.id, { onSuccess: handleCancelResult })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg },
});
