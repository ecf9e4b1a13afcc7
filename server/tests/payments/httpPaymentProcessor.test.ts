import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DEV_SECRETS } from '../../../dev/environment';
import { createHttpPaymentProcessor } from '../../src/integrations/payments/httpPaymentProcessor.js';
import { submitHostedForm } from '../support/payments.js';
import { startTestProcessor } from '../support/testProcessor.js';
import { defineProcessorContract } from './processorContract.js';

const webhooks = [];
let fake;
let webhookServer;

beforeAll(async () => {
  fake = await startTestProcessor();
  webhookServer = express()
    .post('/', express.text({ type: 'application/json' }), ({ body, headers }, response) => {
      webhooks.push({ body, headers });
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(webhookServer, 'listening');
});
beforeEach(() => fake.control.resetScripts());
afterAll(async () => {
  webhookServer.close();
  await fake.stop();
});

function createProcessor(overrides = {}) {
  return createHttpPaymentProcessor({
    ...DEV_SECRETS,
    PROCESSOR_URL: fake.url,
    PROCESSOR_TIMEOUT_MS: 10_000,
    ...overrides,
  });
}

describe('the PaymentProcessor contract', () => {
  defineProcessorContract(() => ({
    processor: createProcessor(),
    webhookUrl: `http://127.0.0.1:${webhookServer.address().port}`,
    waitForWebhook: (reference) => vi.waitUntil(() => webhooks.find(({ body }) => body.includes(reference))),
    declineNextPayment: () => fake.control.scriptPayment({ outcome: 'failed', declineReason: 'insufficient_funds' }),
    submitForm: (formUrl, { saveCard }) => submitHostedForm(formUrl, saveCard ? { saveCard: 'on' } : {}),
  }));
});

describe('a failed call', () => {
  it.each([
    ['429', 'not_processed'],
    ['503', 'not_processed'],
    ['502_before', 'unknown'],
    ['502_after', 'unknown'],
  ])('with fault %s has outcome %s', async (fault, outcome) => {
    fake.control.scriptFault('list-payments', fault);

    await expect(createProcessor().listPayments('reference')).rejects.toMatchObject({ outcome });
  });

  it('has outcome unknown after a timeout', async () => {
    fake.control.scriptFault('list-payments', 'timeout');

    const call = createProcessor({ PROCESSOR_TIMEOUT_MS: 100 }).listPayments('reference');

    await expect(call).rejects.toMatchObject({ outcome: 'unknown' });
  });

  it('has outcome not_processed for a wrong API key', async () => {
    const call = createProcessor({ PROCESSOR_API_KEY: 'wrong' }).listPayments('reference');

    await expect(call).rejects.toMatchObject({ outcome: 'not_processed' });
  });

  it('has outcome not_processed when the connection is refused', async () => {
    const stoppedFake = await startTestProcessor();
    await stoppedFake.stop();

    const call = createProcessor({ PROCESSOR_URL: stoppedFake.url }).listPayments('reference');

    await expect(call).rejects.toMatchObject({ outcome: 'not_processed' });
  });
});
