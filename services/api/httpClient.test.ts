import { apiMock } from '@/tests/support/apiMock';

import { toApiError } from './apiError';
import { sendRequest, setAuthToken, setUnauthorizedHandler } from './httpClient';

const handleUnauthorized = jest.fn();

function requestTickets() {
  return sendRequest({ method: 'GET', url: '/tickets' }).catch(toApiError);
}

beforeEach(() => {
  handleUnauthorized.mockClear();
  setUnauthorizedHandler(handleUnauthorized);
  setAuthToken('token-a');
});

it('sends the bearer token with a 15 s timeout', async () => {
  await requestTickets();

  expect(apiMock.history.get[0]).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer token-a' } });
});

it('reports a 401 on an authenticated request', async () => {
  apiMock.onGet().reply(401);

  await requestTickets();

  expect(handleUnauthorized).toHaveBeenCalledTimes(1);
});

it.each([403, 429, 500, 503])('keeps the session after a %i', async (status) => {
  apiMock.onGet().reply(status);

  await requestTickets();

  expect(handleUnauthorized).not.toHaveBeenCalled();
});

it('ignores a 401 on a request without a token', async () => {
  setAuthToken(null);
  apiMock.onGet().reply(401);

  await requestTickets();

  expect(handleUnauthorized).not.toHaveBeenCalled();
});

it('ignores a late 401 for the previous account', async () => {
  apiMock.onGet().reply(401);

  const request = requestTickets();
  setAuthToken('token-b');
  await request;

  expect(handleUnauthorized).not.toHaveBeenCalled();
});

it('rejects a late response for the previous account', async () => {
  apiMock.onGet().reply(200, { items: [] });

  const request = sendRequest({ method: 'GET', url: '/tickets' });
  setAuthToken('token-b');

  await expect(request).rejects.toThrow('The account signed out');
});

it.each([
  ['timeout', 'request_timeout'],
  ['networkError', 'network_error'],
])('reads a %s as %s', async (failure, expectedCode) => {
  apiMock.onGet()[failure]();

  expect(await requestTickets()).toEqual({ code: expectedCode, status: null, details: {} });
});

it("reads a proxy's HTML error page as an unexpected error", async () => {
  apiMock.onGet().reply(502, '<html>Bad Gateway</html>');

  expect(await requestTickets()).toEqual({ code: 'unexpected_error', status: 502, details: {} });
});
