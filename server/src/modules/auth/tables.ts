import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../common/localization.js';
import { instant } from '../../db/columns.js';

export const ADULT_AVATAR_IDS = ['adult-1', 'adult-2', 'adult-3'] as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  phone: text(),
  avatarId: text({ enum: ADULT_AVATAR_IDS }).notNull().default('adult-1'),
  language: text({ enum: LANGUAGES }).notNull(),
  reminderAlertsEnabled: boolean().notNull().default(false),
  eventAlertsEnabled: boolean().notNull().default(false),
  marketingConsent: boolean().notNull().default(false),
  trackingConsent: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const accessTokens = pgTable(
  'access_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The device token ends with the sign-in that registered it. */
    pushToken: text().unique(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
