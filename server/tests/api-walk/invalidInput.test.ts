import fc from 'fast-check';
import { expect, it } from 'vitest';
import openApiDocument from '../../openapi.json';
import { API_KEY_SCOPES } from '../../src/modules/api-keys/tables.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';
import { createValidRequest, getPolicy, operations } from './operations.js';
import { createResources } from './resources.js';
import { sendOperation } from './sendOperation.js';

const SEED = Number(process.env.INPUT_TEST_SEED ?? 20270612);
const MAX_REQUESTS_PER_OPERATION = Number(process.env.INPUT_TEST_REQUEST_COUNT ?? 150);
const TEST_TIMEOUT_MS = 600_000;

const INVALID_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.001, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x'.repeat(5000),
    "'; DROP TABLE users; --",
    '__proto__',
    '99999999999999999999',
  ],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '0000-00', '9999-12', '24:00', '23:60'],
  ...['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-4fff-8fff-ffffffffffff', 'unknown-id'],
  Array(2000).fill('x'),
];

const INVALID_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"__proto__":{"isAdmin":true}}', Buffer.from([0xff, 0xfe, 0x00])],
  `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  JSON.stringify({ text: 'x'.repeat(6_000_000) }),
];

const server = setUpTestServer();

/** Lists the path of every field of a JSON schema. An array stands for its first item. */
function listFieldPaths(schema, path) {
  if (schema.$ref) return listFieldPaths(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)], path);

  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf ?? [];
  const children = Object.entries({ ...schema.properties, ...(schema.items && { 0: schema.items }) });
  return [
    ...alternatives.flatMap((alternative) => listFieldPaths(alternative, path)),
    ...children.flatMap(([key, child]) => [[...path, key], ...listFieldPaths(child, [...path, key])]),
  ];
}

function listInputPaths({ parameters = [], requestBody }) {
  const urlParameters = parameters.filter((parameter) => parameter.in !== 'header');
  return [
    ...urlParameters.map((parameter) => [parameter.in === 'path' ? 'params' : 'query', parameter.name]),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => listFieldPaths(schema, ['body'])),
  ];
}

function replaceAtPath(container, [key, ...remainingPath], value) {
  const copy = key === '0' ? [...(container ?? [])] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceAtPath(copy[key], remainingPath, value) : value;
  return copy;
}

/** Each request is the valid one with a single field replaced, or with a body that no schema accepts. */
function createInvalidRequests(operation, validRequest) {
  const fieldChanges = listInputPaths(operation).flatMap((path) => INVALID_VALUES.map((value) => ({ path, value })));
  const sampleSize = Math.min(fieldChanges.length, MAX_REQUESTS_PER_OPERATION);
  const [sampledChanges] = fc.sample(
    fc.shuffledSubarray(fieldChanges, { minLength: sampleSize, maxLength: sampleSize }),
    {
      seed: SEED,
      numRuns: 1,
    },
  );
  const bodyChanges = operation.requestBody ? INVALID_BODIES.map((value) => ({ path: ['rawBody'], value })) : [];

  return [...sampledChanges, ...bodyChanges].map(({ path, value }) => ({
    description: `${path.join('.')}=${JSON.stringify(value)?.slice(0, 60)}`,
    request: replaceAtPath(validRequest, path, value),
  }));
}

const operationsWithInput = operations.filter(
  (operation) => operation.requestBody || listInputPaths(operation).length > 0,
);

it.each(operationsWithInput)(
  '$operationId answers no invalid input with a 5xx',
  async (operation) => {
    const resources = await createResources(server);
    const caller = API_KEY_SCOPES.includes(getPolicy(operation)) ? await createVenueClient(server) : resources.owner;

    const failures = [];
    for (const { description, request } of createInvalidRequests(operation, createValidRequest(operation, resources))) {
      const { status } = await sendOperation(server.url, operation, caller.token, request);
      if (status >= 500) failures.push(`${status} for ${description}`);
    }

    expect(failures).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
