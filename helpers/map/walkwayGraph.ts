import type { FloorLinkType, MapNode, VenueMap } from '@/services/api/generated';

export interface Point {
  x: number;
  y: number;
}

export interface WalkwayEdge {
  toNodeId: string;
  /** In map units. */
  cost: number;
  /** Null for an edge within one floor. */
  floorLinkType: FloorLinkType | null;
}

export interface WalkwayGraph {
  nodesById: Map<string, MapNode>;
  edgesByNodeId: Map<string, WalkwayEdge[]>;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** An edge costs its length, except lifts and stairs, whose cost comes from `floorLinks`. */
export function createWalkwayGraph({ nodes, floorLinks }: Pick<VenueMap, 'nodes' | 'floorLinks'>): WalkwayGraph {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));

  function createEdges(node: MapNode, toNodeId: string): WalkwayEdge[] {
    const neighbor = nodesById.get(toNodeId);
    if (!neighbor) return [];
    if (neighbor.floor === node.floor) return [{ toNodeId, cost: getDistance(node, neighbor), floorLinkType: null }];

    const endIds = [node.id, toNodeId];
    return floorLinks
      .filter((link) => endIds.includes(link.fromNodeId) && endIds.includes(link.toNodeId))
      .map((link) => ({ toNodeId, cost: link.cost, floorLinkType: link.type }));
  }

  const edgesByNodeId = new Map(
    nodes.map((node) => [node.id, node.edges.flatMap((toNodeId) => createEdges(node, toNodeId))]),
  );
  return { nodesById, edgesByNodeId };
}
