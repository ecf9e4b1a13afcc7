import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect } from 'vitest';
import { routes } from '../../src/modules/serverModules.js';

function findRoute(method: string, path: string) {
  const pathname = path.split('?')[0];
  return routes.find(
    (route) => route.method === method && new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
}

/** Fails when a successful response lacks a field of its schema or leaks one that the schema does not list. */
function checkResponseSchema(method: string, path: string, response) {
  const schema = findRoute(method, path)?.response.schema;
  if (schema && response.ok) {
    expect(response.body, `response of ${method} ${path}`).toEqual(schema.parse(response.body));
  }
}

/** Writes carry a random Idempotency-Key unless `headers` sets one, or sets it to null. */
export function createApiClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const allHeaders = {
      Authorization: token ? `Bearer ${token}` : null,
      'Idempotency-Key': method === 'get' ? null : randomUUID(),
      ...headers,
    };
    const response = await supertest(baseUrl)
      [method](path)
      .set(Object.fromEntries(Object.entries(allHeaders).filter(([, value]) => value !== null)))
      .send(body);
    checkResponseSchema(method, path, response);
    return response;
  }

  return {
    token,
    send,
    get: (path: string, headers?) => send('get', path, undefined, headers),
    post: (path: string, body?: unknown, headers?) => send('post', path, body, headers),
    put: (path: string, body?: unknown, headers?) => send('put', path, body, headers),
    patch: (path: string, body?: unknown, headers?) => send('patch', path, body, headers),
    delete: (path: string, body?: unknown, headers?) => send('delete', path, body, headers),
  };
}
