import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { incrementPlanVersions } from '../plan/incrementPlanVersions.js';
import { publishChildUpdate } from './publishChildUpdate.js';
import { invites, members } from './tables.js';

async function removeChildFromPermissions(transaction: Transaction, familyId: string, childId: string): Promise<void> {
  for (const table of [members, invites]) {
    await transaction
      .update(table)
      .set({ canViewChildIds: sql`array_remove(${table.canViewChildIds}, ${childId}::uuid)` })
      .where(and(eq(table.familyId, familyId), arrayContains(table.canViewChildIds, [childId])));
  }
}

/**
 * Deletes any member but the account owner. A child's wallet and ledger, and an adult's payment codes and open invites,
 * cascade from the row. The caller holds the family lock.
 */
export async function deleteMember(transaction: Transaction, memberId: string): Promise<void> {
  await incrementPlanVersions(transaction, memberId);
  const [member] = await transaction.delete(members).where(eq(members.id, memberId)).returning();
  if (!member) return;

  if (member.role === 'child') {
    await publishChildUpdate(transaction, member, ['members', 'wallets', 'tickets', 'plan']);
    await removeChildFromPermissions(transaction, member.familyId, member.id);
  } else {
    await publishUpdate(transaction, { type: 'family', familyId: member.familyId }, ['members']);
  }
}
