import { venueActivities, venueMap } from '@/tests/support/sampleVenue';

import { listLocations } from './locations';
import { createRouteSteps } from './routeSteps';
import { findRoute } from './shortestPath';
import { createWalkwayGraph } from './walkwayGraph';

const locations = listLocations(venueMap, venueActivities);

function listSteps(fromNodeId, toNodeId, map = venueMap) {
  const graph = createWalkwayGraph(map);
  const route = findRoute(graph, fromNodeId, toNodeId, { isStepFree: true });
  return createRouteSteps({ graph, locations, metersPerUnit: map.metersPerUnit }, route);
}

describe('createRouteSteps', () => {
  it('folds both doorways into the first and the last step', () => {
    expect(listSteps('door-pizzeria', 'door-simit-bakery')).toMatchObject([
      { type: 'leave', side: 'left', meters: 17 },
      { type: 'arrive', side: 'left' },
    ]);
  });

  it('mirrors the sides on the way back', () => {
    expect(listSteps('door-simit-bakery', 'door-pizzeria').map(({ side }) => side)).toEqual(['right', 'right']);
  });

  it('describes the arc around a square as one step', () => {
    const types = listSteps('door-simit-bakery', 'door-vet-clinic').map(({ type }) => type);

    expect(types).toEqual(['leave', 'turn', 'circle', 'turn', 'turn', 'arrive']);
  });

  it('names a station that a straight passes', () => {
    expect(listSteps('door-fire-station', 'door-hospital')[0].landmark.id).toBe('police-station');
  });

  it('names the lift and the floor that it leads to', () => {
    expect(listSteps('door-stage-2', 'door-cafe-1')).toMatchObject([
      { type: 'leave', floor: 2 },
      { type: 'changeFloor', floorLinkType: 'lift', toFloor: 1, side: 'left' },
      { type: 'leave', floor: 1, side: 'right' },
      { type: 'arrive', side: 'right' },
    ]);
  });

  it('describes a ride past several floors as one step', () => {
    const tower = {
      ...venueMap,
      nodes: [
        { id: 'a', floor: 1, x: 0, y: 0, edges: ['b'] },
        { id: 'b', floor: 2, x: 0, y: 0, edges: ['a', 'c'] },
        { id: 'c', floor: 3, x: 0, y: 0, edges: ['b'] },
      ],
      floorLinks: [
        { type: 'lift', fromNodeId: 'a', toNodeId: 'b', cost: 1 },
        { type: 'lift', fromNodeId: 'b', toNodeId: 'c', cost: 1 },
      ],
    };

    expect(listSteps('a', 'c', tower)).toMatchObject([{ type: 'changeFloor', toFloor: 3 }, { type: 'arrive' }]);
  });
});
