import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { users } from '../auth/tables.js';
import { members } from '../family/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { Message } from './schemas.js';
import { notifications } from './tables.js';

/** Adds `message` once to the inbox of each user that matches `userFilter`, and returns how many were added. */
export async function insertNotifications(
  database: Database,
  userFilter: SQL | undefined,
  message: Message,
  sentAt: Date,
): Promise<number> {
  // FOR KEY SHARE skips a user who is being deleted, where the foreign key would fail the statement.
  const recipients = database.select({ id: users.id }).from(users).where(userFilter).for('key share');
  const { rowCount } = await database.execute(sql`
    INSERT INTO ${notifications} (user_id, kind, title, body, link, deduplication_key, sent_at)
    SELECT id, ${message.kind}, ${JSON.stringify(message.title)}, ${JSON.stringify(message.body)},
      ${message.link}, ${message.deduplicationKey}, ${sentAt}
    FROM ${recipients} AS recipients
    ON CONFLICT DO NOTHING`);
  return rowCount ?? 0;
}

export async function notifyUser(database: Database, userId: string, message: Message, sentAt: Date): Promise<void> {
  const insertedCount = await insertNotifications(database, eq(users.id, userId), message, sentAt);
  if (insertedCount > 0) await publishUpdate(database, { type: 'user', userId }, ['notifications']);
}

/** Notifies every parent and adult of the family. */
export async function notifyFamily(
  database: Database,
  familyId: string,
  message: Message,
  sentAt: Date,
): Promise<void> {
  const familyUserIds = database
    .select({ userId: members.userId })
    .from(members)
    .where(and(eq(members.familyId, familyId), isNotNull(members.userId)));
  const insertedCount = await insertNotifications(database, sql`${users.id} IN ${familyUserIds}`, message, sentAt);
  if (insertedCount > 0) await publishUpdate(database, { type: 'family', familyId }, ['notifications']);
}
