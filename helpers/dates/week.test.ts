import { listMonthWeeks, listWeekDates } from './week';

it('ends the week on Sunday', () => {
  expect(listWeekDates('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it.each([
  ['2027-02', ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
  ['2027-05', ['2027-04-26', '2027-05-03', '2027-05-10', '2027-05-17', '2027-05-24', '2027-05-31']],
])('lists the weeks of %s', (month, expectedMondays) => {
  expect(listMonthWeeks(month).map(([monday]) => monday)).toEqual(expectedMondays);
});
