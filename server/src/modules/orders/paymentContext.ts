import { subHours } from 'date-fns/subHours';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { DECLINE_REASONS } from '../../integrations/payments/PaymentProcessor.js';
import { paymentMethods } from '../payments/tables.js';
import { sessions } from '../sessions/tables.js';
import type { OrderViewer } from './readOrders.js';
import { orders } from './tables.js';

const pendingOrders = alias(orders, 'pending_orders');

const selectPaymentContext = definePreparedQuery('select_order_payment_context', (database) =>
  database
    .select({
      order: {
        id: orders.id,
        status: orders.status,
        sessionId: orders.sessionId,
        seatCount: orders.seatCount,
        totalKurus: orders.totalKurus,
        expiresAt: orders.expiresAt,
      },
      session: { endsAt: sessions.endsAt, cancelledAt: sessions.cancelledAt },
      card: { token: paymentMethods.token, brand: paymentMethods.brand, last4: paymentMethods.last4 },
      pendingOrder: { id: pendingOrders.id, chargeId: pendingOrders.chargeId },
      lastHourDeclineCount: sql`(
        SELECT count(*) FROM ${orders} AS declined
        WHERE declined.family_id = ${orders.familyId} AND declined.failed_at > ${sql.placeholder('hourAgo')}
          AND declined.failure_reason IN ${DECLINE_REASONS})`.mapWith(Number),
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .leftJoin(
      paymentMethods,
      and(
        eq(paymentMethods.id, sql.placeholder('paymentMethodId')),
        eq(paymentMethods.userId, sql.placeholder('userId')),
      ),
    )
    .leftJoin(pendingOrders, and(eq(pendingOrders.familyId, orders.familyId), sql`${pendingOrders.status} = 'pending'`))
    .where(and(eq(orders.id, sql.placeholder('orderId')), eq(orders.familyId, sql.placeholder('familyId')))),
);

export type PaymentContext = Awaited<ReturnType<typeof selectPaymentContext>>[number];

/** Reads in one round trip all that decides whether a payment may start. */
export async function findPaymentContext(
  database: Database,
  viewer: OrderViewer,
  request: { orderId: string; paymentMethodId: string | null },
  now: Date,
): Promise<PaymentContext | undefined> {
  const [context] = await selectPaymentContext(database, { ...viewer, ...request, hourAgo: subHours(now, 1) });
  return context;
}
