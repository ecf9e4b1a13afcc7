import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { publishChildUpdate } from '../family/publishChildUpdate.js';
import { currencyTransactions, wallets } from './tables.js';

type LedgerEntry = Omit<typeof currencyTransactions.$inferSelect, 'sequenceNumber' | 'category'>;

const insertEntry = definePreparedQuery('insert_currency_transaction', (database) =>
  database.insert(currencyTransactions).values({
    postingId: sql.placeholder('postingId'),
    memberId: sql.placeholder('memberId'),
    type: sql.placeholder('type'),
    amount: sql.placeholder('amount'),
    activityId: sql.placeholder('activityId'),
    counterpartMemberId: sql.placeholder('counterpartMemberId'),
    at: sql.placeholder('at'),
  }),
);

const lockWallet = definePreparedQuery('lock_wallet', (database) =>
  database
    .select({ memberId: wallets.memberId })
    .from(wallets)
    .where(eq(wallets.memberId, sql.placeholder('memberId')))
    .for('no key update'),
);

/** The caller holds the wallet's lock. A trigger applies the signed `amount` to the balance. */
export async function appendLedgerEntry(transaction: Transaction, entry: LedgerEntry): Promise<void> {
  await insertEntry(transaction, entry);
}

export function assertSufficientBalance(balance: number, amount: number): void {
  if (amount > balance) throw new ApiError('insufficient_balance', { balance, amount });
}

interface EntryGrant {
  familyId: string;
  memberId: string;
  ticketId: string;
  amount: number;
  now: Date;
}

/** Call it in the transaction that marks the ticket as used. */
export async function creditEntryGrant(transaction: Transaction, grant: EntryGrant): Promise<void> {
  const { familyId, memberId, ticketId, amount, now } = grant;
  if (amount === 0) return;

  const [wallet] = await lockWallet(transaction, { memberId });
  if (!wallet) return;

  await appendLedgerEntry(transaction, {
    postingId: ticketId,
    memberId,
    type: 'entry_grant',
    amount,
    activityId: null,
    counterpartMemberId: null,
    at: now,
  });
  await publishChildUpdate(transaction, { id: memberId, familyId }, ['wallets']);
}

/** Returns a row of an earlier posting with its wallet's current balance. The rows are gone once the child is removed. */
export async function getPostingEntry(
  transaction: Transaction,
  postingId: string,
): Promise<{ memberId: string; at: Date; balance: number }> {
  const [entry] = await transaction
    .select({ memberId: wallets.memberId, at: currencyTransactions.at, balance: wallets.balance })
    .from(currencyTransactions)
    .innerJoin(wallets, eq(wallets.memberId, currencyTransactions.memberId))
    .where(eq(currencyTransactions.postingId, postingId));
  if (!entry) throw new ApiError('not_found', { postingId });
  return entry;
}
