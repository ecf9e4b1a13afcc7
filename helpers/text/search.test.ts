import { matchesSearch } from './search';

it.each([
  ['İtfaiye', 'itfaiye'],
  ['İtfaiye', 'ITFAIYE'],
  ['Fırın', 'FIRIN'],
  ['Fırın', 'firin'],
  ['Çikolata Fabrikası', ' fabrika  ciko '],
  ['Diş Kliniği', ''],
])('finds "%s" with the query "%s"', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('Çikolata Fabrikası', 'çikolata atölyesi')).toBe(false);
});
