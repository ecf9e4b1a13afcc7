import type { ReactElement } from 'react';

import { OrderHistory } from '@/components/orders/OrderHistory';

export function OrdersScreen(): ReactElement {
  return <OrderHistory />;
}
