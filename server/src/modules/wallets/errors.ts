import type { ErrorDefinitions } from '../../common/ApiError.js';

export const walletsErrors = {
  insufficient_balance: { status: 422, message: 'amount exceeds the balance of the wallet' },
} satisfies ErrorDefinitions;
