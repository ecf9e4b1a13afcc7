import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { LocalizedText } from '../../common/localization.js';
import { instant } from '../../db/columns.js';
import { users } from '../auth/tables.js';

export const NOTIFICATION_KINDS = ['event', 'promo', 'ticket', 'reminder'] as const;

export const notifications = pgTable(
  'notifications',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    link: text(),
    deduplicationKey: text().notNull(),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.sequenceNumber),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`${table.readAt} IS NULL`),
    uniqueIndex().on(table.deduplicationKey, table.userId),
  ],
);
