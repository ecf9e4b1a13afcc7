import { errorCatalog, type ErrorCode } from './errorCatalog.js';

const MAX_REPORTED_FIELD_COUNT = 50;

export type ErrorDefinitions = Record<string, { status: number; message: string }>;

export interface FieldError {
  /** Dot-separated, such as `lines.0.qty`. */
  path: string;
  message: string;
}

/** A refusal with a code from the error catalog. `details` is sent to the caller. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(errorCatalog[code].message);
    this.status = errorCatalog[code].status;
  }
}

export function createValidationError(fields: FieldError[]): ApiError {
  return new ApiError('validation_failed', { fields: fields.slice(0, MAX_REPORTED_FIELD_COUNT) });
}
