import { maskTypedDate, parseTypedDate } from './typedDate';

it.each(['07032019', '7.3.2019', '7/3/2019', '07-03-2019', ' 7 3 2019 ', '2019-03-07', '07.03.20199'])(
  'masks "%s" as 07.03.2019',
  (text) => {
    expect(maskTypedDate(text)).toBe('07.03.2019');
  },
);

it.each([
  ['', ''],
  ['07', '07'],
  ['070', '07.0'],
  ['7.', '07.'],
  ['07.03', '07.03'],
])('masks the partial input "%s" as "%s"', (text, expectedText) => {
  expect(maskTypedDate(text)).toBe(expectedText);
});

it('parses a complete date', () => {
  expect(parseTypedDate('29.02.2020')).toBe('2020-02-29');
});

it.each(['29.02.2021', '07.13.2019', '07.03.19', ''])('rejects "%s"', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});
