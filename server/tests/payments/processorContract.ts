import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { PaymentProcessor } from '../../src/integrations/payments/PaymentProcessor.js';

/** What the suite needs besides the adapter: the customer's and the bank's side of a processor's sandbox. */
export interface ProcessorSandbox {
  processor: PaymentProcessor;
  /** Receives the webhooks that `waitForWebhook` returns. */
  webhookUrl: string;
  waitForWebhook(reference: string): Promise<{ body: string; headers: Record<string, string> }>;
  /** Makes the bank decline the next payment for lack of funds. */
  declineNextPayment(): void;
  /** Pays with a Visa ending in 4242, and returns the URL to which the browser is sent. */
  submitForm(formUrl: string, options: { saveCard: boolean }): Promise<string>;
}

const CALLBACK_URL = 'http://127.0.0.1/callback?reference=1';

/** Defines `PaymentProcessor`. Every adapter must pass it. */
export function defineProcessorContract(getSandbox: () => ProcessorSandbox) {
  const createCharge = () => ({ reference: randomUUID(), amountKurus: 125_050, webhookUrl: getSandbox().webhookUrl });

  async function openForm() {
    const charge = createCharge();
    const request = { ...charge, language: 'tr', cardSaving: 'optional', callbackUrl: CALLBACK_URL } as const;
    return { reference: charge.reference, formUrl: await getSandbox().processor.createHostedForm(request) };
  }

  async function payOnForm({ saveCard = false } = {}) {
    const { reference, formUrl } = await openForm();
    await getSandbox().submitForm(formUrl, { saveCard });
    const [payment] = await getSandbox().processor.listPayments(reference);
    return payment;
  }

  const saveCard = async () => (await payOnForm({ saveCard: true })).card.token;

  it('lists no payments for an unknown reference', async () => {
    expect(await getSandbox().processor.listPayments(randomUUID())).toEqual([]);
  });

  it('lists no payments for a form that nobody has submitted', async () => {
    const { reference } = await openForm();

    expect(await getSandbox().processor.listPayments(reference)).toEqual([]);
  });

  it('sends the browser from the form to the callback URL', async () => {
    const { formUrl } = await openForm();

    expect(await getSandbox().submitForm(formUrl, { saveCard: false })).toBe(CALLBACK_URL);
  });

  it('reports the amount, currency and card of a form payment, without a token', async () => {
    expect(await payOnForm()).toMatchObject({
      status: 'succeeded',
      amountKurus: 125_050,
      currency: 'TRY',
      refundStatus: 'none',
      card: { brand: 'Visa', last4: '4242', token: null },
    });
  });

  it('lists every attempt on a form, oldest first', async () => {
    const sandbox = getSandbox();
    const { reference, formUrl } = await openForm();
    sandbox.declineNextPayment();
    await sandbox.submitForm(formUrl, { saveCard: false });
    await sandbox.submitForm(formUrl, { saveCard: false });

    const payments = await sandbox.processor.listPayments(reference);

    expect(payments).toMatchObject([{ status: 'declined' }, { status: 'succeeded' }]);
  });

  it('charges a saved card and lists the payment under the reference', async () => {
    const { processor } = getSandbox();
    const charge = { ...createCharge(), cardToken: await saveCard() };

    const payment = await processor.chargeStoredCard(charge);

    expect(payment).toMatchObject({ status: 'succeeded', reference: charge.reference, amountKurus: 125_050 });
    expect(await processor.listPayments(charge.reference)).toEqual([payment]);
  });

  it('returns a decline as a payment with its reason', async () => {
    const charge = { ...createCharge(), cardToken: await saveCard() };
    getSandbox().declineNextPayment();

    const payment = await getSandbox().processor.chargeStoredCard(charge);

    expect(payment).toMatchObject({ status: 'declined', declineReason: 'insufficient_funds' });
  });

  it('declines a removed card', async () => {
    const { processor } = getSandbox();
    const cardToken = await saveCard();
    await processor.removeCard(cardToken);

    expect((await processor.chargeStoredCard({ ...createCharge(), cardToken })).status).toBe('declined');
  });

  it('accepts the removal of a removed card', async () => {
    const cardToken = await saveCard();
    await getSandbox().processor.removeCard(cardToken);

    await expect(getSandbox().processor.removeCard(cardToken)).resolves.toBeUndefined();
  });

  it('shows a refund in the lookup', async () => {
    const { processor } = getSandbox();
    const payment = await payOnForm();

    await processor.refundPayment(payment.id);

    expect(await processor.listPayments(payment.reference)).toMatchObject([{ refundStatus: 'succeeded' }]);
  });

  it('reads the reference from an authentic webhook', async () => {
    const { reference } = await payOnForm();
    const { body, headers } = await getSandbox().waitForWebhook(reference);

    expect(getSandbox().processor.verifyWebhook(body, headers)).toBe(reference);
  });

  it('rejects a webhook whose body was changed', async () => {
    const { reference } = await payOnForm();
    const { body, headers } = await getSandbox().waitForWebhook(reference);

    expect(getSandbox().processor.verifyWebhook(body.replace(reference, randomUUID()), headers)).toBeNull();
  });
}
