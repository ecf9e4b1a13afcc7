import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { LocalizedText } from '../../common/localization.js';

export const TICKET_KINDS = ['child', 'toddler', 'adult'] as const;

export const ticketTypes = pgTable('ticket_types', {
  id: text().primaryKey(),
  kind: text({ enum: TICKET_KINDS }).notNull(),
  name: jsonb().$type<LocalizedText>().notNull(),
  priceKurus: integer().notNull(),
  minAge: integer(),
  maxAge: integer(),
  /** False once an import omits the entry. The row stays for the orders that refer to it. */
  isActive: boolean().notNull().default(true),
});
