import { eq, sql } from 'drizzle-orm';
import { currencyTransactions } from '../../src/modules/wallets/tables.js';
import type { TestServer } from './testServer.js';

export function transferMino(client, source, target, amount, headers?) {
  return client.post('/transfers', { sourceMemberId: source.id, targetMemberId: target.id, amount }, headers);
}

/** `posting` holds `type`, `amount` and an optional `activityId`. */
export function postToWristband(station, { wristbandCode }, posting, headers?) {
  return station.post('/venue/currency-transactions', { wristbandCode, ...posting }, headers);
}

export async function getLedgerSum(server: TestServer, child) {
  const [{ ledgerSum }] = await server.database
    .select({ ledgerSum: sql`coalesce(sum(${currencyTransactions.amount}), 0)`.mapWith(Number) })
    .from(currencyTransactions)
    .where(eq(currencyTransactions.memberId, child.id));
  return ledgerSum;
}
