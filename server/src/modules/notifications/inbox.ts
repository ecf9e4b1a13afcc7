import { and, count, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { createPage, getPageBounds, type PageQuery } from '../../common/pagination.js';
import { getFirstRow } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { users } from '../auth/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { Inbox } from './schemas.js';
import { notifications } from './tables.js';

const isOwnNotification = eq(notifications.userId, sql.placeholder('userId'));

const selectPage = definePreparedQuery('select_notification_page', (database) =>
  database
    .select({
      sequenceNumber: notifications.sequenceNumber,
      kind: notifications.kind,
      title: sql<string>`${notifications.title} ->> ${users.language}`,
      body: sql<string>`${notifications.body} ->> ${users.language}`,
      link: notifications.link,
      sentAt: notifications.sentAt,
      readAt: notifications.readAt,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(isOwnNotification, lt(notifications.sequenceNumber, sql.placeholder('sequenceBound'))))
    .orderBy(desc(notifications.sequenceNumber))
    .limit(sql.placeholder('rowLimit')),
);

const countUnread = definePreparedQuery('count_unread_notifications', (database) =>
  database
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(isOwnNotification, isNull(notifications.readAt))),
);

export async function getInbox({ database }: DatabaseDependencies, userId: string, query: PageQuery): Promise<Inbox> {
  const rows = await selectPage(database, { userId, ...getPageBounds(query) });
  const page = createPage(rows, query, ({ sequenceNumber, sentAt, readAt, ...content }) => ({
    id: String(sequenceNumber),
    ...content,
    sentAt: sentAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  }));
  return { ...page, ...getFirstRow(await countUnread(database, { userId })) };
}

export async function markNotificationRead(
  { database, clock }: DatabaseDependencies,
  userId: string,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${clock.now()})` })
    .where(and(eq(notifications.userId, userId), eq(notifications.sequenceNumber, Number(notificationId))));
  if (rowCount === 0) throw new ApiError('not_found', { notificationId });
  await publishUpdate(database, { type: 'user', userId }, ['notifications']);
}

export async function markAllNotificationsRead(
  { database, clock }: DatabaseDependencies,
  userId: string,
): Promise<void> {
  await database
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt)));
  await publishUpdate(database, { type: 'user', userId }, ['notifications']);
}
