import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { activities, events } from '../catalog/tables.js';
import { families, members } from '../family/tables.js';

/** The row outlives its last item, so that a `version` is never reused. */
export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    version: integer().notNull(),
  },
  (table) => [unique('plans_one_per_family_and_date').on(table.familyId, table.date), index().on(table.date)],
);

export const planItems = pgTable(
  'plan_items',
  {
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    /** Chosen by the client, and therefore unique only within a plan. */
    id: uuid().notNull(),
    activityId: text().references(() => activities.id),
    eventId: text().references(() => events.id),
    /** Null for an event, whose time the venue sets. */
    startTime: text(),
    /** Null means every child. */
    memberId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.id] }),
    index().on(table.activityId),
    index().on(table.eventId),
    index().on(table.memberId),
    check('plan_items_one_reference', sql`num_nonnulls(${table.activityId}, ${table.eventId}) = 1`),
    check('plan_items_activity_has_start_time', sql`(${table.activityId} IS NULL) = (${table.startTime} IS NULL)`),
  ],
);
