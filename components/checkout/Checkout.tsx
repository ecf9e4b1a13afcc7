import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';
import { useGetPaymentMethods } from '@/hooks/apis/paymentMethods/useGetPaymentMethods';
import { AppBar } from '@/shared/components/AppBar';
import { QueryFallback, UnavailableState } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton, SkeletonCards } from '@/shared/components/Skeleton';

import { PaymentForm } from './PaymentForm';
import { PendingPayment } from './PendingPayment';
import { useOrderSettlement } from './useOrderSettlement';
import { usePayment } from './usePayment';

const SKELETON = (
  <>
    <Skeleton height={300} radius={radii.card} />
    <SkeletonCards count={2} thumbnailSize={44} />
  </>
);

interface CheckoutProps {
  orderId: string;
  onOrderChange: (orderId: string) => void;
  onChangeTickets: () => void;
  onPaid: (orderId: string) => void;
}

export function Checkout({ orderId, onOrderChange, onChangeTickets, onPaid }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const payment = usePayment(orderId, onOrderChange);
  const paymentMethodsQuery = useGetPaymentMethods();
  const order = payment.orderQuery.data;
  const header = <AppBar title={t('shop.checkout.title')} />;
  // The result waits for the card form to close, because iOS cannot present a sheet over it.
  useOrderSettlement(payment.isBusy ? undefined : order, onPaid);

  if (order && !payment.isBusy && (order.status === 'pending' || payment.isResultUnknown)) {
    return <PendingPayment order={order} error={payment.error} onOpenCardForm={payment.openCardForm} />;
  }
  if (!order || !paymentMethodsQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={order ? paymentMethodsQuery : payment.orderQuery} skeleton={SKELETON} />
      </Screen>
    );
  }
  if (order.status === 'refunded') {
    return (
      <Screen header={header}>
        <UnavailableState />
      </Screen>
    );
  }
  return (
    <PaymentForm
      order={order}
      payment={payment}
      paymentMethods={paymentMethodsQuery.data}
      onOrderChange={onOrderChange}
      onChangeTickets={onChangeTickets}
    />
  );
}
