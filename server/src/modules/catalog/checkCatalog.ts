import type { FieldError } from '../../common/ApiError.js';
import { checkEntries, checkField, checkUniqueIds } from '../../common/fieldErrors.js';
import type { Catalog, EventRequest, PromotionRequest } from './catalogFileSchema.js';
import { checkMap, checkPin, indexNodes } from './checkMap.js';
import { checkEventLocation, type EventLocations } from './eventLocation.js';

function checkAgeRange({ minAge, maxAge }: { minAge: number | null; maxAge: number | null }): FieldError[] {
  const isOrdered = minAge === null || maxAge === null || minAge <= maxAge;
  return checkField(isOrdered, 'maxAge', `maxAge=${maxAge} is below minAge=${minAge}`);
}

export function checkEvent(locations: EventLocations<{ id: string }>, event: EventRequest): FieldError[] {
  return [
    ...checkField(event.end !== event.start, 'end', `Expected a time other than start=${event.start}`),
    ...checkEventLocation(locations, event),
  ];
}

export function checkPromotion({ startDate, endDate }: PromotionRequest): FieldError[] {
  return checkField(startDate <= endDate, 'endDate', `endDate=${endDate} is before startDate=${startDate}`);
}

/** Checks the rules that span fields or entries, which the schema cannot express. */
export function checkCatalog({ ticketTypes, activities, events, promotions, map }: Catalog): FieldError[] {
  const nodesById = indexNodes(map);
  const zoneIds = new Set(map.zones.map(({ id }) => id));
  const amenityIds = new Set(map.amenities.map(({ id }) => id));
  const eventLocations = { zones: map.zones, locations: [...activities, ...map.amenities] };
  const hasChildTicket = ticketTypes.some(({ kind }) => kind === 'child');

  return [
    ...checkField(hasChildTicket, 'ticketTypes', 'Expected an entry of kind=child, which every order needs'),
    ...checkUniqueIds('ticketTypes', ticketTypes),
    ...checkUniqueIds('activities', activities),
    ...checkUniqueIds('events', events),
    ...checkUniqueIds('promotions', promotions),
    ...checkEntries('ticketTypes', ticketTypes, checkAgeRange),
    ...checkEntries('activities', activities, (activity) => [
      ...checkField(!amenityIds.has(activity.id), 'id', `An amenity also has id=${activity.id}`),
      ...checkField(zoneIds.has(activity.zoneId), 'zoneId', `Unknown zone id=${activity.zoneId}`),
      ...checkAgeRange(activity),
      ...checkPin(map, nodesById, activity),
    ]),
    ...checkEntries('events', events, (event) => checkEvent(eventLocations, event)),
    ...checkEntries('promotions', promotions, checkPromotion),
    ...checkMap(map),
  ];
}
