import { randomUUID } from 'node:crypto';
import { createApiClient } from '../apiClient';
import type { Random } from './random';

const ATTEMPT_COUNT = 3;
const TIMEOUT_MS = 15_000;

/** Resolves with the body of a successful response, or with null after a refusal or the last failed attempt. */
export type SendRequest = <Body>(method: 'get' | 'post', path: string, body?: object) => Promise<Body | null>;

/** Like a phone or a gate behind a load balancer, it repeats a failed request with the same Idempotency-Key. */
export function createRetryingClient(
  { urls, token }: { urls: string[]; token: string },
  random: Random,
  countsByResult: Map<string, number>,
): SendRequest {
  const clients = urls.map((url) => createApiClient(url, token));

  return async <Body>(method: 'get' | 'post', url: string, data?: object) => {
    const headers = { 'Idempotency-Key': randomUUID() };
    for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
      const response = await random
        .pick(clients)
        .request<Body & { code?: string }>({ method, url, data, headers, timeout: TIMEOUT_MS, validateStatus: null })
        .catch(() => null);

      const isSuccess = response !== null && response.status < 300;
      const result = isSuccess ? 'success' : (response?.data.code ?? 'no_response');
      countsByResult.set(result, (countsByResult.get(result) ?? 0) + 1);
      if (isSuccess) return response.data;
      if (response && response.status < 500) return null;
    }
    return null;
  };
}
