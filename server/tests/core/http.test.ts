import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const server = setUpTestServer();

describe('request bodies', () => {
  it.each([
    ['malformed JSON', '{"token":', 400, 'validation_failed'],
    ['a body above 64 kB', JSON.stringify({ token: 'x'.repeat(70_000) }), 413, 'payload_too_large'],
    ['20,000 nesting levels', `{"token":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400, 'validation_failed'],
    ['a NUL character', '{"token":"a\\u0000"}', 400, 'validation_failed'],
    ['a lone surrogate', '{"token":"a\\ud800"}', 400, 'validation_failed'],
  ])('refuses %s', async (_name, body, status, code) => {
    const user = await createUser(server);

    const response = await user.put('/me/push-token', body, { 'Content-Type': 'application/json' });

    expect([response.status, response.body.code]).toEqual([status, code]);
  });

  it('accepts a surrogate pair', async () => {
    const user = await createUser(server);

    expect((await user.put('/me/push-token', { token: '🎈' })).status).toBe(204);
  });

  it('names the invalid field', async () => {
    const user = await createUser(server);

    const response = await user.put('/me/push-token', { token: 5 });

    expect(response.body.details.fields).toEqual([{ path: 'token', message: expect.stringContaining('string') }]);
  });
});

describe('access tokens', () => {
  it('expires 90 days after its last use', async () => {
    const user = await createUser(server);

    server.clock.advance({ days: 90, seconds: 1 });

    expect((await user.get('/me')).status).toBe(401);
  });

  it('is extended by each use', async () => {
    const user = await createUser(server);
    server.clock.advance({ days: 89 });
    await user.get('/me');

    server.clock.advance({ days: 89 });

    expect((await user.get('/me')).status).toBe(200);
  });
});

it('answers an unknown path with a JSON 404', async () => {
  expect((await server.anonymous.get('/unknown')).body.code).toBe('not_found');
});

it('answers a malformed percent-encoding with a 400', async () => {
  expect((await server.anonymous.post('/notifications/%E0%A4%A/read')).status).toBe(400);
});

it('answers the reachability probe of the app', async () => {
  expect((await server.anonymous.send('head', '/health')).status).toBe(204);
});
