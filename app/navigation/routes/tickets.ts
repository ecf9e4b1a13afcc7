import type { StackScreens, TabScreens } from '../types';

export type TicketsTabParamList = { Tickets: { paidOrderId?: string } | undefined };

export type TicketsParamList = {
  TicketPager: { orderId: string; ticketId?: string };
  Orders: undefined;
  OrderReceipt: { orderId: string };
};

export const ticketsTabScreens: TabScreens<TicketsTabParamList> = {};

export const ticketsScreens: StackScreens<TicketsParamList> = {};
