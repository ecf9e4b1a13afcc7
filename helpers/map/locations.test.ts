import { venueActivities, venueMap } from '@/tests/support/sampleVenue';

import { findLocation, findNearestLocation, listLocations, searchLocations, sortLocations } from './locations';
import { parseSignPayload } from './signPayload';
import { createWalkwayGraph } from './walkwayGraph';

const locations = listLocations(venueMap, venueActivities);

describe('searchLocations', () => {
  it.each([
    ['ITFAIYE', 'fire-station'],
    ['firin', 'simit-bakery'],
    ['doctor', 'hospital'],
    ['cafe', 'cafe-1'],
  ])('for %s finds %s', (query, expectedId) => {
    expect(searchLocations(locations, query).map(({ id }) => id)).toEqual([expectedId]);
  });
});

it('sorts names by the Turkish alphabet', () => {
  const stations = locations.filter(({ id }) => ['dental-clinic', 'chocolate-factory', 'science-lab'].includes(id));

  expect(sortLocations(stations, 'tr').map(({ name }) => name.tr[0])).toEqual(['B', 'Ç', 'D']);
});

it('finds a zone by its node, as the target of an event without a location', () => {
  expect(findLocation(locations, { nodeId: 'f1-500-1180' }).id).toBe('food');
});

it('finds the nearest location by walking distance', () => {
  const toilets = locations.filter(({ type }) => type === 'toilets');

  expect(findNearestLocation(createWalkwayGraph(venueMap), 'door-theatre', toilets).id).toBe('toilets-2');
});

it.each([
  ['minikent:sign:1:door-hospital', { type: 'sign', nodeId: 'door-hospital' }],
  ['minikent:sign:2:door-hospital', { type: 'unsupportedVersion' }],
  ['https://example.com/minikent:sign:1:door-hospital', { type: 'notASign' }],
  ['', { type: 'notASign' }],
])('parses the QR payload "%s"', (payload, expectedResult) => {
  expect(parseSignPayload(payload)).toEqual(expectedResult);
});
