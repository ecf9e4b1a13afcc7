import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { cancelDraftOrders, hasValidTicketsOrPendingOrder } from '../orders/familyOrders.js';
import { lockUserMembership } from './ensureFamily.js';
import { INVITE_ATTEMPT_LIMIT } from './limits.js';
import { getMember } from './readMembers.js';
import type { Member } from './schemas.js';
import { families, invites, members } from './tables.js';

/** Locks the invite's family and the user's current one, then deletes the invite and returns it. */
async function consumeInvite(
  transaction: Transaction,
  code: string,
  currentFamilyId: string | undefined,
): Promise<typeof invites.$inferSelect> {
  const [target] = await transaction.select({ familyId: invites.familyId }).from(invites).where(eq(invites.code, code));
  if (!target) throw new ApiError('invite_not_found');
  if (target.familyId === currentFamilyId) throw new ApiError('already_family_member');

  await transaction
    .select({ id: families.id })
    .from(families)
    .where(inArray(families.id, currentFamilyId ? [target.familyId, currentFamilyId] : [target.familyId]))
    .orderBy(families.id)
    .for('update');

  const [invite] = await transaction.delete(invites).where(eq(invites.code, code)).returning();
  if (!invite) throw new ApiError('invite_not_found');
  return invite;
}

/** A user belongs to one family, so joining replaces a family that holds nobody else and nothing paid for. */
async function deleteEmptyFamily(transaction: Transaction, familyId: string, userId: string, now: Date): Promise<void> {
  const familyMembers = await transaction
    .select({ userId: members.userId })
    .from(members)
    .where(eq(members.familyId, familyId));
  if (familyMembers.some((member) => member.userId !== userId)) throw new ApiError('family_has_other_members');
  await cancelDraftOrders(transaction, familyId, now);
  if (await hasValidTicketsOrPendingOrder(transaction, familyId, now)) throw new ApiError('family_has_tickets');

  await transaction.delete(families).where(eq(families.id, familyId));
}

export async function acceptInvite(
  { database, clock, rateLimiter }: Dependencies,
  { userId }: UserCaller,
  code: string,
  idempotency: IdempotentRequest | null,
): Promise<Member> {
  await rateLimiter.consume(INVITE_ATTEMPT_LIMIT, userId);
  const now = clock.now();

  return runTransaction(database, async (transaction) => {
    const memberId = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, memberId);
    const currentMembership = await lockUserMembership(transaction, userId);
    if (replayedId) return getMember(transaction, currentMembership, replayedId, now);

    const invite = await consumeInvite(transaction, code, currentMembership?.familyId);
    if (invite.expiresAt <= now) throw new ApiError('invite_expired');
    if (currentMembership) await deleteEmptyFamily(transaction, currentMembership.familyId, userId, now);

    const { familyId, role, spendLimitDailyKurus, canViewChildIds } = invite;
    await transaction
      .insert(members)
      .values({ id: memberId, familyId, userId, role, spendLimitDailyKurus, canViewChildIds, createdAt: now });
    await publishUpdate(transaction, { type: 'family', familyId }, ['members']);
    return getMember(transaction, { memberId, familyId, role, canViewChildIds }, memberId, now);
  });
}
