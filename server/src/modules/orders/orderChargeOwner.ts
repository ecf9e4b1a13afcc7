import { eq } from 'drizzle-orm';
import type { ChargeOwner } from '../payments/chargeOwner.js';
import { completeOrder } from './completeOrder.js';
import { failPendingOrder } from './failOrder.js';
import { orders } from './tables.js';

export const orderChargeOwner: ChargeOwner = {
  acceptPayment: (transaction, charge, now) => completeOrder(transaction, { chargeId: charge.id }, now),
  async rejectPayment(transaction, charge, reason, now) {
    await failPendingOrder(transaction, eq(orders.chargeId, charge.id), reason, now);
  },
};
