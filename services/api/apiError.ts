import { AxiosError, isAxiosError } from 'axios';

import type { ErrorCode } from './generated';

/** Failures that have no response body from the Minikent server. */
export type ClientErrorCode = 'network_error' | 'request_timeout' | 'unexpected_error';

export interface ApiError {
  code: ErrorCode | ClientErrorCode;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  details: Record<string, unknown>;
}

interface ErrorBody {
  code?: ErrorCode;
  details?: Record<string, unknown>;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<ErrorBody | undefined>(error)) {
    return { code: 'unexpected_error', status: null, details: {} };
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return { code: isTimeout ? 'request_timeout' : 'network_error', status: null, details: {} };
  }
  const { status, data } = error.response;
  return { code: data?.code ?? 'unexpected_error', status, details: data?.details ?? {} };
}

/** True when the server refused the request. After any other failure, a write may or may not have been applied. */
export function isClientError(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== null && status >= 400 && status < 500;
}

/** True when the resource was deleted or the user may no longer see it, so a cached copy must not be shown. */
export function isResourceUnavailable(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}

/** The dotted paths of the request fields that a `validation_failed` response names. */
export function getInvalidFieldPaths(error: unknown): string[] {
  const { code, details } = toApiError(error);
  if (code !== 'validation_failed' || !Array.isArray(details.fields)) {
    return [];
  }
  return details.fields.map((field: { path: string }) => field.path);
}
