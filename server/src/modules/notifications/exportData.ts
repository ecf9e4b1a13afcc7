import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { notifications } from './tables.js';

type ExportedNotification = Pick<
  typeof notifications.$inferSelect,
  'kind' | 'title' | 'body' | 'link' | 'sentAt' | 'readAt'
>;

export async function exportNotificationsData(
  database: Database,
  { userId }: UserCaller,
): Promise<{ notifications: ExportedNotification[] }> {
  const { kind, title, body, link, sentAt, readAt } = notifications;
  return {
    notifications: await database
      .select({ kind, title, body, link, sentAt, readAt })
      .from(notifications)
      .where(eq(notifications.userId, userId))
      .orderBy(notifications.sequenceNumber),
  };
}
