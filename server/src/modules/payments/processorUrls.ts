import { hashWithKey } from '../../common/secrets.js';
import type { Configuration } from '../../configuration.js';

export const WEBHOOK_PATH = '/payments/webhook';
export const CALLBACK_PATH = '/payments/callback';

export function getWebhookUrl(configuration: Configuration): string {
  return `${configuration.PUBLIC_URL}${WEBHOOK_PATH}`;
}

/** The callback makes a decline final, so only the browser that the processor redirects may know its URL. */
export function getCallbackSignature(configuration: Configuration, chargeId: string): string {
  return hashWithKey(configuration.HASH_SECRET, `payment-callback:${chargeId}`);
}

export function getCallbackUrl(configuration: Configuration, chargeId: string): string {
  const query = new URLSearchParams({ reference: chargeId, signature: getCallbackSignature(configuration, chargeId) });
  return `${configuration.PUBLIC_URL}${CALLBACK_PATH}?${query}`;
}
