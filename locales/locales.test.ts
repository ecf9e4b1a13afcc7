import { translations } from './index';

function listEntries(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${keyPrefix}${key}`, value]] : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function mapPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(translations[language]).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(mapPlaceholdersByKey('tr')).toEqual(mapPlaceholdersByKey('en'));
});

it('translates each error code in one feature only', () => {
  const codes = Object.values(translations.en).flatMap((feature) => Object.keys(feature.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
