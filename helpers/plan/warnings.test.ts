import {
  createActivity,
  createInterval,
  createItem,
  createParadeItem,
  createPlanChild,
} from '@/tests/support/planFixtures';

import { findWarnings } from './warnings';

const bakery = createActivity('bakery');
const lab = createActivity('lab', { minAge: 7 });
const context = { items: [], activities: [bakery, lab], children: [], sessions: [] };

function listWarningTypes(item, overrides) {
  return findWarnings(item, { ...context, ...overrides }).map(({ type }) => type);
}

describe('conflicts', () => {
  it('marks both items with the length of their overlap', () => {
    const items = [createItem(bakery, '11:00'), createParadeItem('11:15', '11:35')];

    expect(items.map((item) => findWarnings(item, { ...context, items }))).toEqual([
      [{ type: 'conflict', otherItem: items[1], overlapMinutes: 10 }],
      [{ type: 'conflict', otherItem: items[0], overlapMinutes: 10 }],
    ]);
  });

  it('does not mark consecutive items', () => {
    expect(listWarningTypes(createItem(bakery, '11:00'), { items: [createParadeItem('11:25', '11:45')] })).toEqual([]);
  });

  it.each([
    ['defne', 'defne', ['conflict']],
    ['defne', null, ['conflict']],
    ['defne', 'kerem', []],
  ])('between items of %s and %s are %j', (memberId, otherMemberId, expectedTypes) => {
    const items = [createItem(lab, '11:00', { memberId: otherMemberId })];

    expect(listWarningTypes(createItem(bakery, '11:00', { memberId }), { items })).toEqual(expectedTypes);
  });

  it('ignores a withdrawn event', () => {
    const items = [{ ...createParadeItem('11:00', '11:20'), isAvailable: false }];

    expect(listWarningTypes(createItem(bakery, '11:00'), { items })).toEqual([]);
  });
});

it('names the children whose age does not suit an unassigned item', () => {
  const children = [createPlanChild('defne', 7), createPlanChild('kerem', 6)];

  expect(findWarnings(createItem(lab, '10:00'), { ...context, children })).toEqual([
    { type: 'ageMismatch', activity: lab, children: [children[1]] },
  ]);
});

it.each([
  ['10:55', []],
  ['10:54', ['outsideSession']],
])('for an item until 10:55 and a session until %s warns of %j', (sessionEnd, expectedTypes) => {
  const sessions = [createInterval('10:00', sessionEnd)];

  expect(listWarningTypes(createItem(bakery, '10:30'), { sessions })).toEqual(expectedTypes);
});

it('warns when the activity no longer starts at the planned time', () => {
  expect(listWarningTypes(createItem(bakery, '10:10'), {})).toEqual(['startTimeChanged']);
});
