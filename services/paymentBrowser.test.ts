import { openAuthSessionAsync } from 'expo-web-browser';

import { createDevicePaymentBrowser } from './paymentBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAYMENT_URL = 'https://processor.test/form';

beforeEach(() => openAuthSessionAsync.mockReset().mockResolvedValue({ type: 'dismiss' }));

it('returns to the app on minikent://payment-result', async () => {
  await createDevicePaymentBrowser().open(PAYMENT_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(PAYMENT_URL, 'minikent://payment-result', expect.anything());
});

it('opens one session for concurrent calls', async () => {
  const paymentBrowser = createDevicePaymentBrowser();

  await Promise.all([paymentBrowser.open(PAYMENT_URL), paymentBrowser.open(PAYMENT_URL)]);

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});

it('opens a new session after a failed one', async () => {
  const paymentBrowser = createDevicePaymentBrowser();
  openAuthSessionAsync.mockRejectedValueOnce(new Error('No browser'));
  await expect(paymentBrowser.open(PAYMENT_URL)).rejects.toThrow('No browser');

  await expect(paymentBrowser.open(PAYMENT_URL)).resolves.toBeUndefined();
});
