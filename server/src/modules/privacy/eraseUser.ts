import { and, eq, isNotNull } from 'drizzle-orm';
import { idempotencyKeys } from '../../common/tables.js';
import { getFirstRow, type Transaction } from '../../db/database.js';
import { users } from '../auth/tables.js';
import { deleteMember } from '../family/deleteMember.js';
import { families, members } from '../family/tables.js';
import { emailJob } from '../notifications/emailJob.js';
import { cancelPendingOrderOfPayer, closeFamilyOrders } from '../orders/familyOrders.js';
import { orders } from '../orders/tables.js';
import { deleteUserCards } from '../payments/paymentMethods.js';
import { familyDeletedEmail } from './emails.js';
import { erasureRecords, type ErasureRecord } from './tables.js';

type ErasureExtent = Pick<ErasureRecord, 'scope' | 'childCount'>;

const ACCOUNT_ONLY: ErasureExtent = { scope: 'account', childCount: 0 };

async function closeFamily(
  transaction: Transaction,
  familyId: string,
  ownerUserId: string,
  now: Date,
): Promise<ErasureExtent> {
  const familyMembers = await transaction
    .select({ userId: members.userId })
    .from(members)
    .where(eq(members.familyId, familyId))
    .orderBy(members.id)
    .for('update');

  for (const { userId } of familyMembers) {
    if (userId && userId !== ownerUserId) await emailJob.enqueue(transaction, { userId, content: familyDeletedEmail });
  }
  await closeFamilyOrders(transaction, { familyId, ownerUserId }, now);
  return { scope: 'family', childCount: familyMembers.filter(({ userId }) => userId === null).length };
}

async function leaveOrCloseFamily(transaction: Transaction, userId: string, now: Date): Promise<ErasureExtent> {
  // FOR UPDATE also blocks the foreign key check of a new order, member or plan of this family.
  const [family] = await transaction
    .select({ id: families.id, ownerUserId: families.ownerUserId, memberId: members.id })
    .from(families)
    .innerJoin(members, eq(members.familyId, families.id))
    .where(eq(members.userId, userId))
    .for('update', { of: families });
  if (!family) return ACCOUNT_ONLY;
  if (family.ownerUserId === userId) return closeFamily(transaction, family.id, userId, now);

  await deleteMember(transaction, family.memberId);
  await cancelPendingOrderOfPayer(transaction, userId, now);
  return ACCOUNT_ONLY;
}

/**
 * Personal rows, an owned family included, cascade from the user's row, and financial rows detach from it. The caller
 * holds the user lock.
 */
export async function eraseUser(
  transaction: Transaction,
  userId: string,
  { channel, erasedAt }: Pick<ErasureRecord, 'channel' | 'erasedAt'>,
): Promise<ErasureRecord> {
  const extent = await leaveOrCloseFamily(transaction, userId, erasedAt);
  await deleteUserCards(transaction, userId);
  // The back office's free text can name the payer.
  await transaction
    .update(orders)
    .set({ refundNote: null })
    .where(and(eq(orders.userId, userId), isNotNull(orders.refundNote)));
  await transaction.delete(idempotencyKeys).where(eq(idempotencyKeys.callerId, userId));
  await transaction.delete(users).where(eq(users.id, userId));
  return getFirstRow(
    await transaction
      .insert(erasureRecords)
      .values({ ...extent, channel, erasedAt })
      .returning(),
  );
}
