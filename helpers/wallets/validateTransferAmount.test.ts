import { validateTransferAmount } from './validateTransferAmount';

it.each([
  ['1', 'en', 1],
  [' 20 ', 'tr', 20],
  ['1.250', 'tr', 1250],
  ['2000', 'en', 2000],
])('accepts "%s" in %s as %d', (text, language, amount) => {
  expect(validateTransferAmount(text, 2000, language)).toEqual({ amount, error: null });
});

it.each([
  ['', 'en', 'empty'],
  ['2,5', 'tr', 'notWhole'],
  ['2,5', 'en', 'notWhole'],
  ['1,250', 'tr', 'notWhole'],
  ['ten', 'en', 'notANumber'],
  ['-5', 'en', 'notANumber'],
  ['0', 'en', 'belowMinimum'],
  ['2001', 'en', 'aboveBalance'],
])('refuses "%s" in %s as %s', (text, language, error) => {
  expect(validateTransferAmount(text, 2000, language).error).toBe(error);
});

it('does not ask for a smaller amount when the balance is 0', () => {
  expect(validateTransferAmount('5', 0, 'en').error).toBe('noBalance');
});
