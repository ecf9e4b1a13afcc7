import { createActivity } from '@/tests/support/planFixtures';

import { EMPTY_ACTIVITY_FILTERS, filterActivities, listSuitableAges } from './filterActivities';

const activities = [
  createActivity('pizzeria', {
    name: { tr: 'Pizzacı', en: 'Pizzeria' },
    description: { tr: 'Hamuru aç, taş ocakta pişir.', en: 'Like a bakery, with more cheese.' },
    zoneId: 'food',
    maxAge: 12,
    currencyDelta: -15,
  }),
  createActivity('fire-station', { name: { tr: 'İtfaiye', en: 'Fire Station' }, minAge: 6 }),
  createActivity('bakery', { name: { tr: 'Fırın', en: 'Bakery' }, zoneId: 'food', currencyDelta: 0 }),
];

function listIds(filters) {
  return filterActivities(activities, { ...EMPTY_ACTIVITY_FILTERS, ...filters }).map(({ id }) => id);
}

it.each([
  ['itfaiye', 'fire-station'],
  ['ITFAIYE', 'fire-station'],
  ['İTFAİYE', 'fire-station'],
  ['FIRIN', 'bakery'],
  ['firin', 'bakery'],
  ['  station  FIRE ', 'fire-station'],
])('finds "%s" regardless of case and Turkish letters', (query, expectedId) => {
  expect(listIds({ query })).toEqual([expectedId]);
});

it('lists a match in a name before a match in a description', () => {
  expect(listIds({ query: 'bakery' })).toEqual(['bakery', 'pizzeria']);
});

it.each([
  [{ age: 5 }, ['pizzeria', 'bakery']],
  [{ age: 6 }, ['pizzeria', 'fire-station', 'bakery']],
  [{ age: 13 }, ['fire-station', 'bakery']],
  [{ zoneId: 'food' }, ['pizzeria', 'bakery']],
  [{ currency: 'earns' }, ['fire-station']],
  [{ currency: 'costs' }, ['pizzeria']],
  [{ zoneId: 'food', currency: 'earns' }, []],
])('filters by %j', (filters, expectedIds) => {
  expect(listIds(filters)).toEqual(expectedIds);
});

it('lists each suitable age once, in ascending order', () => {
  const ranges = [createActivity('a', { minAge: 9, maxAge: 11 }), createActivity('b', { minAge: 8, maxAge: 9 })];

  expect(listSuitableAges(ranges)).toEqual([8, 9, 10, 11]);
});
