import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { emailJob } from '../notifications/emailJob.js';
import { insertUserNotification } from '../notifications/notifyUsers.js';
import { sessions } from '../sessions/tables.js';
import { issueTickets } from '../tickets/issueTickets.js';
import { createPaidNotice } from './messages.js';
import { orderHolders, orders } from './tables.js';

/** The join with `orderHolders` leaves out an order whose family has been deleted: nobody could use its tickets. */
const markPaid = definePreparedQuery('mark_order_paid', (database) =>
  database
    .update(orders)
    .set({ status: 'paid', paidAt: sql`${sql.placeholder('now')}` })
    .from(sessions)
    .innerJoin(orderHolders, sql`true`)
    .where(
      and(
        sql`(${orders.chargeId} = ${sql.placeholder('chargeId')} OR ${orders.id} = ${sql.placeholder('orderId')})`,
        sql`${orders.status} = 'pending'`,
        eq(sessions.id, orders.sessionId),
        eq(orderHolders.orderId, orders.id),
      ),
    )
    .returning({
      id: orders.id,
      sequenceNumber: orders.sequenceNumber,
      userId: orders.userId,
      lines: orders.lines,
      totalKurus: orders.totalKurus,
      familyId: orderHolders.familyId,
      holdersByLine: orderHolders.holdersByLine,
      date: sessions.date,
      startTime: sessions.startTime,
      endTime: sessions.endTime,
    }),
);

/** Marks a pending order as paid and issues its tickets. Returns false when no such order is pending. */
export async function completeOrder(
  transaction: Transaction,
  key: { chargeId: string } | { orderId: string },
  now: Date,
): Promise<boolean> {
  const [order] = await markPaid(transaction, { chargeId: null, orderId: null, ...key, now });
  if (!order) return false;

  await issueTickets(transaction, order);
  if (order.userId) {
    const { message, email } = createPaidNotice(order, order);
    await insertUserNotification(transaction, order.userId, message, now);
    await emailJob.enqueue(transaction, { userId: order.userId, content: email });
  }
  await publishUpdate(transaction, { type: 'family', familyId: order.familyId }, [
    'tickets',
    'orders',
    'notifications',
  ]);
  return true;
}
