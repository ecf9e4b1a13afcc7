import { and, eq, gte } from 'drizzle-orm';
import { assertNoFieldErrors } from '../../common/fieldErrors.js';
import { getVenueDate } from '../../common/venueTime.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { expandSchedules } from '../sessions/expandSchedules.js';
import { importSessions } from '../sessions/importSessions.js';
import type { Catalog } from './catalogFileSchema.js';
import { createActivityRows, createEventRow, createTicketTypeRows, createVenueMap } from './catalogRows.js';
import { checkCatalog } from './checkCatalog.js';
import { checkEventLocation, resolveEventLocation, type EventLocations } from './eventLocation.js';
import type { ImportSummary } from './schemas.js';
import { activities, events, promotions, ticketTypes, venueSettings } from './tables.js';
import { createOverwriteSet, lockCatalog } from './writeCatalog.js';

async function replaceTicketTypes(transaction: Transaction, rows: (typeof ticketTypes.$inferInsert)[]): Promise<void> {
  await transaction.update(ticketTypes).set({ isActive: false });
  await transaction
    .insert(ticketTypes)
    .values(rows)
    .onConflictDoUpdate({ target: ticketTypes.id, set: createOverwriteSet(ticketTypes) });
}

async function replaceActivities(transaction: Transaction, rows: (typeof activities.$inferInsert)[]): Promise<void> {
  await transaction.update(activities).set({ isActive: false });
  if (rows.length === 0) return;
  await transaction
    .insert(activities)
    .values(rows)
    .onConflictDoUpdate({ target: activities.id, set: createOverwriteSet(activities) });
}

/** Past events stay, so that past plans remain readable. */
async function replaceEvents(
  transaction: Transaction,
  rows: (typeof events.$inferInsert)[],
  today: string,
): Promise<void> {
  await transaction
    .update(events)
    .set({ isActive: false })
    .where(and(gte(events.date, today), eq(events.isImported, true)));
  if (rows.length === 0) return;
  await transaction
    .insert(events)
    .values(rows)
    .onConflictDoUpdate({ target: events.id, set: createOverwriteSet(events) });
}

/** Events published through the API outlive an import, so they must still have a location on the new map. */
async function relocatePublishedEvents(
  transaction: Transaction,
  locations: EventLocations,
  today: string,
): Promise<void> {
  const publishedEvents = await transaction
    .select()
    .from(events)
    .where(and(gte(events.date, today), eq(events.isImported, false), eq(events.isActive, true)));

  assertNoFieldErrors(
    publishedEvents.flatMap((event) =>
      checkEventLocation(locations, event).map(({ message }) => ({
        path: 'map',
        message: `${message}, where published event id=${event.id} is held; move or withdraw that event first`,
      })),
    ),
  );
  for (const event of publishedEvents) {
    await transaction.update(events).set(resolveEventLocation(locations, event)).where(eq(events.id, event.id));
  }
}

async function replacePromotions(transaction: Transaction, entries: Catalog['promotions'], now: Date): Promise<void> {
  await transaction.update(promotions).set({ isActive: false }).where(eq(promotions.isImported, true));
  if (entries.length === 0) return;
  await transaction
    .insert(promotions)
    .values(entries.map((promotion) => ({ ...promotion, publishedAt: now, isImported: true })))
    .onConflictDoUpdate({ target: promotions.id, set: createOverwriteSet(promotions, ['publishedAt']) });
}

/** Replaces the catalog in one transaction. Importing the same catalog again changes nothing. */
export async function importCatalog(
  { database, clock }: DatabaseDependencies,
  catalog: Catalog,
): Promise<ImportSummary> {
  assertNoFieldErrors(checkCatalog(catalog));

  const now = clock.now();
  const today = getVenueDate(now);
  const scheduledSessions = expandSchedules(catalog.sessions, now);
  const map = createVenueMap(catalog.map);
  const activityRows = createActivityRows(catalog);
  const locations = { zones: map.zones, locations: [...activityRows, ...map.amenities] };
  const eventRows = catalog.events.map((event) => createEventRow(locations, event, true));

  const sessionCounts = await runTransaction(database, async (transaction) => {
    await lockCatalog(transaction);
    await transaction
      .insert(venueSettings)
      .values({ ...catalog.venue, map })
      .onConflictDoUpdate({ target: venueSettings.id, set: createOverwriteSet(venueSettings) });
    await replaceTicketTypes(transaction, createTicketTypeRows(catalog));
    await replaceActivities(transaction, activityRows);
    await replaceEvents(transaction, eventRows, today);
    await relocatePublishedEvents(transaction, locations, today);
    await replacePromotions(transaction, catalog.promotions, now);
    await publishUpdate(transaction, { type: 'everyone' }, ['catalog', 'plan']);
    return importSessions(transaction, scheduledSessions, now);
  });

  return {
    ticketTypeCount: catalog.ticketTypes.length,
    activityCount: catalog.activities.length,
    eventCount: catalog.events.length,
    promotionCount: catalog.promotions.length,
    ...sessionCounts,
  };
}
