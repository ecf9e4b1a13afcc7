import { toInstant } from '@/helpers/dates/venueTime';
import { createActivity, createInterval, createItem, createPlanChild, PLAN_DATE } from '@/tests/support/planFixtures';

import { suggestMemberIds, suggestStartTime } from './startTimes';

const bakery = createActivity('bakery', { minAge: 6 });
const request = { date: PLAN_DATE, now: toInstant(PLAN_DATE, '09:00'), memberIds: [null], items: [], sessions: [] };

it.each([
  ['the first start', {}, '10:00'],
  ['a start that has not passed', { now: toInstant(PLAN_DATE, '10:31') }, '11:00'],
  ['a start inside the session', { sessions: [createInterval('11:30', '13:00')] }, '11:30'],
  ['a start without a conflict', { items: [createItem(createActivity('lab'), '10:00')] }, '10:30'],
  ['nothing after the last start', { now: toInstant(PLAN_DATE, '12:31') }, undefined],
])('suggests %s', (_name, overrides, expectedTime) => {
  expect(suggestStartTime(bakery, { ...request, ...overrides })).toBe(expectedTime);
});

it.each([
  [[8, 6], [null]],
  [[8, 5], ['child-0']],
  [[8], ['child-0']],
  [[3], [null]],
  [[], [null]],
])('assigns a job from age 6 for children aged %j to %j', (ages, expectedMemberIds) => {
  const children = ages.map((age, index) => createPlanChild(`child-${index}`, age));

  expect(suggestMemberIds(bakery, children)).toEqual(expectedMemberIds);
});
