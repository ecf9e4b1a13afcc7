import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { checkInvariants } from '../../src/modules/invariants/checkInvariants.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createChild } from '../support/families.js';
import { createBuyer, createHostedFormOrder, createPaidOrder } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';

const server = setUpTestServer();

beforeAll(async () => {
  await importTestCatalog(server);
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const venue = await createVenueClient(server);
  await createPaidOrder(buyer, session.id, { adultCount: 1 });
  await venue.post(`/venue/orders/${(await createPaidOrder(buyer, session.id)).id}/refund`, { reason: 'Illness' });
  await createHostedFormOrder(buyer, session.id);
  const source = await createChild(server, buyer.familyId, { balance: 50 });
  const target = await createChild(server, buyer.familyId);
  await buyer.post('/transfers', { sourceMemberId: source.id, targetMemberId: target.id, amount: 20 });
});

/** Rolls the corruption back, so that each test starts from the consistent data. */
async function listViolatedInvariants(corruptingSql: string) {
  return runTransaction(server.database, async (transaction) => {
    await transaction.execute(sql.raw(`SAVEPOINT consistent; ${corruptingSql}`));
    const violations = await checkInvariants({ clock: server.clock, database: transaction as never });
    await transaction.execute(sql`ROLLBACK TO consistent`);
    return violations.map(({ invariant }) => invariant);
  });
}

it('finds no violation in data that the API wrote', async () => {
  expect(await checkInvariants(server.dependencies)).toEqual([]);
});

it.each([
  [
    'session_not_oversold',
    'ALTER TABLE sessions DROP CONSTRAINT sessions_seats_within_capacity; UPDATE sessions SET capacity = 1',
  ],
  ['session_seats_match_orders', 'UPDATE sessions SET taken_seat_count = taken_seat_count + 1'],
  ['reservation_not_leaked', "UPDATE orders SET expires_at = '2027-06-01'"],
  ['cancelled_session_has_no_open_order', "UPDATE sessions SET cancelled_at = '2027-06-01'"],
  ['order_has_its_tickets_once', 'DELETE FROM tickets WHERE seat_index = 1'],
  ['refunded_order_admits_nobody', "UPDATE tickets SET status = 'valid'"],
  ['charge_matches_its_order_or_purchase', 'UPDATE charges SET accepted_payment_id = NULL'],
  ['charge_matches_its_order_or_purchase', 'UPDATE charges SET amount_kurus = 1'],
  ['charge_matches_its_order_or_purchase', 'DELETE FROM refunds'],
  ['unaccepted_payment_has_refund', "UPDATE charges SET status = 'succeeded'"],
  ['charge_is_being_reconciled', 'UPDATE charges SET next_lookup_at = NULL'],
  ['refund_is_being_reconciled', "UPDATE refunds SET next_attempt_at = '2027-06-01'"],
  [
    'purchase_is_resolved',
    `INSERT INTO purchases (id, amount_kurus, merchant_point, items, status, venue_date, created_at)
     VALUES (gen_random_uuid(), 100, 'Café', '[]', 'authorized', '2027-06-01', '2027-06-01')`,
  ],
  ['balance_equals_ledger', 'ALTER TABLE wallets DISABLE TRIGGER USER; UPDATE wallets SET balance = balance + 1'],
  [
    'transfer_has_both_entries',
    "ALTER TABLE currency_transactions DISABLE TRIGGER USER; DELETE FROM currency_transactions WHERE type = 'transfer_in'",
  ],
])('reports %s after: %s', async (invariant, corruptingSql) => {
  expect(await listViolatedInvariants(corruptingSql)).toContain(invariant);
});
