import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { ApiError, createValidationError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { activities } from '../catalog/tables.js';
import { publishChildUpdate } from '../family/publishChildUpdate.js';
import { members } from '../family/tables.js';
import { appendLedgerEntry, assertSufficientBalance, getPostingEntry } from './ledger.js';
import type { Posting, PostingRequest } from './schemas.js';
import { wallets } from './tables.js';

const lockLinkedWallet = definePreparedQuery('lock_wristband_wallet', (database) =>
  database
    .select({ id: members.id, familyId: members.familyId, balance: wallets.balance, knownActivityId: activities.id })
    .from(members)
    .innerJoin(wallets, eq(wallets.memberId, members.id))
    .leftJoin(activities, eq(activities.id, sql.placeholder('activityId')))
    .where(eq(members.wristbandCode, sql.placeholder('wristbandCode')))
    .for('no key update', { of: wallets }),
);

export async function postToWristband(
  { database, clock }: DatabaseDependencies,
  request: PostingRequest,
  idempotency: IdempotentRequest | null,
): Promise<Posting> {
  const { wristbandCode, type } = request;
  const activityId = request.activityId ?? null;
  const amount = type === 'earn' ? request.amount : -request.amount;

  return runTransaction(database, async (transaction) => {
    const postingId = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, postingId);
    if (replayedId) {
      const { memberId, at, balance } = await getPostingEntry(transaction, replayedId);
      return { id: replayedId, memberId, type, amount, activityId, at: at.toISOString(), balance };
    }

    const [child] = await lockLinkedWallet(transaction, { wristbandCode, activityId });
    if (!child) throw new ApiError('wristband_not_linked');
    if (child.knownActivityId !== activityId) {
      throw createValidationError([{ path: 'activityId', message: `No activity has id=${activityId}` }]);
    }
    if (type === 'spend') assertSufficientBalance(child.balance, request.amount);

    const at = clock.now();
    const entry = { memberId: child.id, type, amount, activityId };
    await appendLedgerEntry(transaction, { ...entry, postingId, counterpartMemberId: null, at });
    await publishChildUpdate(transaction, child, ['wallets']);
    return { id: postingId, ...entry, at: at.toISOString(), balance: child.balance + amount };
  });
}
