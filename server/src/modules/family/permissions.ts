import { ApiError, createValidationError } from '../../common/ApiError.js';
import { convertToKurus } from '../../common/money.js';
import type { Transaction } from '../../db/database.js';
import type { Membership } from './access.js';
import { listVisibleChildren } from './readMembers.js';
import type { PermissionsRequest } from './schemas.js';
import type { invites } from './tables.js';

type PermissionColumns = Pick<typeof invites.$inferSelect, 'role' | 'spendLimitDailyKurus' | 'canViewChildIds'>;

/** A parent has no limit and sees every child. An adult's limit must be stated, since null means no limit. */
export async function resolvePermissions(
  transaction: Transaction,
  parent: Membership,
  { role, spendLimitDaily, canViewChildIds = [] }: PermissionsRequest,
): Promise<PermissionColumns> {
  if (role === 'owner') return { role, spendLimitDailyKurus: null, canViewChildIds: [] };

  if (spendLimitDaily === undefined) {
    throw createValidationError([{ path: 'spendLimitDaily', message: 'Expected a number or null when role=adult' }]);
  }

  const children = await listVisibleChildren(transaction, { membership: parent });
  const unknownId = canViewChildIds.find((childId) => !children.some((child) => child.id === childId));
  if (unknownId) throw new ApiError('not_found', { memberId: unknownId });

  return {
    role,
    spendLimitDailyKurus: spendLimitDaily === null ? null : convertToKurus(spendLimitDaily),
    canViewChildIds: [...new Set(canViewChildIds)],
  };
}
