import { toInstant } from '@/helpers/dates/venueTime';
import { createActivity, createItem, createParadeItem, PLAN_DATE } from '@/tests/support/planFixtures';

import { applyPlanEdit } from './planEdits';
import { sortPlanItems } from './planItems';
import { reorderPlanItems } from './reorderPlanItems';

const bakery = createActivity('bakery');
const lab = createActivity('lab');
const bank = createActivity('bank');
const theatre = createActivity('theatre', { startTimes: ['10:15', '11:15'], durationMin: 35 });
const activities = [bakery, lab, bank, theatre];

function reorder(items, sourceIndex, targetIndex, currentTime = '09:00') {
  const now = toInstant(PLAN_DATE, currentTime);
  const reorderedItems = reorderPlanItems(sortPlanItems(items), { sourceIndex, targetIndex, activities, now });
  // Applying the result as an edit shows that the order survives the plan's own sorting.
  const savedItems = reorderedItems && applyPlanEdit(items, { date: PLAN_DATE, savedItems: reorderedItems });
  return savedItems?.map(({ id, startTime }) => `${id} ${startTime}`) ?? null;
}

it('gives swapped activities their next valid start times', () => {
  expect(reorder([createItem(bakery, '10:00'), createItem(theatre, '11:15')], 1, 0)).toEqual([
    'theatre 10:15',
    'bakery 11:00',
  ]);
});

it('leaves an item after the moved range where it is', () => {
  const items = [createItem(bakery, '10:00'), createItem(lab, '10:30'), createItem(bank, '12:30')];

  expect(reorder(items, 0, 1)).toEqual(['lab 10:00', 'bakery 10:30', 'bank 12:30']);
});

it('postpones a later activity that the move displaces', () => {
  const items = [createItem(theatre, '10:15'), createItem(bakery, '11:00'), createItem(lab, '11:30')];

  expect(reorder(items, 0, 1)).toEqual(['bakery 10:30', 'theatre 11:15', 'lab 12:00']);
});

it('keeps the time of an event that an activity moves after', () => {
  expect(reorder([createItem(bakery, '10:00'), createParadeItem('11:00', '11:20')], 0, 1)).toEqual([
    'parade 11:00',
    'bakery 11:30',
  ]);
});

it('takes the last start that fits before an event', () => {
  expect(reorder([createParadeItem('11:00', '11:20'), createItem(bakery, '12:00')], 1, 0)).toEqual([
    'bakery 10:30',
    'parade 11:00',
  ]);
});

it('swaps items of different children that start together without changing their time', () => {
  const items = [createItem(bakery, '10:00', { memberId: 'defne' }), createItem(lab, '10:00', { memberId: 'kerem' })];

  expect(reorder(items, 1, 0)).toEqual(['lab 10:00', 'bakery 10:00']);
});

it('uses no start time that has passed', () => {
  expect(reorder([createItem(bakery, '10:00'), createItem(lab, '11:00')], 1, 0, '10:10')).toEqual([
    'lab 10:30',
    'bakery 11:00',
  ]);
});

it('refuses an order for which no start time is left', () => {
  expect(reorder([createItem(theatre, '11:15'), createItem(bakery, '12:00')], 0, 1)).toBeNull();
});
