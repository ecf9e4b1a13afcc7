import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { assertNoFieldErrors, checkField } from '../../common/fieldErrors.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { localize } from '../../common/localization.js';
import { formatLongDate, getVenueDate } from '../../common/venueTime.js';
import { getFirstRow, runTransaction, type Database } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { broadcastJob } from '../notifications/broadcastJob.js';
import type { EventRequest, PromotionRequest } from './catalogFileSchema.js';
import { createEventRow } from './catalogRows.js';
import { checkEvent, checkPromotion } from './checkCatalog.js';
import { listActivities, serializeEvent, serializePromotion } from './readCatalog.js';
import type { Promotion, VenueEvent } from './schemas.js';
import { events, promotions } from './tables.js';
import { getVenueMap } from './venueSettings.js';
import { createOverwriteSet, lockCatalog } from './writeCatalog.js';

/** Publishing an id again updates the entry. The deduplication key keeps anyone from getting its message twice. */
export function publishEvent(
  { database, clock }: DatabaseDependencies,
  request: EventRequest,
  idempotency: IdempotentRequest | null,
): Promise<VenueEvent> {
  const today = getVenueDate(clock.now());

  return runTransaction(database, async (transaction) => {
    const generatedId = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, generatedId);
    const id = request.id ?? replayedId ?? generatedId;
    if (replayedId) {
      return serializeEvent(getFirstRow(await transaction.select().from(events).where(eq(events.id, id))));
    }

    await lockCatalog(transaction);
    const map = await getVenueMap(transaction);
    const locations = { zones: map.zones, locations: [...(await listActivities(transaction)), ...map.amenities] };
    assertNoFieldErrors([
      ...checkEvent(locations, request),
      ...checkField(request.date >= today, 'date', `date=${request.date} is in the past`),
    ]);

    const rows = await transaction
      .insert(events)
      .values(createEventRow(locations, { ...request, id }, false))
      .onConflictDoUpdate({ target: events.id, set: createOverwriteSet(events, ['isImported']) })
      .returning();
    const { title, body, date, start } = request;
    await broadcastJob.enqueue(transaction, {
      kind: 'event',
      title,
      body: localize((language) => `${formatLongDate(date, language)}, ${start} · ${body[language]}`),
      link: `events/${id}`,
      deduplicationKey: `event:${id}`,
    });
    await publishUpdate(transaction, { type: 'everyone' }, ['catalog', 'plan']);
    return serializeEvent(getFirstRow(rows));
  });
}

export function publishPromotion(
  { database, clock }: DatabaseDependencies,
  request: PromotionRequest,
  idempotency: IdempotentRequest | null,
): Promise<Promotion> {
  const now = clock.now();

  return runTransaction(database, async (transaction) => {
    const generatedId = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, generatedId);
    const id = request.id ?? replayedId ?? generatedId;
    if (replayedId) {
      return serializePromotion(getFirstRow(await transaction.select().from(promotions).where(eq(promotions.id, id))));
    }

    assertNoFieldErrors([
      ...checkPromotion(request),
      ...checkField(request.endDate >= getVenueDate(now), 'endDate', `endDate=${request.endDate} is in the past`),
    ]);

    const rows = await transaction
      .insert(promotions)
      .values({ ...request, id, publishedAt: now, isImported: false })
      .onConflictDoUpdate({ target: promotions.id, set: createOverwriteSet(promotions, ['isImported']) })
      .returning();
    await broadcastJob.enqueue(transaction, {
      kind: 'promo',
      title: request.title,
      body: request.body,
      link: `promotions/${id}`,
      deduplicationKey: `promotion:${id}`,
    });
    await publishUpdate(transaction, { type: 'everyone' }, ['catalog']);
    return serializePromotion(getFirstRow(rows));
  });
}

export async function withdrawEntry(
  database: Database,
  table: typeof events | typeof promotions,
  id: string,
): Promise<void> {
  const { rowCount } = await database.update(table).set({ isActive: false }).where(eq(table.id, id));
  if (rowCount === 0) throw new ApiError('not_found');
  await publishUpdate(database, { type: 'everyone' }, ['catalog', 'plan']);
}
