import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { hasPendingPayment } from '../payments/chargeOutcome.js';
import { findCharge } from '../payments/charges.js';
import { FORCED_LOOKUP_LIMIT, lookUpCharge, pollCharge } from '../payments/lookUpCharge.js';
import { failDraftOrders, failPendingOrder } from './failOrder.js';
import { readOrder, type OrderViewer } from './readOrders.js';
import type { Order } from './schemas.js';
import { orders } from './tables.js';

/**
 * Looks the payment up first, so an order that has been paid in the meantime stays paid. An unresolved saved-card
 * charge, and a payment that the processor is still deciding, keep the order pending.
 */
export async function abandonPayment(dependencies: Dependencies, chargeId: string): Promise<void> {
  const { clock, database } = dependencies;
  const charge = await findCharge(database, chargeId);
  if (charge?.method !== 'hosted_form') return pollCharge(dependencies, chargeId);

  await dependencies.rateLimiter.consume(FORCED_LOOKUP_LIMIT, chargeId);
  const payments = await lookUpCharge(dependencies, charge);
  if (!payments) throw new ApiError('processor_unavailable');
  if (hasPendingPayment(payments)) return;

  await runTransaction(database, (transaction) =>
    failPendingOrder(transaction, eq(orders.chargeId, chargeId), 'cancelled', clock.now()),
  );
}

export async function cancelOrder(dependencies: Dependencies, viewer: OrderViewer, orderId: string): Promise<Order> {
  const { clock, database } = dependencies;
  const order = await readOrder(database, viewer, orderId);

  if (order.status === 'draft') await failDraftOrders(database, eq(orders.id, orderId), 'cancelled', clock.now());
  if (order.status === 'pending' && order.paymentRef) await abandonPayment(dependencies, order.paymentRef);
  return readOrder(database, viewer, orderId);
}
