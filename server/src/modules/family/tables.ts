import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { users } from '../auth/tables.js';

export const MEMBER_ROLES = ['owner', 'adult', 'child'] as const;
export const ADULT_ROLES = ['owner', 'adult'] as const;
export const CHILD_AVATAR_IDS = ['child-1', 'child-2', 'child-3', 'child-4'] as const;

export const families = pgTable('families', {
  id: uuid().primaryKey().defaultRandom(),
  ownerUserId: uuid()
    .notNull()
    .unique()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant().notNull(),
});

/** A child has its own `name` and `avatarId`; those of a parent or an adult are in `users`. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    userId: uuid()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    name: text(),
    avatarId: text({ enum: CHILD_AVATAR_IDS }),
    birthDate: date(),
    wristbandCode: text().unique('members_wristband_code_unique'),
    /** When the exit last took the child's wristband back. */
    wristbandReleasedAt: instant(),
    /** Null means no limit. */
    spendLimitDailyKurus: integer(),
    canViewChildIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.familyId),
    check('members_child_has_no_user', sql`(${table.role} = 'child') = (${table.userId} IS NULL)`),
    check(
      'members_child_has_profile',
      sql`${table.role} <> 'child' OR num_nulls(${table.name}, ${table.avatarId}, ${table.birthDate}) = 0`,
    ),
    check('members_spend_limit_not_negative', sql`${table.spendLimitDailyKurus} >= 0`),
  ],
);

/** Accepting or revoking an invite deletes its row, and so does the departure of the parent who created it. */
export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    creatorMemberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    code: text().notNull().unique(),
    name: text(),
    role: text({ enum: ADULT_ROLES }).notNull(),
    spendLimitDailyKurus: integer(),
    canViewChildIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.familyId), index().on(table.creatorMemberId), index().on(table.expiresAt)],
);
