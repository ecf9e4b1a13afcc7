import { subMinutes } from 'date-fns/subMinutes';
import { sql, type SQL } from 'drizzle-orm';
import type { DatabaseDependencies } from '../../dependencies.js';

/** The scheduled jobs run every minute, so work that has been due for this long is stuck. */
const OVERDUE_MINUTES = 10;
const MAX_REPORTED_ID_COUNT = 20;

export interface InvariantViolation {
  invariant: string;
  rowCount: number;
  ids: string[];
}

/** Each query selects the `id` of every violating row. It is one statement, so concurrent writes cannot mislead it. */
function createViolationQueries(overdueTime: Date): Record<string, SQL> {
  return {
    session_not_oversold: sql`SELECT id FROM sessions WHERE taken_seat_count > capacity`,

    session_seats_match_orders: sql`
      SELECT sessions.id FROM sessions
      LEFT JOIN (
        SELECT session_id, sum(seat_count) AS seat_count FROM (
          SELECT session_id, seat_count FROM orders WHERE status = 'pending'
          UNION ALL
          SELECT session_id, 1 FROM tickets JOIN orders ON orders.id = order_id WHERE tickets.status IN ('valid', 'used')
        ) AS seats GROUP BY session_id
      ) AS held ON held.session_id = sessions.id
      WHERE taken_seat_count <> coalesce(held.seat_count, 0)`,

    reservation_not_leaked: sql`SELECT id FROM orders WHERE status = 'pending' AND expires_at < ${overdueTime}`,

    cancelled_session_has_no_open_order: sql`
      SELECT orders.id FROM orders JOIN sessions ON sessions.id = session_id
      WHERE cancelled_at < ${overdueTime} AND status IN ('pending', 'paid')`,

    order_has_its_tickets_once: sql`
      SELECT orders.id FROM orders LEFT JOIN tickets ON tickets.order_id = orders.id
      GROUP BY orders.id
      HAVING count(tickets.id) <> CASE WHEN orders.status IN ('paid', 'refunded') THEN seat_count ELSE 0 END`,

    refunded_order_admits_nobody: sql`
      SELECT tickets.id FROM tickets JOIN orders ON orders.id = order_id
      WHERE tickets.status <> 'void' AND (orders.status = 'refunded') <> (tickets.status = 'refunded')`,

    charge_matches_its_order_or_purchase: sql`
      SELECT charges.id FROM charges
      LEFT JOIN (
        SELECT charge_id, total_kurus AS amount_kurus, status FROM orders WHERE status IN ('paid', 'refunded')
        UNION ALL
        SELECT charge_id, amount_kurus, status FROM purchases WHERE status IN ('captured', 'refunded')
      ) AS sales ON sales.charge_id = charges.id
      LEFT JOIN refunds ON refunds.payment_id = accepted_payment_id
      WHERE (accepted_payment_id IS NULL) <> (sales.charge_id IS NULL)
        OR sales.amount_kurus <> charges.amount_kurus
        OR (sales.status = 'refunded') <> (refunds.id IS NOT NULL)`,

    unaccepted_payment_has_refund: sql`
      SELECT id FROM charges
      WHERE status = 'succeeded' AND accepted_payment_id IS NULL
        AND NOT EXISTS (SELECT FROM refunds WHERE charge_id = charges.id)`,

    charge_is_being_reconciled: sql`
      SELECT id FROM charges WHERE next_lookup_at < ${overdueTime} OR (status = 'pending' AND next_lookup_at IS NULL)`,

    refund_is_being_reconciled: sql`SELECT id FROM refunds WHERE status = 'pending' AND next_attempt_at < ${overdueTime}`,

    purchase_is_resolved: sql`SELECT id FROM purchases WHERE status = 'authorized' AND created_at < ${overdueTime}`,

    balance_equals_ledger: sql`
      SELECT member_id AS id FROM wallets
      LEFT JOIN (SELECT member_id, sum(amount) AS total FROM currency_transactions GROUP BY member_id) AS ledger
        USING (member_id)
      WHERE balance <> coalesce(total, 0)`,

    // Deleting a child deletes its half of each transfer.
    transfer_has_both_entries: sql`
      SELECT posting_id AS id FROM currency_transactions AS entry
      JOIN wallets ON wallets.member_id = entry.counterpart_member_id
      GROUP BY posting_id HAVING sum(amount) <> 0`,
  };
}

export async function checkInvariants({ database, clock }: DatabaseDependencies): Promise<InvariantViolation[]> {
  const queries = createViolationQueries(subMinutes(clock.now(), OVERDUE_MINUTES));
  const violations: InvariantViolation[] = [];

  for (const [invariant, query] of Object.entries(queries)) {
    const { rows } = await database.execute<{ id: string; row_count: string }>(
      sql`SELECT id, count(*) OVER () AS row_count FROM (${query}) AS violations LIMIT ${MAX_REPORTED_ID_COUNT}`,
    );
    if (rows[0]) violations.push({ invariant, rowCount: Number(rows[0].row_count), ids: rows.map(({ id }) => id) });
  }
  return violations;
}
