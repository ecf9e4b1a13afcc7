import type { FieldError } from '../../common/ApiError.js';
import { checkField } from '../../common/fieldErrors.js';
import type { LocalizedText } from '../../common/localization.js';
import type { VenueEvent } from './schemas.js';

type LocationReference = Pick<VenueEvent, 'zoneId' | 'locationId'>;

/** The zones, and the activities and amenities, that an event can name. */
export interface EventLocations<Location = { id: string; name: LocalizedText; nodeId: string; floor: number }> {
  zones: Location[];
  locations: Location[];
}

export function checkEventLocation(
  { zones, locations }: EventLocations<{ id: string }>,
  { zoneId, locationId }: LocationReference,
): FieldError[] {
  const isZoneKnown = zones.some(({ id }) => id === zoneId);
  const isLocationKnown = locationId === null || locations.some(({ id }) => id === locationId);
  return [
    ...checkField(isZoneKnown, 'zoneId', `Unknown zone id=${zoneId}`),
    ...checkField(isLocationKnown, 'locationId', `Unknown activity or amenity id=${locationId}`),
  ];
}

/** Expects an event that has passed `checkEventLocation`. */
export function resolveEventLocation(
  { zones, locations }: EventLocations,
  { zoneId, locationId }: LocationReference,
): Pick<VenueEvent, 'locationName' | 'nodeId' | 'floor'> {
  const location = locationId ? locations.find(({ id }) => id === locationId) : zones.find(({ id }) => id === zoneId);
  if (!location) throw new Error(`No location for zoneId=${zoneId} locationId=${locationId}`);
  return { locationName: location.name, nodeId: location.nodeId, floor: location.floor };
}
