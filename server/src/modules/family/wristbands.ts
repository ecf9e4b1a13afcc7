import { eq, or, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { publishChildUpdate } from './publishChildUpdate.js';
import { members } from './tables.js';

/** Serializes the links of one code, which has no row to lock while it is free. Take it before any member lock. */
async function lockWristbandCode(transaction: Transaction, wristbandCode: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`wristband:${wristbandCode}`}, 0))`);
}

/** Throws `wristband_in_use` unless the code is free, and keeps it free until the transaction ends. */
export async function reserveWristbandCode(transaction: Transaction, wristbandCode: string): Promise<void> {
  await lockWristbandCode(transaction, wristbandCode);
  const holderCount = await transaction.$count(members, eq(members.wristbandCode, wristbandCode));
  if (holderCount > 0) throw new ApiError('wristband_in_use');
}

/** Links the code to the child, and unlinks it from any other child. It locks both members: call it before locking a ticket. */
export async function moveWristband(
  transaction: Transaction,
  { memberId, wristbandCode }: { memberId: string; wristbandCode: string },
): Promise<void> {
  await lockWristbandCode(transaction, wristbandCode);
  const children = await transaction
    .select({ id: members.id, familyId: members.familyId })
    .from(members)
    .where(or(eq(members.id, memberId), eq(members.wristbandCode, wristbandCode)))
    .orderBy(members.id)
    .for('update');

  const previousHolder = children.find((child) => child.id !== memberId);
  if (previousHolder) {
    await transaction.update(members).set({ wristbandCode: null }).where(eq(members.id, previousHolder.id));
  }
  await transaction.update(members).set({ wristbandCode }).where(eq(members.id, memberId));

  for (const child of children) await publishChildUpdate(transaction, child, ['members']);
}

/** Releasing a code that is not linked changes nothing, so the exit can repeat the call. */
export async function releaseWristband(
  { database, clock }: DatabaseDependencies,
  wristbandCode: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const [child] = await transaction
      .update(members)
      .set({ wristbandCode: null, wristbandReleasedAt: clock.now() })
      .where(eq(members.wristbandCode, wristbandCode))
      .returning({ id: members.id, familyId: members.familyId });
    if (child) await publishChildUpdate(transaction, child, ['members']);
  });
}
