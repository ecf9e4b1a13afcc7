import { addCalendarDays, toInstant } from '@/helpers/dates/venueTime';
import { createActivity, createItem, createParadeItem, PLAN_DATE } from '@/tests/support/planFixtures';

import { getReminderTime, listItemsToRemind } from './upcomingItems';

const bakery = createActivity('bakery');

function listIds(items, currentTime = '09:00') {
  return listItemsToRemind([{ date: PLAN_DATE, version: 1, items }], toInstant(PLAN_DATE, currentTime)).map(
    ({ id }) => id,
  );
}

it('reminds 10 minutes before the start in venue time', () => {
  expect(getReminderTime(createItem(bakery, '10:30')).toISOString()).toBe('2027-06-12T07:20:00.000Z');
});

it('skips an item whose reminder time has passed', () => {
  expect(listIds([createItem(bakery, '10:00'), createParadeItem('12:00', '12:20')], '09:51')).toEqual(['parade']);
});

it('skips a withdrawn event', () => {
  expect(listIds([{ ...createParadeItem('12:00', '12:20'), isAvailable: false }])).toEqual([]);
});

it('reminds once of siblings who go together', () => {
  expect(listIds(['defne', 'kerem'].map((id) => createItem(bakery, '10:00', { id, memberId: id })))).toEqual(['defne']);
});

it('keeps the soonest 60', () => {
  const items = Array.from({ length: 70 }, (_, index) =>
    createItem(bakery, '10:00', { id: `item-${index}`, date: addCalendarDays(PLAN_DATE, index) }),
  );

  expect(listIds(items.toReversed())).toEqual(items.slice(0, 60).map(({ id }) => id));
});
