import { getZoneTone, lightTheme, type Tone } from '@/constants/theme';
import type { MapLocation } from '@/helpers/map/locations';

const AMENITY_TONES: Partial<Record<MapLocation['type'], Tone>> = { exit: 'success', 'first-aid': 'success' };

export function getLocationTone({ zoneId, type }: MapLocation): Tone {
  return zoneId ? getZoneTone(zoneId) : (AMENITY_TONES[type] ?? 'primary');
}

/** The floor plans are light in both themes, so pins are too. */
export function getPinColor(location: MapLocation): string {
  return lightTheme.tones[getLocationTone(location)].foreground;
}
