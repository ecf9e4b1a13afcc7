import fc from 'fast-check';

import { venueMap } from '@/tests/support/sampleVenue';

import { findRoute } from './shortestPath';
import { createWalkingTimeLookup } from './walkingTime';
import { createWalkwayGraph } from './walkwayGraph';

const NODE_COUNT = 7;
const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 300 };
const sampleGraph = createWalkwayGraph(venueMap);

const pointArbitrary = fc.record({ floor: fc.nat(1), x: fc.nat(100), y: fc.nat(100) });
const edgeArbitrary = fc.record({
  ends: fc.uniqueArray(fc.nat(NODE_COUNT - 1), { minLength: 2, maxLength: 2 }).map((ends) => ends.map(String)),
  type: fc.constantFrom('lift', 'stairs'),
  cost: fc.integer({ min: 1, max: 200 }),
});
const mapArbitrary = fc
  .tuple(
    fc.array(pointArbitrary, { minLength: NODE_COUNT, maxLength: NODE_COUNT }),
    fc.uniqueArray(edgeArbitrary, { minLength: 5, maxLength: 14, selector: ({ ends }) => [...ends].sort().join() }),
  )
  .map(([points, edges]) => ({
    nodes: points.map((point, index) => ({
      ...point,
      id: String(index),
      edges: edges
        .filter(({ ends }) => ends.includes(String(index)))
        .map(({ ends }) => ends.find((id) => id !== String(index))),
    })),
    floorLinks: edges
      .filter(({ ends }) => points[ends[0]].floor !== points[ends[1]].floor)
      .map(({ ends, type, cost }) => ({ fromNodeId: ends[0], toNodeId: ends[1], type, cost })),
  }));

function getEdgeCost(map, fromId, toId, isStepFree) {
  const [from, to] = [map.nodes[fromId], map.nodes[toId]];
  if (!from.edges.includes(toId)) return Infinity;
  if (from.floor === to.floor) return Math.hypot(from.x - to.x, from.y - to.y);
  const link = map.floorLinks.find((candidate) =>
    [fromId, toId].every((id) => [candidate.fromNodeId, candidate.toNodeId].includes(id)),
  );
  return isStepFree && link.type === 'stairs' ? Infinity : link.cost;
}

/** Tries every simple path. */
function findCostByBruteForce(map, path, toId, isStepFree) {
  const fromId = path.at(-1);
  if (fromId === toId) return 0;
  const costs = map.nodes[fromId].edges
    .filter((id) => !path.includes(id))
    .map((id) => getEdgeCost(map, fromId, id, isStepFree) + findCostByBruteForce(map, [...path, id], toId, isStepFree));
  return Math.min(...costs);
}

describe('findRoute', () => {
  it('costs as much as the cheapest path that brute force finds', () => {
    fc.assert(
      fc.property(mapArbitrary, fc.boolean(), (map, isStepFree) => {
        const route = findRoute(createWalkwayGraph(map), '0', '1', { isStepFree });

        expect(route?.cost ?? Infinity).toBeCloseTo(findCostByBruteForce(map, ['0'], '1', isStepFree));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists nodes from start to end whose edges add up to its cost', () => {
    fc.assert(
      fc.property(mapArbitrary, fc.boolean(), (map, isStepFree) => {
        const route = findRoute(createWalkwayGraph(map), '0', '1', { isStepFree });
        fc.pre(route !== null);

        const ids = route.legs.flatMap((leg) => leg.nodes.map(({ id }) => id));
        const cost = ids.slice(1).reduce((sum, id, index) => sum + getEdgeCost(map, ids[index], id, isStepFree), 0);
        expect([ids[0], ids.at(-1), cost]).toEqual(['0', '1', expect.closeTo(route.cost)]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [false, 'stairs'],
    [true, 'lift'],
  ])('with isStepFree=%s changes floor by %s', (isStepFree, expectedType) => {
    const route = findRoute(sampleGraph, 'door-ferry-pier', 'door-cafe-1', { isStepFree });

    expect(route.legs.map(({ floor, floorLinkType }) => [floor, floorLinkType])).toEqual([
      [2, expectedType],
      [1, null],
    ]);
  });

  it('returns null for an unknown node', () => {
    expect(findRoute(sampleGraph, 'moon', 'entrance', { isStepFree: false })).toBeNull();
  });
});

describe('createWalkingTimeLookup', () => {
  it.each([
    ['door-simit-bakery', 'door-vet-clinic', 2],
    ['door-pizzeria', 'door-simit-bakery', 1],
    ['entrance', 'entrance', 0],
    ['entrance', 'moon', Infinity],
  ])('from %s to %s gives %d minutes', (fromNodeId, toNodeId, expectedMinutes) => {
    expect(createWalkingTimeLookup(venueMap)(fromNodeId, toNodeId)).toBe(expectedMinutes);
  });
});
