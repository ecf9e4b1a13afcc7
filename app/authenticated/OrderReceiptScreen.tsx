import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { OrderReceipt } from '@/components/orders/OrderReceipt';

export function OrderReceiptScreen({ route }: ScreenProps<'OrderReceipt'>): ReactElement {
  return <OrderReceipt orderId={route.params.orderId} />;
}
