import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { LocalizedText } from '../../common/localization.js';
import { instant } from '../../db/columns.js';
import type { VenueContact, VenueMap } from './schemas.js';

export const TICKET_KINDS = ['child', 'toddler', 'adult'] as const;

/** One row, written by the catalog import. The map is only ever read and replaced whole, so it is one document. */
export const venueSettings = pgTable(
  'venue_settings',
  {
    id: integer().primaryKey().default(1),
    entryGrantAmount: integer().notNull(),
    contact: jsonb().$type<VenueContact>().notNull(),
    map: jsonb().$type<VenueMap>().notNull(),
  },
  (table) => [check('venue_settings_single_row', sql`${table.id} = 1`)],
);

export const ticketTypes = pgTable('ticket_types', {
  id: text().primaryKey(),
  kind: text({ enum: TICKET_KINDS }).notNull(),
  name: jsonb().$type<LocalizedText>().notNull(),
  priceKurus: integer().notNull(),
  minAge: integer(),
  maxAge: integer(),
  sortIndex: integer().notNull().default(0),
  /** False once an import omits the entry. The row stays for the orders that refer to it. */
  isActive: boolean().notNull().default(true),
});

export const activities = pgTable('activities', {
  id: text().primaryKey(),
  name: jsonb().$type<LocalizedText>().notNull(),
  jobTitle: jsonb().$type<LocalizedText>().notNull(),
  description: jsonb().$type<LocalizedText>().notNull(),
  icon: text().notNull(),
  minAge: integer().notNull(),
  maxAge: integer().notNull(),
  durationMin: integer().notNull(),
  currencyDelta: integer().notNull(),
  startTimes: text().array().notNull(),
  zoneId: text().notNull(),
  zoneName: jsonb().$type<LocalizedText>().notNull(),
  nodeId: text().notNull(),
  floor: integer().notNull(),
  pinX: integer().notNull(),
  pinY: integer().notNull(),
  sortIndex: integer().notNull(),
  /** False once an import omits the entry. The row stays for the plans and ledger rows that refer to it. */
  isActive: boolean().notNull().default(true),
});

export const events = pgTable(
  'events',
  {
    id: text().primaryKey(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    date: date().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    zoneId: text().notNull(),
    /** An activity or amenity id. Null means the zone as a whole. */
    locationId: text(),
    locationName: jsonb().$type<LocalizedText>().notNull(),
    nodeId: text().notNull(),
    floor: integer().notNull(),
    /** False for an entry published through the venue API, which an import never withdraws. */
    isImported: boolean().notNull(),
    isActive: boolean().notNull().default(true),
  },
  (table) => [index().on(table.date)],
);

export const promotions = pgTable(
  'promotions',
  {
    id: text().primaryKey(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    publishedAt: instant().notNull(),
    /** False for an entry published through the venue API, which an import never withdraws. */
    isImported: boolean().notNull(),
    isActive: boolean().notNull().default(true),
  },
  (table) => [index().on(table.endDate)],
);
