import type { AxiosInstance } from 'axios';
import { createApiClient } from './apiClient';
import type { Backend } from './backend';
import { waitUntil } from './waitUntil';

export interface AccountDetails {
  email: string;
  password: string;
  displayName: string;
  language: 'tr' | 'en';
  reminderAlertsEnabled?: boolean;
  eventAlertsEnabled?: boolean;
  marketingConsent?: boolean;
}

export interface Account extends AccountDetails {
  id: string;
  token: string;
  api: AxiosInstance;
}

/** Returns the six-digit code in the newest email to `email`, once one has arrived. */
export function readEmailedCode({ mailbox }: Backend, email: string): Promise<string> {
  return waitUntil(`a code is emailed to ${email}`, async () => {
    const [message] = await mailbox.listMessages(email);
    return message?.text.match(/\b\d{6}\b/)?.[0];
  });
}

export async function signUp(backend: Backend, details: AccountDetails): Promise<Account> {
  const anonymous = createApiClient(backend.apiUrl);
  await anonymous.post('/auth/code', { email: details.email });
  const code = await readEmailedCode(backend, details.email);
  const { data } = await anonymous.post<{ token: string; user: { id: string } }>('/auth/signup', {
    ...details,
    code,
    termsAccepted: true,
  });
  return { ...details, id: data.user.id, token: data.token, api: createApiClient(backend.apiUrl, data.token) };
}

/** Submits the fake processor's hosted form, as a customer does in the payment browser. */
export async function submitPaymentForm(paymentUrl: string, shouldSaveCard = false): Promise<void> {
  const formResponse = await fetch(paymentUrl, {
    method: 'POST',
    body: new URLSearchParams(shouldSaveCard ? { saveCard: 'on' } : {}),
    redirect: 'manual',
  });
  const callbackUrl = formResponse.headers.get('Location');
  if (!callbackUrl) throw new Error(`The hosted form answered status=${formResponse.status} without a redirect`);
  await fetch(callbackUrl, { redirect: 'manual' });
}

/** Saves a card through the hosted form, and returns its payment method id. */
export async function saveCard({ api }: Pick<Account, 'api'>): Promise<string> {
  const { data } = await api.post<{ paymentUrl: string }>('/payment-methods', {});
  await submitPaymentForm(data.paymentUrl, true);
  return waitUntil('the card is saved', async () => {
    const response = await api.get<{ items: { id: string }[] }>('/payment-methods');
    return response.data.items[0]?.id;
  });
}
