import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { convertToLira } from '../../common/money.js';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { emailJob } from '../notifications/emailJob.js';
import { notifyFamily } from '../notifications/notifyUsers.js';
import { requestChargeRefund } from '../payments/refunds.js';
import { sessions } from '../sessions/tables.js';
import { tickets } from '../tickets/tables.js';
import { createRefundNotice } from './messages.js';
import { formatOrderNumber } from './orderNumber.js';
import type { VenueOrder } from './schemas.js';
import { releaseSeats } from './seats.js';
import { orders, type OrderRow } from './tables.js';

/** Refunds the whole order if it is paid: voids its tickets, frees its seats and tells the family. */
export async function refundPaidOrder(
  transaction: Transaction,
  orderId: string,
  refundNote: string | null,
  now: Date,
): Promise<void> {
  const [order] = await transaction
    .update(orders)
    .set({ status: 'refunded', refundedAt: now, refundNote })
    .where(and(eq(orders.id, orderId), eq(orders.status, 'paid')))
    .returning();
  if (!order) return;

  if (order.chargeId) await requestChargeRefund(transaction, order.chargeId, 'order_refund', now);
  // A ticket with status `void` has already freed its seat.
  const refundedTickets = await transaction
    .update(tickets)
    .set({ status: 'refunded' })
    .where(and(eq(tickets.orderId, orderId), inArray(tickets.status, ['valid', 'used'])))
    .returning({ id: tickets.id });

  const session = getFirstRow(await transaction.select().from(sessions).where(eq(sessions.id, order.sessionId)));
  const { message, email } = createRefundNotice(order, session);
  if (order.userId) await emailJob.enqueue(transaction, { userId: order.userId, content: email });
  if (order.familyId) {
    await notifyFamily(transaction, order.familyId, message, now);
    await publishUpdate(transaction, { type: 'family', familyId: order.familyId }, ['tickets', 'orders']);
  }
  await releaseSeats(transaction, order.sessionId, refundedTickets.length);
}

function serializeVenueOrder(order: OrderRow): VenueOrder {
  return {
    id: order.id,
    orderNumber: formatOrderNumber(order.sequenceNumber),
    sessionId: order.sessionId,
    status: order.status,
    totalTRY: convertToLira(order.totalKurus),
    refundedAt: order.refundedAt?.toISOString() ?? null,
  };
}

/** Refunding a refunded order returns it and refunds nothing. */
export function refundOrder(
  { database, clock }: DatabaseDependencies,
  { orderId, reason }: { orderId: string; reason: string },
  idempotency: IdempotentRequest | null,
): Promise<VenueOrder> {
  return runTransaction(database, async (transaction) => {
    await claimIdempotencyKey(transaction, idempotency, orderId);
    await refundPaidOrder(transaction, orderId, reason, clock.now());

    const [order] = await transaction.select().from(orders).where(eq(orders.id, orderId));
    if (!order) throw new ApiError('not_found', { orderId });
    if (order.status !== 'refunded') throw new ApiError('order_not_refundable', { orderId, status: order.status });
    return serializeVenueOrder(order);
  });
}

/** Customers quote the order number, while a refund takes the id. */
export async function getVenueOrder({ database }: DatabaseDependencies, sequenceNumber: number): Promise<VenueOrder> {
  const [order] = await database.select().from(orders).where(eq(orders.sequenceNumber, sequenceNumber));
  if (!order) throw new ApiError('not_found', { orderNumber: formatOrderNumber(sequenceNumber) });
  return serializeVenueOrder(order);
}
