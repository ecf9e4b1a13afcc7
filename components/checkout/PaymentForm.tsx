import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order, PaymentMethod } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Note } from '@/shared/components/Note';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';

import { EntryGrantBanner } from './EntryGrantBanner';
import { OrderSummary } from './OrderSummary';
import { PaymentErrorBanner } from './PaymentErrorBanner';
import { PaymentFailedSheet } from './PaymentFailedSheet';
import { PaymentMethodPicker } from './PaymentMethodPicker';
import type { Payment } from './usePayment';

interface PaymentFormProps {
  order: Order;
  payment: Payment;
  paymentMethods: PaymentMethod[];
  onOrderChange: (orderId: string) => void;
  onChangeTickets: () => void;
}

/** A retry charges only the card that failed. Any other case, such as a bank's verification, needs the card form. */
function findRetryMethod({ card, failureReason }: Order, paymentMethods: PaymentMethod[]): PaymentMethod | undefined {
  if (failureReason === 'card_authentication_required') {
    return undefined;
  }
  return paymentMethods.find(({ brand, last4 }) => brand === card?.brand && last4 === card.last4);
}

export function PaymentForm({
  order,
  payment,
  paymentMethods,
  onOrderChange,
  onChangeTickets,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  const [choice, setChoice] = useState<{ paymentMethodId: string | undefined }>();
  const [dismissedOrderId, setDismissedOrderId] = useState<string>();

  const selectedMethod = paymentMethods.find((method) =>
    choice ? method.id === choice.paymentMethodId : method.isDefault,
  );
  const retryMethod = findRetryMethod(order, paymentMethods);
  const isBusy = payment.isBusy || order.status === 'paid';
  const isCancelled = order.failureReason === 'cancelled';
  const hasNewFailure = order.status === 'failed' && !isCancelled && !isBusy && order.id !== dismissedOrderId;

  function pay(paymentMethodId: string | undefined): void {
    setChoice({ paymentMethodId });
    if (order.status === 'failed') {
      setDismissedOrderId(order.id);
    }
    void payment.pay(order, paymentMethodId);
  }

  function openOrder(orderId: string): void {
    payment.clearError();
    onOrderChange(orderId);
  }

  const securityNote = <Note icon="shield-check-outline" text={t('shop.checkout.security')} isCaption />;

  function renderFooterNotice(): ReactElement | null {
    if (payment.error !== undefined && !hasNewFailure) {
      return <PaymentErrorBanner error={payment.error} onOpenOrder={openOrder} onChooseSession={onChangeTickets} />;
    }
    if (payment.hasTotalChanged) {
      return <Banner tone="warning" message={t('shop.checkout.totalChanged')} />;
    }
    return isNarrow ? null : securityNote;
  }

  return (
    <Screen
      header={<AppBar title={t('shop.checkout.title')} />}
      footer={
        <>
          {renderFooterNotice()}
          <Button
            label={t('shop.checkout.pay', { amount: formatMoney(order.totalTRY) })}
            icon="lock-outline"
            isDisabled={!isOnline}
            isBusy={isBusy}
            onPress={() => pay(selectedMethod?.id)}
          />
        </>
      }
    >
      <OfflineBanner message={t('shop.offline')} />
      {isCancelled && !isBusy && (
        <Banner tone="warning" icon="information-outline" message={t('shop.checkout.cancelled')} />
      )}
      <OrderSummary
        order={order}
        action={
          <Button
            label={t('shop.checkout.change')}
            variant="tonal"
            isCompact
            isDisabled={isBusy}
            onPress={onChangeTickets}
          />
        }
      />
      <PaymentMethodPicker
        paymentMethods={paymentMethods}
        selectedId={selectedMethod?.id}
        isDisabled={isBusy}
        onSelect={(paymentMethodId) => setChoice({ paymentMethodId })}
      />
      <EntryGrantBanner order={order} />
      {isNarrow && securityNote}
      {hasNewFailure && (
        <PaymentFailedSheet
          order={order}
          onRetry={() => pay(retryMethod?.id)}
          onUseAnotherCard={retryMethod && (() => pay(undefined))}
          onChooseSession={() => {
            setDismissedOrderId(order.id);
            onChangeTickets();
          }}
          onClose={() => setDismissedOrderId(order.id)}
        />
      )}
    </Screen>
  );
}
