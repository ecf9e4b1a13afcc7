import type { VenueMap } from '@/services/api/generated';
import { findShortestPaths } from './shortestPath';
import { createWalkwayGraph } from './walkwayGraph';

/** The pace of an adult with a small child. */
const WALKING_METERS_PER_MINUTE = 60;

export type WalkingTimeLookup = (fromNodeId: string, toNodeId: string) => number;

/** Rounds up to whole minutes. `cost` is in map units. */
export function getWalkingMinutes(cost: number, metersPerUnit: number): number {
  return Math.ceil((cost * metersPerUnit) / WALKING_METERS_PER_MINUTE);
}

/** The lookup gives whole minutes, or Infinity without a path. It searches once for each `fromNodeId`. */
export function createWalkingTimeLookup(map: VenueMap, options = { isStepFree: false }): WalkingTimeLookup {
  const graph = createWalkwayGraph(map);
  const pathsBySourceId = new Map<string, ReturnType<typeof findShortestPaths>>();

  return (fromNodeId, toNodeId) => {
    const paths = pathsBySourceId.get(fromNodeId) ?? findShortestPaths(graph, fromNodeId, options);
    pathsBySourceId.set(fromNodeId, paths);
    return getWalkingMinutes(paths.get(toNodeId)?.cost ?? Infinity, map.metersPerUnit);
  };
}
