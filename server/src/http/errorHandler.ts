import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { ApiError, createValidationError } from '../common/ApiError.js';
import type { Logger } from '../common/logger.js';
import { isForeignKeyViolation } from '../db/database.js';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';

/** What Express and its body parsers throw for a malformed URL, encoding or body. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // A user, family or child that the request refers to was deleted after the request checked it.
  if (isForeignKeyViolation(error)) return new ApiError('not_found');
  if (isDatabaseUnavailable(error)) return new ApiError('service_unavailable');

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError('internal_error');
  if (clientError.status === 413) return new ApiError('payload_too_large');
  return createValidationError([{ path: '', message: clientError.message }]);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) logger.error({ error }, 'Request failed');

    if (response.headersSent) {
      response.end();
      return;
    }
    if (typeof details?.retryAfterSeconds === 'number') {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).json({ code, message, details });
  };
}
