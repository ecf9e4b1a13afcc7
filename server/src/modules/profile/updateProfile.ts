import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { RateLimit } from '../../common/rateLimiter.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { recordConsents } from '../auth/recordConsents.js';
import { users } from '../auth/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { getUser } from './getUser.js';
import { lockUser } from './lockUser.js';
import type { ProfileChanges, User } from './schemas.js';

/** Bounds the growth of the consent log. */
const UPDATES_PER_USER: RateLimit = { name: 'profile_updates', maxCount: 200, windowSeconds: secondsInHour };

export async function updateProfile(
  { database, clock, rateLimiter }: Dependencies,
  { userId, membership }: UserCaller,
  changes: ProfileChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getUser(database, userId);
  await rateLimiter.consume(UPDATES_PER_USER, userId);

  return runTransaction(database, async (transaction) => {
    const previousUser = await lockUser(transaction, userId);
    await transaction.update(users).set(changes).where(eq(users.id, userId));
    await recordConsents(transaction, userId, { consents: changes, previousConsents: previousUser }, clock.now());

    // The inbox is rendered in the user's language.
    await publishUpdate(transaction, { type: 'user', userId }, changes.language ? ['me', 'notifications'] : ['me']);
    if (membership && (changes.displayName ?? changes.avatarId)) {
      await publishUpdate(transaction, { type: 'family', familyId: membership.familyId }, ['members']);
    }
    return getUser(transaction, userId);
  });
}
