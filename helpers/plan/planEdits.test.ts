import { createActivity, createItem, PLAN_DATE as date } from '@/tests/support/planFixtures';

import { applyPlanEdit, invertPlanEdit } from './planEdits';
import { sortPlanItems } from './planItems';

const bakery = createActivity('bakery');
const items = sortPlanItems([createItem(bakery, '10:00'), createItem(createActivity('lab'), '11:00')]);

describe.each([
  ['an addition', { date, savedItems: [createItem(createActivity('bank'), '10:30')] }, ['bakery', 'bank', 'lab']],
  ['a move', { date, savedItems: [createItem(bakery, '12:00')] }, ['lab', 'bakery']],
  ['a removal', { date, removedItems: [items[0]] }, ['lab']],
])('%s', (_name, edit, expectedIds) => {
  it('has the same result when it is applied twice', () => {
    expect(applyPlanEdit(applyPlanEdit(items, edit), edit).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('is undone by its inverse', () => {
    expect(applyPlanEdit(applyPlanEdit(items, edit), invertPlanEdit(items, edit))).toEqual(items);
  });
});
