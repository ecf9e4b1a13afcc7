import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { canViewChild } from '../family/access.js';
import { families, members } from '../family/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { appendLedgerEntry, assertSufficientBalance, getPostingEntry } from './ledger.js';
import { getWallet, listWallets, serializeWallet, walletColumns } from './readWallets.js';
import type { Transfer, TransferRequest, Wallet } from './schemas.js';
import { wallets } from './tables.js';

interface WalletPair {
  familyId: string;
  sourceMemberId: string;
  targetMemberId: string;
}

/** Deleting a family cascades to its wallets in no defined order, so it must not interleave with a transfer. */
const preventFamilyDeletion = definePreparedQuery('prevent_family_deletion', (database) =>
  database
    .select({ id: families.id })
    .from(families)
    .where(eq(families.id, sql.placeholder('familyId')))
    .for('key share'),
);

const selectPairForUpdate = definePreparedQuery('lock_wallet_pair', (database) =>
  database
    .select(walletColumns)
    .from(wallets)
    .innerJoin(members, eq(members.id, wallets.memberId))
    .where(
      and(
        inArray(wallets.memberId, [sql.placeholder('sourceMemberId'), sql.placeholder('targetMemberId')]),
        eq(members.familyId, sql.placeholder('familyId')),
      ),
    )
    .orderBy(wallets.memberId)
    .for('no key update', { of: wallets }),
);

async function lockWalletPair(transaction: Transaction, pair: WalletPair): Promise<{ source: Wallet; target: Wallet }> {
  const lockedWallets = (await selectPairForUpdate(transaction, { ...pair })).map(serializeWallet);
  return {
    source: getWallet(lockedWallets, pair.sourceMemberId),
    target: getWallet(lockedWallets, pair.targetMemberId),
  };
}

async function appendTransferEntries(
  transaction: Transaction,
  { familyId, sourceMemberId, targetMemberId }: WalletPair,
  { postingId, amount, at }: { postingId: string; amount: number; at: Date },
): Promise<void> {
  const sharedColumns = { postingId, at, activityId: null };
  await appendLedgerEntry(transaction, {
    ...sharedColumns,
    memberId: sourceMemberId,
    counterpartMemberId: targetMemberId,
    type: 'transfer_out',
    amount: -amount,
  });
  await appendLedgerEntry(transaction, {
    ...sharedColumns,
    memberId: targetMemberId,
    counterpartMemberId: sourceMemberId,
    type: 'transfer_in',
    amount,
  });
  const childIds = [sourceMemberId, targetMemberId];
  await publishUpdate(transaction, { type: 'childViewers', familyId, childIds }, ['wallets']);
}

/** The caller holds the family lock. */
export async function transferWholeBalance(transaction: Transaction, pair: WalletPair, at: Date): Promise<void> {
  const { source } = await lockWalletPair(transaction, pair);
  if (source.balance === 0) return;
  await appendTransferEntries(transaction, pair, { postingId: randomUUID(), amount: source.balance, at });
}

export async function createTransfer(
  { database, clock }: DatabaseDependencies,
  caller: UserCaller,
  { sourceMemberId, targetMemberId, amount }: TransferRequest,
  idempotency: IdempotentRequest | null,
): Promise<Transfer> {
  const { membership } = caller;
  const hiddenMemberId = [sourceMemberId, targetMemberId].find((memberId) => !canViewChild(caller, memberId));
  if (!membership || hiddenMemberId) throw new ApiError('not_found', { memberId: hiddenMemberId });

  const pair = { familyId: membership.familyId, sourceMemberId, targetMemberId };

  return runTransaction(database, async (transaction) => {
    async function describeTransfer(id: string, at: Date): Promise<Transfer> {
      const currentWallets = await listWallets(transaction, caller);
      const source = getWallet(currentWallets, sourceMemberId);
      return { id, amount, at: at.toISOString(), source, target: getWallet(currentWallets, targetMemberId) };
    }

    const postingId = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, postingId);
    if (replayedId) return describeTransfer(replayedId, (await getPostingEntry(transaction, replayedId)).at);

    await preventFamilyDeletion(transaction, { familyId: pair.familyId });
    const { source } = await lockWalletPair(transaction, pair);
    assertSufficientBalance(source.balance, amount);

    const at = clock.now();
    await appendTransferEntries(transaction, pair, { postingId, amount, at });
    return describeTransfer(postingId, at);
  });
}
