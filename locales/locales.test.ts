import openApiDocument from '../server/openapi.json';

import { translations } from './index';

const TRANSLATED_CODES = Object.keys(translations.en.errors);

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

it('translates every error code of the operations that the app calls', () => {
  // The description of an error response lists its codes.
  const codes = Object.values(openApiDocument.paths)
    .flatMap((operations) => Object.values(operations))
    .filter((operation) => operation.tags.includes('app'))
    .flatMap((operation) => Object.entries(operation.responses))
    .filter(([status]) => Number(status) >= 400)
    .flatMap(([, response]) => response.description.split(', '));

  expect([...new Set(codes)].filter((code) => !TRANSLATED_CODES.includes(code))).toEqual([]);
});
