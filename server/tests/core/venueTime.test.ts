import { expect, it } from 'vitest';
import { getAgeOnDate, getVenueDate, getVenueInterval } from '../../src/common/venueTime.js';

it('starts the venue day at 21:00 UTC', () => {
  expect(getVenueDate(new Date('2027-06-11T21:00:00Z'))).toBe('2027-06-12');
});

it('puts an end time before the start time on the next day', () => {
  expect(getVenueInterval('2027-12-31', '22:00', '01:00')).toEqual({
    startsAt: new Date('2027-12-31T19:00:00Z'),
    endsAt: new Date('2027-12-31T22:00:00Z'),
  });
});

it.each([
  ['2027-06-11', 3],
  ['2027-06-12', 4],
])('on %s, a child born on 2023-06-12 is %i', (date, expectedAge) => {
  expect(getAgeOnDate('2023-06-12', date)).toBe(expectedAge);
});
