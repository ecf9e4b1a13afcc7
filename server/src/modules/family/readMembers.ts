import { and, desc, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { convertToLira } from '../../common/money.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { users } from '../auth/tables.js';
import { getSpendingToday } from '../purchases/dailySpending.js';
import { canViewChild, type Membership } from './access.js';
import type { Member } from './schemas.js';
import { families, members, type CHILD_AVATAR_IDS } from './tables.js';

export interface ChildProfile {
  id: string;
  name: string;
  avatarId: (typeof CHILD_AVATAR_IDS)[number];
}

const isFamilyMember = eq(members.familyId, sql.placeholder('familyId'));
const isAccountOwner = sql<boolean>`${members.userId} IS NOT DISTINCT FROM ${families.ownerUserId}`;

const selectMembers = definePreparedQuery('select_family_members', (database) =>
  database
    .select({
      id: members.id,
      familyId: members.familyId,
      userId: members.userId,
      role: members.role,
      name: sql<string>`coalesce(${users.displayName}, ${members.name})`,
      avatarId: sql<Member['avatarId']>`coalesce(${users.avatarId}, ${members.avatarId})`,
      birthDate: members.birthDate,
      wristbandCode: members.wristbandCode,
      wristbandReleasedAt: members.wristbandReleasedAt,
      spendLimitDailyKurus: members.spendLimitDailyKurus,
      canViewChildIds: members.canViewChildIds,
      isAccountOwner,
    })
    .from(members)
    .innerJoin(families, eq(families.id, members.familyId))
    .leftJoin(users, eq(users.id, members.userId))
    .where(isFamilyMember)
    .orderBy(desc(isAccountOwner), members.birthDate, members.createdAt, members.id),
);

// The members_child_has_profile constraint guarantees a child's name and avatar.
const selectChildren = definePreparedQuery('select_family_children', (database) =>
  database
    .select({
      id: members.id,
      name: sql<string>`${members.name}`,
      avatarId: sql<ChildProfile['avatarId']>`${members.avatarId}`,
    })
    .from(members)
    .where(and(isFamilyMember, eq(members.role, 'child'))),
);

export async function listVisibleChildren(
  database: Database,
  viewer: Pick<UserCaller, 'membership'>,
): Promise<ChildProfile[]> {
  if (!viewer.membership) return [];

  const children = await selectChildren(database, { familyId: viewer.membership.familyId });
  return children.filter((child) => canViewChild(viewer, child.id));
}

/** A parent sees everything. An adult sees the allowed children, and no other adult's limit or spending. */
export async function listMembers(database: Database, membership: Membership | null, now: Date): Promise<Member[]> {
  if (!membership) return [];

  const isVisibleChild = (childId: string): boolean => canViewChild({ membership }, childId);
  const rows = await selectMembers(database, { familyId: membership.familyId });
  const payerIds = rows
    .filter((row) => row.role !== 'child' && (membership.role === 'owner' || row.id === membership.memberId))
    .map((row) => row.id);
  const spentKurusByMemberId = await getSpendingToday(database, payerIds, now);

  return rows
    .filter((row) => row.role !== 'child' || isVisibleChild(row.id))
    .map(({ spendLimitDailyKurus, wristbandReleasedAt, canViewChildIds, ...columns }) => {
      const canViewSpending = payerIds.includes(columns.id);
      return {
        ...columns,
        wristbandReleasedAt: wristbandReleasedAt?.toISOString() ?? null,
        spendLimitDaily: canViewSpending && spendLimitDailyKurus !== null ? convertToLira(spendLimitDailyKurus) : null,
        spentTodayTRY: canViewSpending ? convertToLira(spentKurusByMemberId.get(columns.id) ?? 0) : null,
        canViewChildIds: canViewChildIds.filter(isVisibleChild),
        isCurrentUser: columns.id === membership.memberId,
      };
    });
}

export async function getMember(
  database: Database,
  membership: Membership | null,
  memberId: string,
  now: Date,
): Promise<Member> {
  const member = (await listMembers(database, membership, now)).find((candidate) => candidate.id === memberId);
  if (!member) throw new ApiError('not_found', { memberId });
  return member;
}
