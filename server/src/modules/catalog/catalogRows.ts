import { convertToKurus } from '../../common/money.js';
import { getVenueInterval } from '../../common/venueTime.js';
import type { Catalog, CatalogMap } from './catalogFileSchema.js';
import { resolveEventLocation, type EventLocations } from './eventLocation.js';
import type { VenueMap } from './schemas.js';
import type { activities, events, ticketTypes } from './tables.js';

function getById<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`No catalog entry has id=${id}`);
  return entry;
}

/** The file states a floor once, on the node. Every entry that refers to the node gets a copy. */
export function createVenueMap(map: CatalogMap): VenueMap {
  return {
    ...map,
    zones: map.zones.map((zone) => ({ ...zone, floor: getById(map.nodes, zone.nodeId).floor })),
    amenities: map.amenities.map((amenity) => ({ ...amenity, floor: getById(map.nodes, amenity.nodeId).floor })),
  };
}

export function createTicketTypeRows(catalog: Catalog): (typeof ticketTypes.$inferInsert)[] {
  return catalog.ticketTypes.map(({ priceTRY, ...ticketType }, sortIndex) => ({
    ...ticketType,
    priceKurus: convertToKurus(priceTRY),
    sortIndex,
  }));
}

export function createActivityRows(catalog: Pick<Catalog, 'activities' | 'map'>): (typeof activities.$inferInsert)[] {
  return catalog.activities.map((activity, sortIndex) => ({
    ...activity,
    startTimes: [...new Set(activity.startTimes)].sort(),
    zoneName: getById(catalog.map.zones, activity.zoneId).name,
    floor: getById(catalog.map.nodes, activity.nodeId).floor,
    sortIndex,
  }));
}

export function createEventRow(
  locations: EventLocations,
  event: Catalog['events'][number],
  isImported: boolean,
): typeof events.$inferInsert {
  return {
    ...event,
    ...getVenueInterval(event.date, event.start, event.end),
    ...resolveEventLocation(locations, event),
    isImported,
  };
}
