import { randomUUID } from 'node:crypto';
import { create, isAxiosError, type AxiosInstance } from 'axios';

/** Adds the bearer token and a random Idempotency-Key, and puts the response body of a refusal in its error message. */
export function createApiClient(baseUrl: string, token?: string): AxiosInstance {
  const client = create({ baseURL: baseUrl, proxy: false, headers: token ? { Authorization: `Bearer ${token}` } : {} });

  client.interceptors.request.use((request) => {
    request.headers.set('Idempotency-Key', randomUUID(), false);
    return request;
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      error.message = `${error.config?.method} ${error.config?.url}: ${error.response.status} ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return client;
}
