import type { PaymentBrowser } from '@/services/paymentBrowser';
import type { TokenStorage } from '@/services/tokenStorage';

const TOKEN_KEY = 'minikent.token';
const POPUP_POLL_INTERVAL_MS = 100;

/** An empty string records a sign-out, after which `initialToken` no longer applies. */
export function createBrowserTokenStorage(initialToken: string | undefined): TokenStorage {
  return {
    read: async () => (localStorage.getItem(TOKEN_KEY) ?? initialToken) || null,
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.setItem(TOKEN_KEY, ''),
  };
}

/** A page cannot observe the redirect to `minikent://`, so closing the pop-up stands for the return to the app. */
export const popupPaymentBrowser: PaymentBrowser = {
  open(paymentUrl) {
    const popup = window.open(paymentUrl, 'payment', 'width=390,height=720');
    return new Promise((resolve) => {
      const interval = setInterval(() => {
        if (popup === null || popup.closed) {
          clearInterval(interval);
          resolve();
        }
      }, POPUP_POLL_INTERVAL_MS);
    });
  },
};
