import { parseLiraAmount, parseMinoAmount, toTypedLiraAmount } from './parseAmount';

describe.each(['tr', 'en'] as const)('in %s', (language) => {
  it.each([
    ['200', 200],
    ['0', 0],
    ['200,50', 200.5],
    ['200.50', 200.5],
    ['200,5', 200.5],
    ['200,', 200],
    [',5', 0.5],
    ['0,250', 0.25],
    ['1.250,50', 1250.5],
    ['₺1,250.50', 1250.5],
    ['1 250,50 TL', 1250.5],
    [' ₺ 200 ', 200],
    ['1.000.000', 1_000_000],
  ])('reads %p as %p lira', (text, value) => {
    expect(parseLiraAmount(text, language)).toEqual({ value });
  });

  it.each(['abc', '-5', '1e3', '2 5', '1.2.3', '12.34,50', ',', '0x10', '9'.repeat(400)])(
    'refuses %p as not a number',
    (text) => {
      expect(parseLiraAmount(text, language)).toEqual({ error: 'not_a_number' });
    },
  );

  it.each(['', '  ', '₺'])('reports %p as empty', (text) => {
    expect(parseLiraAmount(text, language)).toEqual({ error: 'empty' });
  });

  it('refuses a fraction of a kuruş', () => {
    expect(parseLiraAmount('1250,505', language)).toEqual({ error: 'too_many_decimals' });
  });

  it.each(['2,5', '2.5'])('refuses %p Mino instead of reading 25', (text) => {
    expect(parseMinoAmount(text, language)).toEqual({ error: 'not_whole' });
  });

  it('reads a whole number of Mino', () => {
    expect(parseMinoAmount('20 Mino', language)).toEqual({ value: 20 });
  });

  it.each([0, 1.25, 200.5, 1250])('reads back the typed form of %p', (value) => {
    expect(parseLiraAmount(toTypedLiraAmount(value, language), language)).toEqual({ value });
  });
});

it.each([
  ['1.250', 'tr'],
  ['1,250', 'en'],
] as const)('reads %p as thousands in %s', (text, language) => {
  expect(parseLiraAmount(text, language)).toEqual({ value: 1250 });
});

it.each([
  ['1,250', 'tr'],
  ['1.250', 'en'],
] as const)('reports %p as ambiguous in %s', (text, language) => {
  expect(parseLiraAmount(text, language)).toEqual({ error: 'ambiguous', candidates: [1250, 1.25] });
});
