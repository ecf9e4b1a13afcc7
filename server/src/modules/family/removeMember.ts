import { eq } from 'drizzle-orm';
import { ApiError, createValidationError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { notifyFamily, notifyUser } from '../notifications/notifyUsers.js';
import { cancelPendingOrderOfPayer } from '../orders/familyOrders.js';
import { rotateTicketSecrets } from '../tickets/familyTickets.js';
import { transferWholeBalance } from '../wallets/transfers.js';
import { deleteMember } from './deleteMember.js';
import { lockFamily } from './lockFamily.js';
import { createMemberRemovedMessage, createRemovedFromFamilyMessage } from './messages.js';
import { getMember } from './readMembers.js';
import { members } from './tables.js';

/** A parent removes anyone but the account owner. Any other member can remove themselves, which is leaving. */
export async function removeMember(
  { database, clock }: DatabaseDependencies,
  caller: UserCaller,
  memberId: string,
  balanceTargetMemberId?: string,
): Promise<void> {
  if (balanceTargetMemberId === memberId) {
    throw createValidationError([{ path: 'balanceTargetMemberId', message: 'Expected a member other than id' }]);
  }
  const now = clock.now();

  await runTransaction(database, async (transaction) => {
    const membership = await lockFamily(transaction, caller.membership);
    const { familyId, userId, isAccountOwner, isCurrentUser } = await getMember(transaction, membership, memberId, now);
    if (membership.role !== 'owner' && !isCurrentUser) throw new ApiError('forbidden');
    if (isAccountOwner) throw new ApiError('account_owner_protected');

    if (balanceTargetMemberId) {
      await transaction.select({ id: members.id }).from(members).where(eq(members.id, memberId)).for('update');
      const pair = { familyId, sourceMemberId: memberId, targetMemberId: balanceTargetMemberId };
      await transferWholeBalance(transaction, pair, now);
    }
    await deleteMember(transaction, memberId);

    // The removed user's phone may still hold the family's tickets.
    if (userId && !isCurrentUser) {
      const replacedTicketCount = await rotateTicketSecrets(transaction, familyId, now);
      await notifyFamily(transaction, familyId, createMemberRemovedMessage(memberId, replacedTicketCount), now);
      await notifyUser(transaction, userId, createRemovedFromFamilyMessage(memberId), now);
    }
    if (userId) await cancelPendingOrderOfPayer(transaction, userId, now);
  });
}
