import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Transaction } from '../../db/database.js';
import { membershipColumns, type Membership } from './access.js';
import { families, members } from './tables.js';

/**
 * Serializes changes to one family, and returns the membership as it is under that lock: the member may have been
 * removed or given another role since the request was authenticated.
 */
export async function lockFamily(transaction: Transaction, membership: Membership | null): Promise<Membership> {
  if (!membership) throw new ApiError('not_found');

  const { familyId, memberId } = membership;
  await transaction.select({ id: families.id }).from(families).where(eq(families.id, familyId)).for('no key update');
  const [currentMembership] = await transaction
    .select(membershipColumns)
    .from(members)
    .where(and(eq(members.id, memberId), eq(members.familyId, familyId)));
  if (!currentMembership) throw new ApiError('forbidden');
  return currentMembership;
}

export async function lockFamilyAsParent(transaction: Transaction, membership: Membership | null): Promise<Membership> {
  const currentMembership = await lockFamily(transaction, membership);
  if (currentMembership.role !== 'owner') throw new ApiError('forbidden');
  return currentMembership;
}
