import { authErrors } from '../modules/auth/errors.js';
import { catalogErrors } from '../modules/catalog/errors.js';
import { familyErrors } from '../modules/family/errors.js';
import { ordersErrors } from '../modules/orders/errors.js';
import { paymentsErrors } from '../modules/payments/errors.js';
import { planErrors } from '../modules/plan/errors.js';
import { profileErrors } from '../modules/profile/errors.js';
import { purchasesErrors } from '../modules/purchases/errors.js';
import { sessionsErrors } from '../modules/sessions/errors.js';
import { ticketsErrors } from '../modules/tickets/errors.js';
import { walletsErrors } from '../modules/wallets/errors.js';
import type { ErrorDefinitions } from './ApiError.js';

const commonErrors = {
  validation_failed: { status: 400, message: 'Validation failed' },
  unauthorized: { status: 401, message: 'Missing, expired or revoked bearer token' },
  forbidden: { status: 403, message: 'The role or scope of the caller does not permit this operation' },
  not_found: { status: 404, message: 'Resource not found' },
  payload_too_large: { status: 413, message: 'Request body exceeds the size limit' },
  idempotency_key_reused: { status: 422, message: 'Idempotency-Key was already used with a different request' },
  rate_limited: { status: 429, message: 'Too many requests' },
  internal_error: { status: 500, message: 'Internal server error' },
  service_unavailable: { status: 503, message: 'Service temporarily unavailable' },
} satisfies ErrorDefinitions;

export const errorCatalog = {
  ...commonErrors,
  ...authErrors,
  ...profileErrors,
  ...familyErrors,
  ...walletsErrors,
  ...catalogErrors,
  ...sessionsErrors,
  ...ordersErrors,
  ...paymentsErrors,
  ...ticketsErrors,
  ...purchasesErrors,
  ...planErrors,
};

export type ErrorCode = keyof typeof errorCatalog;
