import { MemberPurchasesScreen } from '@/app/authenticated/MemberPurchasesScreen';
import { PayInVenueScreen } from '@/app/authenticated/PayInVenueScreen';
import { PurchaseReceiptScreen } from '@/app/authenticated/PurchaseReceiptScreen';
import { SavedCardsScreen } from '@/app/authenticated/SavedCardsScreen';

import type { StackScreens } from '../types';

export type PaymentsParamList = {
  PayInVenue: undefined;
  MemberPurchases: { memberId: string };
  PurchaseReceipt: { purchaseId: string };
  SavedCards: undefined;
};

export const paymentsScreens: StackScreens<PaymentsParamList> = {
  PayInVenue: { component: PayInVenueScreen },
  MemberPurchases: { component: MemberPurchasesScreen },
  PurchaseReceipt: { component: PurchaseReceiptScreen },
  SavedCards: { component: SavedCardsScreen },
};
