import type { ErrorDefinitions } from '../../common/ApiError.js';

export const purchasesErrors = {
  payment_code_invalid: { status: 404, message: 'qrPayload is not a payment code, or the code was revoked' },
  payment_code_expired: { status: 410, message: 'The payment code has expired' },
  payment_code_used: { status: 409, message: 'The payment code was already used' },
  daily_limit_reached: { status: 422, message: 'Daily limit reached' },
  purchase_not_refundable: { status: 409, message: 'Only a captured purchase can be refunded' },
} satisfies ErrorDefinitions;
