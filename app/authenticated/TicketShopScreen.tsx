import type { ReactElement } from 'react';

import { TicketShop } from '@/components/ticket-shop/TicketShop';

export function TicketShopScreen(): ReactElement {
  return <TicketShop />;
}
