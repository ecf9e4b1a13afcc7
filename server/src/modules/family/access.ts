import { members } from './tables.js';

export interface Membership {
  memberId: string;
  familyId: string;
  role: (typeof members.$inferSelect)['role'];
  canViewChildIds: string[];
}

interface Viewer {
  membership: Membership | null;
}

export const membershipColumns = {
  memberId: members.id,
  familyId: members.familyId,
  role: members.role,
  canViewChildIds: members.canViewChildIds,
};

/** A user without a family counts as a parent: their first write creates a family that they own. */
export function isParent({ membership }: Viewer): boolean {
  return membership === null || membership.role === 'owner';
}

/** `childId` must already be known to belong to the viewer's family. */
export function canViewChild({ membership }: Viewer, childId: string): boolean {
  return membership !== null && (membership.role === 'owner' || membership.canViewChildIds.includes(childId));
}
