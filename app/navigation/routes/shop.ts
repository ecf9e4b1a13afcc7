import type { StackScreens } from '../types';

export type ShopParamList = {
  TicketShop: undefined;
  Checkout: { orderId: string };
};

export const shopScreens: StackScreens<ShopParamList> = {};
