import type { FieldError } from '../../common/ApiError.js';
import { checkEntries, checkField, checkUniqueIds } from '../../common/fieldErrors.js';
import type { CatalogMap } from './catalogFileSchema.js';

type MapNode = CatalogMap['nodes'][number];
type NodeIndex = Map<string, MapNode>;

export function indexNodes(map: CatalogMap): NodeIndex {
  return new Map(map.nodes.map((node) => [node.id, node]));
}

function checkPoint(map: CatalogMap, floorNumber: number, x: number, y: number, path: string): FieldError[] {
  const floor = map.floors.find((candidate) => candidate.floor === floorNumber);
  if (!floor || (x <= floor.width && y <= floor.height)) return [];
  return [{ path, message: `Point (${x}, ${y}) is outside floor=${floorNumber} (${floor.width} x ${floor.height})` }];
}

export function checkPin(
  map: CatalogMap,
  nodesById: NodeIndex,
  pin: { nodeId: string; pinX: number; pinY: number },
): FieldError[] {
  const node = nodesById.get(pin.nodeId);
  if (!node) return [{ path: 'nodeId', message: `Unknown node id=${pin.nodeId}` }];
  return checkPoint(map, node.floor, pin.pinX, pin.pinY, 'pinX');
}

function checkEdge(map: CatalogMap, node: MapNode, neighborId: string, neighbor?: MapNode): FieldError[] {
  if (!neighbor) return [{ path: 'edges', message: `Unknown node id=${neighborId}` }];

  const endIds = [node.id, neighborId];
  const isWalkable =
    node.floor === neighbor.floor ||
    map.floorLinks.some((link) => endIds.includes(link.fromNodeId) && endIds.includes(link.toNodeId));
  return [
    ...checkField(neighbor.edges.includes(node.id), 'edges', `Node id=${neighborId} does not list id=${node.id}`),
    ...checkField(isWalkable, 'edges', `Node id=${neighborId} is on another floor, and no floor link joins them`),
  ];
}

function checkNode(map: CatalogMap, nodesById: NodeIndex, node: MapNode): FieldError[] {
  const isFloorKnown = map.floors.some(({ floor }) => floor === node.floor);
  return [
    ...checkField(isFloorKnown, 'floor', `Unknown floor=${node.floor}`),
    ...checkPoint(map, node.floor, node.x, node.y, 'x'),
    ...node.edges.flatMap((neighborId) => checkEdge(map, node, neighborId, nodesById.get(neighborId))),
  ];
}

function checkFloorLink(
  nodesById: NodeIndex,
  { fromNodeId, toNodeId }: CatalogMap['floorLinks'][number],
): FieldError[] {
  const fromNode = nodesById.get(fromNodeId);
  const isValid = fromNode?.edges.includes(toNodeId) === true && fromNode.floor !== nodesById.get(toNodeId)?.floor;
  return checkField(isValid, 'toNodeId', `Expected an edge between floors from id=${fromNodeId} to id=${toNodeId}`);
}

function checkConnectivity(map: CatalogMap, nodesById: NodeIndex): FieldError[] {
  const firstNodeId = map.nodes[0]?.id ?? '';
  const reachedIds = new Set([firstNodeId]);
  // Iterating a Set also visits the ids that are added meanwhile, which makes this a breadth-first search.
  for (const nodeId of reachedIds) {
    for (const neighborId of nodesById.get(nodeId)?.edges ?? []) reachedIds.add(neighborId);
  }
  return checkEntries('map.nodes', map.nodes, ({ id }) =>
    checkField(reachedIds.has(id), 'edges', `The map is disconnected: no path from id=${firstNodeId} to id=${id}`),
  );
}

export function checkMap(map: CatalogMap): FieldError[] {
  const nodesById = indexNodes(map);
  const hasUniqueFloors = new Set(map.floors.map(({ floor }) => floor)).size === map.floors.length;
  return [
    ...checkField(hasUniqueFloors, 'map.floors', 'Duplicate floor number'),
    ...checkUniqueIds('map.nodes', map.nodes),
    ...checkUniqueIds('map.zones', map.zones),
    ...checkUniqueIds('map.amenities', map.amenities),
    ...checkEntries('map.nodes', map.nodes, (node) => checkNode(map, nodesById, node)),
    ...checkEntries('map.floorLinks', map.floorLinks, (link) => checkFloorLink(nodesById, link)),
    ...checkEntries('map.amenities', map.amenities, (amenity) => checkPin(map, nodesById, amenity)),
    ...checkEntries('map.zones', map.zones, ({ nodeId }) =>
      checkField(nodesById.has(nodeId), 'nodeId', `Unknown node id=${nodeId}`),
    ),
    ...checkConnectivity(map, nodesById),
  ];
}
