import { sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { ticketTypes, venueSettings } from '../catalog/tables.js';
import { members } from '../family/tables.js';

// Subqueries that save a round trip each when an order is created or read.

export type TicketType = Omit<typeof ticketTypes.$inferSelect, 'isActive'>;
export type MembersById = Partial<Record<string, { name: string; avatarId: string; birthDate: string | null }>>;

export const activeTicketTypes = sql<TicketType[]>`(
  SELECT coalesce(json_agg(ticket_type), '[]') FROM (
    SELECT id, kind, name, price_kurus AS "priceKurus", min_age AS "minAge", max_age AS "maxAge"
    FROM ${ticketTypes} WHERE is_active
  ) AS ticket_type)`;

/** Takes the placeholder `familyId`. */
export const familyMembersById = sql<MembersById>`(
  SELECT coalesce(json_object_agg(member.id, json_build_object(
    'name', coalesce(member.name, account.display_name),
    'avatarId', coalesce(member.avatar_id, account.avatar_id),
    'birthDate', member.birth_date)), '{}')
  FROM ${members} AS member LEFT JOIN ${users} AS account ON account.id = member.user_id
  WHERE member.family_id = ${sql.placeholder('familyId')})`;

export const entryGrantAmount = sql<number>`coalesce((SELECT entry_grant_amount FROM ${venueSettings}), 0)`;
