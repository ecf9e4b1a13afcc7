import type { FloorLinkType, MapNode } from '@/services/api/generated';
import type { WalkwayGraph } from './walkwayGraph';

export interface PathOptions {
  isStepFree: boolean;
}

interface PathEntry {
  nodeId: string;
  cost: number;
  previous: PathEntry | null;
  floorLinkType: FloorLinkType | null;
}

/** The part of a route on one floor. */
export interface RouteLeg {
  floor: number;
  nodes: MapNode[];
  /** How the route continues to the next leg. Null on the last leg. */
  floorLinkType: FloorLinkType | null;
}

export interface Route {
  legs: RouteLeg[];
  /** In map units. */
  cost: number;
}

/**
 * Dijkstra's algorithm from one node to every reachable node. The frontier of a walkway graph holds tens of entries,
 * so it is a sorted array, the cheapest entry last.
 */
export function findShortestPaths(
  graph: WalkwayGraph,
  fromNodeId: string,
  { isStepFree }: PathOptions,
): Map<string, PathEntry> {
  const settledEntries = new Map<string, PathEntry>();
  if (!graph.nodesById.has(fromNodeId)) return settledEntries;

  const frontier: PathEntry[] = [{ nodeId: fromNodeId, cost: 0, previous: null, floorLinkType: null }];
  for (let entry = frontier.pop(); entry; entry = frontier.pop()) {
    if (settledEntries.has(entry.nodeId)) continue;
    settledEntries.set(entry.nodeId, entry);

    for (const { toNodeId, cost: edgeCost, floorLinkType } of graph.edgesByNodeId.get(entry.nodeId) ?? []) {
      if (settledEntries.has(toNodeId) || (isStepFree && floorLinkType === 'stairs')) continue;
      const cost = entry.cost + edgeCost;
      const index = frontier.findIndex((candidate) => candidate.cost <= cost);
      frontier.splice(index < 0 ? frontier.length : index, 0, {
        nodeId: toNodeId,
        cost,
        previous: entry,
        floorLinkType,
      });
    }
  }
  return settledEntries;
}

/** Returns null when a node is unknown, or when no step-free path exists and `isStepFree` is set. */
export function findRoute(
  graph: WalkwayGraph,
  fromNodeId: string,
  toNodeId: string,
  options: PathOptions,
): Route | null {
  const lastEntry = findShortestPaths(graph, fromNodeId, options).get(toNodeId);
  if (!lastEntry) return null;

  const legs: RouteLeg[] = [];
  let floorLinkType: FloorLinkType | null = null;
  for (let entry: PathEntry | null = lastEntry; entry; entry = entry.previous) {
    const node = graph.nodesById.get(entry.nodeId);
    if (!node) return null;
    if (legs[0]?.floor === node.floor) legs[0].nodes.unshift(node);
    else legs.unshift({ floor: node.floor, nodes: [node], floorLinkType });
    floorLinkType = entry.floorLinkType;
  }
  return { legs, cost: lastEntry.cost };
}
