import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, sql } from 'drizzle-orm';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { closeUnsentCharge, HOSTED_FORM_MINUTES, insertCharge } from '../payments/charges.js';
import type { Charge } from '../payments/tables.js';
import { completeOrder } from './completeOrder.js';
import type { PaymentContext } from './paymentContext.js';
import { releaseSeats, reserveSeats } from './seats.js';
import { orders } from './tables.js';

/** Rolls the new charge back when a concurrent request has already started or ended the order. */
class OrderNotDraftError extends Error {}

const markPending = definePreparedQuery('mark_order_pending', (database) =>
  database
    .update(orders)
    .set({
      status: 'pending',
      userId: sql`${sql.placeholder('userId')}`,
      chargeId: sql`${sql.placeholder('chargeId')}`,
      expiresAt: sql`${sql.placeholder('expiresAt')}`,
    })
    .where(and(eq(orders.id, sql.placeholder('orderId')), sql`${orders.status} = 'draft'`)),
);

/** Reserves the seats and returns the charge to send. Returns null for a free order and for one that is no draft. */
export async function startPayment(
  { database, clock }: DatabaseDependencies,
  userId: string,
  { order, card }: PaymentContext,
  idempotency: IdempotentRequest | null,
): Promise<Charge | null> {
  const now = clock.now();
  const { id: orderId, totalKurus: amountKurus } = order;

  try {
    return await runTransaction(database, async (transaction) => {
      // The order's status decides whether a replay charges. The key only detects its reuse with another body.
      await claimIdempotencyKey(transaction, idempotency, orderId);
      const charge =
        amountKurus > 0 ? await insertCharge(transaction, { purpose: 'order', userId, amountKurus, card, now }) : null;

      const expiresAt = addMinutes(now, HOSTED_FORM_MINUTES);
      const { rowCount } = await markPending(transaction, { orderId, userId, chargeId: charge?.id ?? null, expiresAt });
      if (rowCount === 0) throw new OrderNotDraftError();

      if (!charge) await completeOrder(transaction, { orderId }, now);
      await reserveSeats(transaction, order.sessionId, order.seatCount);
      return charge;
    });
  } catch (error) {
    if (error instanceof OrderNotDraftError) return null;
    throw error;
  }
}

/** Returns the order to `draft` when the processor took no request, so that the same order can be paid again. */
export function revertPayment(
  { database }: DatabaseDependencies,
  { order }: PaymentContext,
  chargeId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const [revertedOrder] = await transaction
      .update(orders)
      .set({ status: 'draft', chargeId: null, expiresAt: order.expiresAt })
      .where(and(eq(orders.chargeId, chargeId), eq(orders.status, 'pending')))
      .returning({ familyId: orders.familyId });
    await closeUnsentCharge(transaction, chargeId);
    if (!revertedOrder) return;

    const { familyId } = revertedOrder;
    if (familyId) await publishUpdate(transaction, { type: 'parents', familyId }, ['orders']);
    await releaseSeats(transaction, order.sessionId, order.seatCount);
  });
}
