import { CheckoutScreen } from '@/app/authenticated/CheckoutScreen';
import { TicketShopScreen } from '@/app/authenticated/TicketShopScreen';

import type { StackScreens } from '../types';

export type ShopParamList = { TicketShop: undefined; Checkout: { orderId: string } };

export const shopScreens: StackScreens<ShopParamList> = {
  TicketShop: { component: TicketShopScreen },
  Checkout: { component: CheckoutScreen },
};
