import { addCalendarDays, toInstant, toVenueDate, toVenueTime } from './venueTime';

it('reads the venue time of an instant', () => {
  expect(toVenueTime('2027-06-12T07:00:00Z')).toBe('10:00');
});

it('starts the venue date at 21:00 UTC', () => {
  expect([toVenueDate('2027-06-12T20:59:59Z'), toVenueDate('2027-06-12T21:00:00Z')]).toEqual([
    '2027-06-12',
    '2027-06-13',
  ]);
});

it('converts a venue date and time to an instant', () => {
  expect(toInstant('2027-06-12', '14:00').toISOString()).toBe('2027-06-12T11:00:00.000Z');
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});
