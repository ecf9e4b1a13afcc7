import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderSummary } from '@/components/checkout/OrderSummary';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { formatCard } from '@/helpers/formatting/formatCard';
import { useGetOrder } from '@/hooks/apis/orders/useGetOrder';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Order } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { OrderStatusTag } from './OrderStatusTag';

function ReceiptDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatMoney } = useFormatters();
  const { card, failureReason, refundedAt } = order;
  const formatFullDateTime = (instant: string): string => `${formatDate(toVenueDate(instant))}, ${formatTime(instant)}`;

  return (
    <>
      {failureReason && (
        <Banner
          tone="error"
          title={t('tickets.orders.failedTitle')}
          message={t(`shop.failed.reasons.${failureReason}`)}
        />
      )}
      {refundedAt && (
        <Banner
          icon="cash-refund"
          title={t('tickets.orders.refundedTitle', { amount: formatMoney(order.totalTRY) })}
          message={t('tickets.orders.refundedBody')}
        />
      )}
      <OrderSummary order={order} action={<OrderStatusTag status={order.status} />} />
      <ListCard>
        <ListRow icon="pound" tone="primary" title={order.orderNumber} subtitle={t('tickets.orders.number')} />
        <ListRow
          icon="clock-outline"
          tone="science"
          title={formatFullDateTime(order.paidAt ?? order.createdAt)}
          subtitle={t('tickets.orders.date')}
        />
        {card && (
          <ListRow
            icon="credit-card-outline"
            tone="transport"
            title={formatCard(card)}
            subtitle={t('tickets.orders.card')}
          />
        )}
        {refundedAt && (
          <ListRow
            icon="cash-refund"
            tone="warning"
            title={formatFullDateTime(refundedAt)}
            subtitle={t('tickets.orders.refundDate')}
          />
        )}
      </ListCard>
    </>
  );
}

export function OrderReceipt({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useGetOrder(orderId);

  function renderAction(): ReactElement | null {
    switch (query.data?.status) {
      case 'paid':
        return (
          <Button
            icon="qrcode"
            label={t('tickets.orders.showTickets')}
            onPress={() => navigation.navigate('TicketPager', { orderId })}
          />
        );
      case 'pending':
        return (
          <Button
            label={t('tickets.orders.continuePayment')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Checkout', { orderId })}
          />
        );
      default:
        return null;
    }
  }

  return (
    <Screen header={<AppBar title={t('tickets.orders.receipt')} />} footer={renderAction()} onRefresh={query.refetch}>
      <QueryContent query={query}>{(order) => <ReceiptDetails order={order} />}</QueryContent>
    </Screen>
  );
}
