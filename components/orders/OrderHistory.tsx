import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyTicketsAction } from '@/components/tickets/useBuyTicketsAction';
import { VisitRow } from '@/components/tickets/VisitRow';
import { useGetOrders } from '@/hooks/apis/orders/useGetOrders';
import { useFormatters } from '@/hooks/useFormatters';
import type { Order } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { EmptyState } from '@/shared/components/EmptyState';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { PagedList } from '@/shared/components/PagedList';
import { ScreenFrame } from '@/shared/components/ScreenFrame';

import { OrderStatusTag } from './OrderStatusTag';

function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const ticketCount = order.lines.reduce((count, line) => count + line.qty, 0);

  return (
    <VisitRow
      date={order.session.date}
      dateTone={order.status === 'paid' ? 'primary' : 'neutral'}
      title={formatMoney(order.totalTRY)}
      subtitle={`${t('tickets.ticketCount', { count: ticketCount })} · ${order.orderNumber}`}
      statusTag={<OrderStatusTag status={order.status} />}
      onPress={() => navigation.navigate('OrderReceipt', { orderId: order.id })}
    />
  );
}

export function OrderHistory(): ReactElement {
  const { t } = useTranslation();
  const query = useGetOrders();
  const buyAction = useBuyTicketsAction();

  return (
    <ScreenFrame header={<AppBar title={t('tickets.orders.title')} />}>
      <PagedList
        query={query}
        renderRow={(order) => <OrderRow order={order} />}
        listHeader={query.data && <OfflineBanner query={query} />}
        emptyState={
          <EmptyState
            illustration="empty-tickets"
            title={t('tickets.orders.emptyTitle')}
            message={t('tickets.orders.emptyBody')}
            action={buyAction}
          />
        }
      />
    </ScreenFrame>
  );
}
