import { createHmac, timingSafeEqual } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { z } from 'zod';
import type { Configuration } from '../../configuration.js';
import { CURRENCY, DECLINE_REASONS, ProcessorError, type PaymentProcessor } from './PaymentProcessor.js';

/** These failures occur before a connection exists, so the request never left this host. */
const connectionFailureSchema = z.object({ code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']) });

const paymentSchema = z.object({
  id: z.string().min(1),
  reference: z.string(),
  amountKurus: z.int(),
  currency: z.string(),
  status: z.enum(['succeeded', 'declined', 'pending']).catch('pending'),
  declineReason: z.enum(DECLINE_REASONS).nullable().catch('contact_bank'),
  refundStatus: z.enum(['none', 'pending', 'succeeded']),
  card: z.object({ brand: z.string(), last4: z.string().length(4), token: z.string().nullable() }).nullable(),
});
const paymentListSchema = z.object({ items: z.array(paymentSchema) });
const hostedFormSchema = z.object({ url: z.url({ protocol: /^https?$/ }) });
const webhookSchema = z.object({ reference: z.string() });

type ProcessorConfiguration = Pick<
  Configuration,
  'PROCESSOR_URL' | 'PROCESSOR_API_KEY' | 'PROCESSOR_WEBHOOK_SECRET' | 'PROCESSOR_TIMEOUT_MS'
>;

/** Node's global agents keep connections alive. */
function postJson(configuration: ProcessorConfiguration, operation: string, body: object): Promise<string> {
  const url = `${configuration.PROCESSOR_URL}/${operation}`;
  const headers = { Authorization: `Bearer ${configuration.PROCESSOR_API_KEY}`, 'Content-Type': 'application/json' };

  return new Promise((resolve, reject) => {
    const request = (url.startsWith('https:') ? https : http).request(url, { method: 'POST', headers });
    const timer = setTimeout(() => request.destroy(new Error('Timed out')), configuration.PROCESSOR_TIMEOUT_MS);
    request.on('close', () => clearTimeout(timer));
    request.on('error', reject);
    request.on('response', (response) => {
      const { statusCode = 0 } = response;
      let text = '';
      response.setEncoding('utf8');
      response.on('data', (chunk: string) => (text += chunk));
      response.on('error', reject);
      response.on('end', () => (statusCode === 200 ? resolve(text) : reject(createStatusError(operation, statusCode))));
    });
    request.end(JSON.stringify(body));
  });
}

function createStatusError(operation: string, status: number): ProcessorError {
  const isRefusal = (status >= 400 && status < 500) || status === 503;
  return new ProcessorError(isRefusal ? 'not_processed' : 'unknown', `operation=${operation} status=${status}`);
}

/** Speaks the protocol in docs/card-processor.md. */
export function createHttpPaymentProcessor(configuration: ProcessorConfiguration): PaymentProcessor {
  async function callProcessor<Result>(operation: string, body: object, schema: z.ZodType<Result>): Promise<Result> {
    try {
      return schema.parse(JSON.parse(await postJson(configuration, operation, body)));
    } catch (error) {
      if (error instanceof ProcessorError) throw error;
      const outcome = connectionFailureSchema.safeParse(error).success ? 'not_processed' : 'unknown';
      throw new ProcessorError(outcome, `operation=${operation} ${String(error)}`);
    }
  }

  return {
    async createHostedForm(request) {
      const form = await callProcessor('create-form', { ...request, currency: CURRENCY }, hostedFormSchema);
      return form.url;
    },
    chargeStoredCard: (request) => callProcessor('charge-card', { ...request, currency: CURRENCY }, paymentSchema),
    async listPayments(reference) {
      const paymentList = await callProcessor('list-payments', { reference }, paymentListSchema);
      return paymentList.items;
    },
    refundPayment: (paymentId) => callProcessor('refund-payment', { paymentId }, paymentSchema),
    async removeCard(cardToken) {
      await callProcessor('remove-card', { cardToken }, z.unknown());
    },
    verifyWebhook(body, headers) {
      const expectedSignature = createHmac('sha256', configuration.PROCESSOR_WEBHOOK_SECRET).update(body).digest();
      const signature = Buffer.from(String(headers['processor-signature']), 'hex');
      const isAuthentic =
        signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
      return isAuthentic ? webhookSchema.parse(JSON.parse(body)).reference : null;
    },
  };
}
