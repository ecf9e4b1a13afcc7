import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { sendRequest } from '@/services/api/httpClient';
import { createQueryClient } from '@/services/api/queryClient';
import { apiMock } from '@/tests/support/apiMock';

import { useIdempotentMutation } from './useIdempotentMutation';

/** Sends one transfer per amount and counts the different keys that they carried. */
async function countKeys(amounts) {
  const queryClient = createQueryClient();
  const { result } = renderHook(
    () =>
      useIdempotentMutation({
        mutationFn: (data, requestOptions) => sendRequest({ method: 'POST', url: '/transfers', data }, requestOptions),
      }),
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  for (const amount of amounts) {
    await act(() => Promise.allSettled([result.current.mutateAsync({ amount })]));
  }
  return new Set(apiMock.history.post.map((request) => request.headers['Idempotency-Key'])).size;
}

it('reuses the key when a request that timed out is retried', async () => {
  apiMock.onPost().timeout();

  expect(await countKeys([20, 20, 20])).toBe(1);
});

it('reuses the key after a server error', async () => {
  apiMock.onPost().reply(502);

  expect(await countKeys([20, 20])).toBe(1);
});

it('uses a new key for different variables', async () => {
  apiMock.onPost().timeout();

  expect(await countKeys([20, 30])).toBe(2);
});

it.each([201, 422])('uses a new key once the server has answered %i', async (status) => {
  apiMock.onPost().reply(status, {});

  expect(await countKeys([20, 20])).toBe(2);
});
