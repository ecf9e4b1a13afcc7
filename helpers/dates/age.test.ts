import { getAgeOnDate } from './age';

it.each([
  ['2020-06-12', '2027-06-11', 6],
  ['2020-06-12', '2027-06-12', 7],
  ['2020-02-29', '2027-02-28', 6],
  ['2020-02-29', '2027-03-01', 7],
])('counts a child born on %s, on %s, as %i years old', (birthDate, date, expectedAge) => {
  expect(getAgeOnDate(birthDate, date)).toBe(expectedAge);
});
