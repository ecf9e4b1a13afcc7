import type { ErrorDefinitions } from '../../common/ApiError.js';

export const paymentsErrors = {
  invalid_signature: { status: 400, message: 'Missing or invalid signature' },
  payment_method_not_found: { status: 404, message: 'paymentMethodId is not a saved card of the caller' },
  payment_method_limit_reached: { status: 409, message: 'The user already has the maximum number of saved cards' },
  processor_unavailable: { status: 503, message: 'The card processor is unavailable; the request can be retried' },
} satisfies ErrorDefinitions;
