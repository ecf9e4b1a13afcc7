import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { URL_SCHEME } from '@/constants/links';

export interface PaymentBrowser {
  /**
   * Shows the card processor's form and resolves when the user is back in the app. It reports no outcome, because
   * Android reports a dismissal even after a redirect: read the result from the server.
   */
  open(paymentUrl: string): Promise<void>;
}

const RETURN_URL = `${URL_SCHEME}://payment-result`;

/** iOS reports the result while the browser is still sliding away, and refuses to present a sheet until it has gone. */
const IOS_DISMISSAL_DURATION_MS = 500;

async function showPaymentForm(paymentUrl: string): Promise<void> {
  await openAuthSessionAsync(paymentUrl, RETURN_URL, { preferEphemeralSession: true });
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
}

export function createDevicePaymentBrowser(): PaymentBrowser {
  let openSession: Promise<void> | null = null;

  return {
    async open(paymentUrl) {
      // A second concurrent `openAuthSessionAsync` call throws on Android.
      openSession ??= showPaymentForm(paymentUrl);
      try {
        await openSession;
      } finally {
        openSession = null;
      }
    },
  };
}
