import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { hashSecret } from '../../common/secrets.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { membershipColumns, type Membership } from '../family/access.js';
import { members } from '../family/tables.js';
import { accessTokens } from './tables.js';

export const ACCESS_TOKEN_LIFETIME_MS = 90 * millisecondsInDay;

/** `lastUsedAt` is written at most this often, so that reads stay reads. */
const LAST_USE_RESOLUTION_MS = millisecondsInHour;

export interface UserCaller {
  userId: string;
  accessTokenId: string;
  /** Null until the user creates or joins a family. */
  membership: Membership | null;
}

const selectCaller = definePreparedQuery('select_user_caller', (database) =>
  database
    .select({
      userId: accessTokens.userId,
      accessTokenId: accessTokens.id,
      lastUsedAt: accessTokens.lastUsedAt,
      membership: membershipColumns,
    })
    .from(accessTokens)
    .leftJoin(members, eq(members.userId, accessTokens.userId))
    .where(eq(accessTokens.tokenHash, sql.placeholder('tokenHash'))),
);

export async function authenticateUser({ database, clock }: DatabaseDependencies, token: string): Promise<UserCaller> {
  const [row] = await selectCaller(database, { tokenHash: hashSecret(token) });
  if (!row) throw new ApiError('unauthorized');

  const { lastUsedAt, ...caller } = row;
  const now = clock.now();
  const idleTimeMs = now.getTime() - lastUsedAt.getTime();
  if (idleTimeMs > ACCESS_TOKEN_LIFETIME_MS) throw new ApiError('unauthorized');
  if (idleTimeMs > LAST_USE_RESOLUTION_MS) {
    await database.update(accessTokens).set({ lastUsedAt: now }).where(eq(accessTokens.id, caller.accessTokenId));
  }
  return caller;
}
