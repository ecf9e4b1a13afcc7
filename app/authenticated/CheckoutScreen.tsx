import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Checkout } from '@/components/checkout/Checkout';

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactElement {
  return (
    <Checkout
      orderId={route.params.orderId}
      onOrderChange={(orderId) => navigation.setParams({ orderId })}
      onChangeTickets={() => navigation.popTo('TicketShop')}
      onPaid={(paidOrderId) => navigation.popTo('Tabs', { screen: 'Tickets', params: { paidOrderId } })}
    />
  );
}
