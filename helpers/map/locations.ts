import { matchesSearch } from '@/helpers/text/search';
import type { Activity, AmenityType, LocalizedText, VenueMap } from '@/services/api/generated';

import { findShortestPaths } from './shortestPath';
import type { Point, WalkwayGraph } from './walkwayGraph';

/** A station, an amenity or a whole zone: anything that a route can start or end at. */
export interface MapLocation {
  id: string;
  type: 'station' | 'zone' | AmenityType;
  name: LocalizedText;
  icon: string;
  nodeId: string;
  floor: number;
  pin: Point;
  zoneId?: string;
  activity?: Activity;
}

export interface LocationReference {
  activityId?: string;
  nodeId?: string;
}

function getPinFields({ id, name, icon, nodeId, floor, pinX, pinY }: Activity | VenueMap['amenities'][number]) {
  return { id, name, icon, nodeId, floor, pin: { x: pinX, y: pinY } };
}

export function listLocations(map: VenueMap, activities: Activity[]): MapLocation[] {
  return [
    ...activities.map((activity): MapLocation => ({
      ...getPinFields(activity),
      type: 'station',
      zoneId: activity.zoneId,
      activity,
    })),
    ...map.amenities.map((amenity): MapLocation => ({ ...getPinFields(amenity), type: amenity.type })),
    ...map.zones.map(({ labelX, labelY, ...zone }): MapLocation => ({
      ...zone,
      type: 'zone',
      zoneId: zone.id,
      pin: { x: labelX, y: labelY },
    })),
  ];
}

/** `activityId` decides between stations that share a node. */
export function findLocation(
  locations: MapLocation[],
  { activityId, nodeId }: LocationReference,
): MapLocation | undefined {
  return (
    locations.find((location) => location.type === 'station' && location.id === activityId) ??
    locations.find((location) => location.nodeId === nodeId)
  );
}

export function getLocationReference({ activity, nodeId }: MapLocation): { activityId?: string; nodeId: string } {
  return { activityId: activity?.id, nodeId };
}

/** Matches names, job titles and zones in both languages, because the signs in the venue show both. */
export function searchLocations(locations: MapLocation[], query: string): MapLocation[] {
  return locations.filter(({ type, name, activity }) => {
    const texts = activity ? [name, activity.jobTitle, activity.zoneName] : [name];
    return type !== 'zone' && matchesSearch(texts.map(({ tr, en }) => `${tr} ${en}`).join(' '), query);
  });
}

export function sortLocations(locations: MapLocation[], language: keyof LocalizedText): MapLocation[] {
  const collator = new Intl.Collator(language);
  return [...locations].sort((left, right) => collator.compare(left.name[language], right.name[language]));
}

export function findNearestLocation(
  graph: WalkwayGraph,
  fromNodeId: string,
  candidates: MapLocation[],
): MapLocation | undefined {
  // Dijkstra's algorithm settles nodes in order of cost, and a Map keeps that order.
  const nodeIds = [...findShortestPaths(graph, fromNodeId, { isStepFree: false }).keys()];
  const nearestNodeId = nodeIds.find((nodeId) => candidates.some((candidate) => candidate.nodeId === nodeId));
  return candidates.find(({ nodeId }) => nodeId === nearestNodeId);
}
