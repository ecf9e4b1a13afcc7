import axios, { type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Every function of the generated client sends its request through this function. */
export async function sendRequest<Body>(request: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<Body> {
  const response = await httpClient.request<Body>({
    ...request,
    ...options,
    headers: { ...request.headers, ...options?.headers },
  });
  return response.data;
}
