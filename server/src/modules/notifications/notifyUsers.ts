import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { users } from '../auth/tables.js';
import { members } from '../family/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { Message } from './schemas.js';
import { notifications } from './tables.js';

/** pg sends the objects `title` and `body` as JSON. */
function buildInsert(
  database: Database,
  userFilter: SQL | undefined,
  values: Record<keyof Message | 'sentAt', unknown>,
): SQL {
  // FOR KEY SHARE skips a user who is being deleted, where the foreign key would fail the statement.
  const recipients = database.select({ id: users.id }).from(users).where(userFilter).for('key share');
  return sql`
    INSERT INTO ${notifications} (user_id, kind, title, body, link, deduplication_key, sent_at)
    SELECT id, ${values.kind}, ${values.title}, ${values.body}, ${values.link}, ${values.deduplicationKey}, ${values.sentAt}
    FROM ${recipients} AS recipients
    ON CONFLICT DO NOTHING RETURNING user_id`;
}

/** Adds `message` once to the inbox of each user that matches `userFilter`, and returns how many were added. */
export async function insertNotifications(
  database: Database,
  userFilter: SQL | undefined,
  message: Message,
  sentAt: Date,
): Promise<number> {
  const { rowCount } = await database.execute(buildInsert(database, userFilter, { ...message, sentAt }));
  return rowCount ?? 0;
}

const insertForUser = definePreparedQuery('insert_user_notification', (database) => {
  const inserted = database.$with('inserted', { userId: notifications.userId }).as(
    buildInsert(database, eq(users.id, sql.placeholder('userId')), {
      kind: sql.placeholder('kind'),
      title: sql.placeholder('title'),
      body: sql.placeholder('body'),
      link: sql.placeholder('link'),
      deduplicationKey: sql.placeholder('deduplicationKey'),
      sentAt: sql.placeholder('sentAt'),
    }),
  );
  return database
    .with(inserted)
    .select({ result: sql`1` })
    .from(inserted);
});

/** Returns whether `message` was new. The caller publishes the `notifications` topic. */
export async function insertUserNotification(
  database: Database,
  userId: string,
  message: Message,
  sentAt: Date,
): Promise<boolean> {
  const rows = await insertForUser(database, { userId, ...message, sentAt });
  return rows.length > 0;
}

export async function notifyUser(database: Database, userId: string, message: Message, sentAt: Date): Promise<void> {
  const isNew = await insertUserNotification(database, userId, message, sentAt);
  if (isNew) await publishUpdate(database, { type: 'user', userId }, ['notifications']);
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
