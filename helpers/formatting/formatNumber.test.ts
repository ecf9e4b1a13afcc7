import { formatMoney, formatNumber } from './formatNumber';

it.each([
  [1250.5, 'tr', '₺1.250,50'],
  [1250.5, 'en', '₺1,250.50'],
  [0, 'tr', '₺0,00'],
  [-30, 'en', '−₺30.00'],
])('formats %d lira in %s as %s', (amountTRY, language, expectedText) => {
  expect(formatMoney(amountTRY, language)).toBe(expectedText);
});

it('groups the digits of a whole number', () => {
  expect(formatNumber(12500, 'tr')).toBe('12.500');
});
