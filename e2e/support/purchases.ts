import type { Page } from '@playwright/test';
import type { Account } from '../../dev/accounts';
import type { Backend } from '../../dev/backend';
import { expect } from './fixtures';
import { decodeQrCode } from './qrCode';

/** Returns the response of the point of sale, also for a refusal. `details` overrides the fields of the request. */
export function chargePaymentCode(backend: Backend, qrPayload: string, amountTRY: number, details = {}) {
  const request = { qrPayload, amountTRY, merchantPoint: 'Square Café', ...details };
  return backend.venue.post('/venue/purchases', request, { validateStatus: (status) => status < 500 });
}

export async function chargeAccount(backend: Backend, account: Account, amountTRY: number, details = {}) {
  const { data: code } = await account.api.post('/payment-codes');
  return (await chargePaymentCode(backend, code.qrPayload, amountTRY, details)).data;
}

/** Reads the payment code from a screenshot, as the till's scanner does. */
export async function scanPaymentCode(page: Page) {
  await expect(page.getByRole('img', { name: 'Payment QR code' })).toBeVisible();
  return decodeQrCode(page);
}
