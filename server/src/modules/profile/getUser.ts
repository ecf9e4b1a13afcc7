import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { users } from '../auth/tables.js';
import { members } from '../family/tables.js';
import type { User } from './schemas.js';

const selectUser = definePreparedQuery('select_user', (database) =>
  database
    .select({
      id: users.id,
      displayName: users.displayName,
      email: users.email,
      phone: users.phone,
      avatarId: users.avatarId,
      language: users.language,
      reminderAlertsEnabled: users.reminderAlertsEnabled,
      eventAlertsEnabled: users.eventAlertsEnabled,
      marketingConsent: users.marketingConsent,
      trackingConsent: users.trackingConsent,
      role: members.role,
      memberId: members.id,
      createdAt: users.createdAt,
    })
    .from(users)
    .leftJoin(members, eq(members.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getUser(database: Database, userId: string): Promise<User> {
  const [row] = await selectUser(database, { userId });
  if (!row) throw new ApiError('unauthorized');
  return { ...row, role: row.role === 'adult' ? 'adult' : 'owner', createdAt: row.createdAt.toISOString() };
}
