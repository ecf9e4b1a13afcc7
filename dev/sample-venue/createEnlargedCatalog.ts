import type { CatalogInput } from '../../server/src/modules/catalog/catalogFileSchema';
import { createSampleCatalog } from './createSampleCatalog';

const COPY_COUNT = 10;
const FLOOR_WIDTH = 1000;

/** The corridors that join each copy of the sample venue to the next, as [east node id, west node id]. */
const CORRIDORS = [
  ['f1-934-580', 'f1-66-580'],
  ['f2-934-580', 'f2-66-580'],
] as const;

function getCopyId(id: string, copyIndex: number): string {
  return copyIndex === 0 ? id : `${id}_${copyIndex}`;
}

function listCorridorEdges(nodeId: string, copyIndex: number): string[] {
  return CORRIDORS.flatMap(([eastId, westId]) => {
    if (nodeId === eastId && copyIndex < COPY_COUNT - 1) return [getCopyId(westId, copyIndex + 1)];
    if (nodeId === westId && copyIndex > 0) return [getCopyId(eastId, copyIndex - 1)];
    return [];
  });
}

function copyEntries<Entry>(entries: Entry[], createCopy: (entry: Entry, copyIndex: number) => Entry): Entry[] {
  return Array.from({ length: COPY_COUNT }, (_, index) => entries.map((entry) => createCopy(entry, index))).flat();
}

function copyPin<Pin extends { id: string; nodeId: string; pinX: number }>(pin: Pin, copyIndex: number): Pin {
  return {
    ...pin,
    id: getCopyId(pin.id, copyIndex),
    nodeId: getCopyId(pin.nodeId, copyIndex),
    pinX: pin.pinX + copyIndex * FLOOR_WIDTH,
  };
}

/** Returns ten sample venues side by side, for benchmarks. The first keeps the sample's ids. */
export function createEnlargedCatalog(today: string): CatalogInput {
  const catalog = createSampleCatalog(today);
  const { map } = catalog;

  return {
    ...catalog,
    activities: copyEntries(catalog.activities, copyPin),
    map: {
      ...map,
      floors: map.floors.map((floor) => ({ ...floor, width: COPY_COUNT * FLOOR_WIDTH })),
      amenities: copyEntries(map.amenities, copyPin),
      nodes: copyEntries(map.nodes, (node, index) => ({
        ...node,
        id: getCopyId(node.id, index),
        x: node.x + index * FLOOR_WIDTH,
        edges: [...node.edges.map((id) => getCopyId(id, index)), ...listCorridorEdges(node.id, index)],
      })),
      floorLinks: copyEntries(map.floorLinks, (link, index) => ({
        ...link,
        fromNodeId: getCopyId(link.fromNodeId, index),
        toNodeId: getCopyId(link.toNodeId, index),
      })),
    },
  };
}
