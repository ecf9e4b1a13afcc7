import type { StackScreens } from '../types';

export type PaymentsParamList = {
  PayInVenue: undefined;
  MemberPurchases: { memberId: string };
  PurchaseReceipt: { purchaseId: string };
  SavedCards: undefined;
};

export const paymentsScreens: StackScreens<PaymentsParamList> = {};
