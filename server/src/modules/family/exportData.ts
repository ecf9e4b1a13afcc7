import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { serializeInvite } from './invites.js';
import { listMembers } from './readMembers.js';
import type { Invite, Member } from './schemas.js';
import { invites } from './tables.js';

/**
 * Holds the caller's own row, the visible children and the caller's invites; nothing about another adult. It leaves the
 * invite codes out: an export gets shared, and a code admits its bearer to the family.
 */
export async function exportFamilyData(
  database: Database,
  { membership }: UserCaller,
  now: Date,
): Promise<{ members: Member[]; invites: Omit<Invite, 'code'>[] }> {
  if (!membership) return { members: [], invites: [] };

  const visibleMembers = await listMembers(database, membership, now);
  const inviteRows = await database.select().from(invites).where(eq(invites.creatorMemberId, membership.memberId));
  return {
    members: visibleMembers.filter((member) => member.role === 'child' || member.isCurrentUser),
    invites: inviteRows.map(serializeInvite).map(({ code: _code, ...invite }) => invite),
  };
}
