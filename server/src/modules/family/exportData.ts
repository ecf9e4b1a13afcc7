import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { serializeInvite } from './invites.js';
import { listMembers } from './readMembers.js';
import type { Invite, Member } from './schemas.js';
import { invites } from './tables.js';

/** Holds the caller's own row, the visible children and the caller's invites; nothing about another adult. */
export async function exportFamilyData(
  database: Database,
  { membership }: UserCaller,
  now: Date,
): Promise<{ members: Member[]; invites: Invite[] }> {
  if (!membership) return { members: [], invites: [] };

  const visibleMembers = await listMembers(database, membership, now);
  const inviteRows = await database.select().from(invites).where(eq(invites.creatorMemberId, membership.memberId));
  return {
    members: visibleMembers.filter((member) => member.role === 'child' || member.isCurrentUser),
    invites: inviteRows.map(serializeInvite),
  };
}
