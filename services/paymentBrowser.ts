import { openAuthSessionAsync } from 'expo-web-browser';

import { URL_SCHEME } from '@/constants/links';

export interface PaymentBrowser {
  /**
   * Shows the card processor's form and resolves when the user is back in the app. It reports no outcome, because
   * Android reports a dismissal even after a redirect: read the result from the server.
   */
  open(paymentUrl: string): Promise<void>;
}

const RETURN_URL = `${URL_SCHEME}://payment-result`;

export function createDevicePaymentBrowser(): PaymentBrowser {
  let openSession: Promise<unknown> | null = null;

  return {
    async open(paymentUrl) {
      // A second concurrent `openAuthSessionAsync` call throws on Android.
      openSession ??= openAuthSessionAsync(paymentUrl, RETURN_URL, { preferEphemeralSession: true });
      try {
        await openSession;
      } finally {
        openSession = null;
      }
    },
  };
}
