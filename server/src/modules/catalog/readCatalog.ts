import { and, desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { convertToLira } from '../../common/money.js';
import { getVenueDate } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { Activity, Promotion, TicketType, VenueEvent } from './schemas.js';
import { activities, events, promotions, ticketTypes } from './tables.js';

const MAX_LISTED_EVENT_COUNT = 200;
const MAX_LISTED_PROMOTION_COUNT = 20;

const selectTicketTypes = definePreparedQuery('select_catalog_ticket_types', (database) =>
  database.select().from(ticketTypes).where(eq(ticketTypes.isActive, true)).orderBy(ticketTypes.sortIndex),
);

export const listActivities: (database: Database) => Promise<Activity[]> = definePreparedQuery(
  'select_catalog_activities',
  (database) => {
    const { isActive, sortIndex, ...columns } = getTableColumns(activities);
    return database.select(columns).from(activities).where(eq(isActive, true)).orderBy(sortIndex);
  },
);

const selectEventsByDate = definePreparedQuery('select_events_by_date', (database) =>
  database
    .select()
    .from(events)
    .where(and(eq(events.date, sql.placeholder('date')), eq(events.isActive, true)))
    .orderBy(events.startsAt, events.id)
    .limit(MAX_LISTED_EVENT_COUNT),
);

const selectCurrentPromotions = definePreparedQuery('select_current_promotions', (database) =>
  database
    .select()
    .from(promotions)
    .where(and(gte(promotions.endDate, sql.placeholder('today')), eq(promotions.isActive, true)))
    .orderBy(desc(promotions.publishedAt), promotions.startDate, promotions.id)
    .limit(MAX_LISTED_PROMOTION_COUNT),
);

export function serializeEvent(event: typeof events.$inferSelect): VenueEvent {
  const { id, title, body, date, start, end, zoneId, locationId, locationName, nodeId, floor } = event;
  const interval = { startsAt: event.startsAt.toISOString(), endsAt: event.endsAt.toISOString() };
  return { id, title, body, date, start, end, ...interval, zoneId, locationId, locationName, nodeId, floor };
}

export function serializePromotion(promotion: typeof promotions.$inferSelect): Promotion {
  const { id, title, body, startDate, endDate, publishedAt } = promotion;
  return { id, title, body, startDate, endDate, publishedAt: publishedAt.toISOString() };
}

export async function listTicketTypes(database: Database): Promise<TicketType[]> {
  const rows = await selectTicketTypes(database);
  return rows.map(({ id, kind, name, priceKurus, minAge, maxAge }) => ({
    id,
    kind,
    name,
    priceTRY: convertToLira(priceKurus),
    minAge,
    maxAge,
  }));
}

export async function listEvents(database: Database, date: string): Promise<VenueEvent[]> {
  const rows = await selectEventsByDate(database, { date });
  return rows.map(serializeEvent);
}

export async function getEvent(database: Database, eventId: string): Promise<VenueEvent> {
  const [event] = await database.select().from(events).where(eq(events.id, eventId));
  if (!event?.isActive) throw new ApiError('not_found');
  return serializeEvent(event);
}

/** Lists running and upcoming promotions, the most recently published first. */
export async function listPromotions({ database, clock }: DatabaseDependencies): Promise<Promotion[]> {
  const rows = await selectCurrentPromotions(database, { today: getVenueDate(clock.now()) });
  return rows.map(serializePromotion);
}

export async function getPromotion({ database, clock }: DatabaseDependencies, promotionId: string): Promise<Promotion> {
  const [promotion] = await database.select().from(promotions).where(eq(promotions.id, promotionId));
  if (!promotion?.isActive || promotion.endDate < getVenueDate(clock.now())) throw new ApiError('not_found');
  return serializePromotion(promotion);
}
