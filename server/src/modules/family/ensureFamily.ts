import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { getFirstRow, type Transaction } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { lockUser } from '../profile/lockUser.js';
import { membershipColumns, type Membership } from './access.js';
import { families, members } from './tables.js';

/** Serializes the writes that give a user a family, and returns the membership as it is under that lock. */
export async function lockUserMembership(transaction: Transaction, userId: string): Promise<Membership | null> {
  await lockUser(transaction, userId);

  const [membership] = await transaction.select(membershipColumns).from(members).where(eq(members.userId, userId));
  return membership ?? null;
}

/** Returns the membership of a parent, and creates the family of a user who has none. */
export async function ensureFamily(transaction: Transaction, caller: UserCaller, now: Date): Promise<Membership> {
  if (caller.membership) return caller.membership;

  const { userId } = caller;
  const membership = await lockUserMembership(transaction, userId);
  if (membership?.role === 'adult') throw new ApiError('forbidden');
  if (membership) return membership;

  const family = getFirstRow(
    await transaction.insert(families).values({ ownerUserId: userId, createdAt: now }).returning(),
  );
  return getFirstRow(
    await transaction
      .insert(members)
      .values({ familyId: family.id, userId, role: 'owner', createdAt: now })
      .returning(membershipColumns),
  );
}
