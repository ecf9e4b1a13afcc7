import { toInstant } from '@/helpers/dates/venueTime';
import { createActivity, createInterval } from '@/tests/support/planFixtures';

import { getDefaultPlanDate } from './visitDates';

const sources = { tickets: [], plannedDates: [], activities: [createActivity('bakery')] };
const ticket = { sessionId: 'session', status: 'valid', date: '2027-06-12', ...createInterval('10:00', '13:00') };

it.each([
  ['the next visit', { tickets: [ticket], plannedDates: ['2027-06-09'] }, '09:00', '2027-06-12'],
  ['the next planned date without tickets', { plannedDates: ['2027-06-09'] }, '09:00', '2027-06-09'],
  ['today when the visit was refunded', { tickets: [{ ...ticket, status: 'refunded' }] }, '09:00', '2027-06-07'],
  ['tomorrow after the last start', {}, '12:31', '2027-06-08'],
])('defaults to %s', (_name, overrides, currentTime, expectedDate) => {
  expect(getDefaultPlanDate({ ...sources, ...overrides }, toInstant('2027-06-07', currentTime))).toBe(expectedDate);
});
