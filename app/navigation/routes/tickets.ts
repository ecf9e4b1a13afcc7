import { OrderReceiptScreen } from '@/app/authenticated/OrderReceiptScreen';
import { OrdersScreen } from '@/app/authenticated/OrdersScreen';
import { TicketPagerScreen } from '@/app/authenticated/TicketPagerScreen';
import { TicketsScreen } from '@/app/authenticated/TicketsScreen';

import type { StackScreens, TabScreens } from '../types';

export type TicketsTabParamList = { Tickets: { paidOrderId?: string } | undefined };

export type TicketsParamList = {
  TicketPager: { orderId: string; ticketId?: string };
  Orders: undefined;
  OrderReceipt: { orderId: string };
};

export const ticketsTabScreens: TabScreens<TicketsTabParamList> = { Tickets: { component: TicketsScreen } };

export const ticketsScreens: StackScreens<TicketsParamList> = {
  TicketPager: { component: TicketPagerScreen, options: { animation: 'slide_from_bottom' } },
  Orders: { component: OrdersScreen },
  OrderReceipt: { component: OrderReceiptScreen },
};
