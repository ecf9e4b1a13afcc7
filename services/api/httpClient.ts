import axios, { CanceledError, isAxiosError, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let authToken: string | null = null;
let unauthorizedHandler: (() => void) | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getAuthToken(): string | null {
  return authToken;
}

export function setAuthToken(token: string | null): void {
  authToken = token;
}

/** `handler` runs when the server answers 401 to a request that carried the current token. */
export function setUnauthorizedHandler(handler: () => void): void {
  unauthorizedHandler = handler;
}

/** Every function of the generated client sends its request through this function. */
export async function sendRequest<Body>(request: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<Body> {
  const requestToken = authToken;
  const authHeaders = requestToken === null ? {} : { Authorization: `Bearer ${requestToken}` };

  try {
    const response = await httpClient.request<Body>({
      ...request,
      ...options,
      headers: { ...authHeaders, ...request.headers, ...options?.headers },
    });
    if (requestToken !== null && requestToken !== authToken) {
      throw new CanceledError(`The account signed out before ${request.method} ${request.url} returned`);
    }
    return response.data;
  } catch (error) {
    const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
    if (isUnauthorized && requestToken !== null && requestToken === authToken) {
      unauthorizedHandler?.();
    }
    throw error;
  }
}
