import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../common/localization.js';
import { instant } from '../../db/columns.js';

export const ADULT_AVATAR_IDS = ['adult-1', 'adult-2', 'adult-3'] as const;

/** The optional consents. Each is a column of `users`. */
const CONSENT_CHOICES = ['reminderAlertsEnabled', 'eventAlertsEnabled', 'marketingConsent', 'trackingConsent'] as const;
export const CONSENT_PURPOSES = ['termsAccepted', ...CONSENT_CHOICES] as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('users_email_unique'),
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
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** The latest code of each address. Both hashes are keyed, so the table reveals neither the address nor the code. */
export const emailCodes = pgTable(
  'email_codes',
  {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.sentAt)],
);

export const consentRecords = pgTable(
  'consent_records',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: CONSENT_PURPOSES }).notNull(),
    isGranted: boolean().notNull(),
    textVersion: text().notNull(),
    recordedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
