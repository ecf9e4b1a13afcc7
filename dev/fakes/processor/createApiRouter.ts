import express, { type Request, type Router } from 'express';
import { z } from 'zod';
import type { ProcessorControl } from './ProcessorControl';
import type { Operation } from './types';

const chargeSchema = z.object({
  reference: z.string(),
  amountKurus: z.int().positive(),
  currency: z.literal('TRY'),
  webhookUrl: z.url(),
});
const formSchema = chargeSchema.extend({
  language: z.enum(['tr', 'en']),
  cardSaving: z.enum(['optional', 'required', 'disabled']),
  callbackUrl: z.url(),
});
const cardTokenSchema = z.object({ cardToken: z.string() });

const STATUS_BY_REFUSAL = { '429': 429, '503': 503, '502_before': 502 };
const UNKNOWN_CARD = { brand: 'Unknown', last4: '0000', token: null };

/** Serves the protocol in docs/card-processor.md. */
export function createApiRouter(control: ProcessorControl, options: { apiKey: string; publicUrl?: string }): Router {
  const router = express.Router();

  /** `perform` returns the response body, or null to refuse the call. */
  function addOperation<Input>(
    operation: Operation,
    schema: z.ZodType<Input>,
    perform: (input: Input, request: Request) => Promise<object | null> | object | null,
  ): void {
    router.post(`/${operation}`, express.json(), async (request, response) => {
      if (request.get('Authorization') !== `Bearer ${options.apiKey}`) return void response.sendStatus(401);
      const input = schema.safeParse(request.body);
      if (!input.success) return void response.status(400).json(input.error.issues);

      const fault = control.takeFault(operation);
      if (fault && fault !== '502_after' && fault !== 'timeout')
        return void response.sendStatus(STATUS_BY_REFUSAL[fault]);

      const result = await perform(input.data, request);
      if (fault === '502_after') response.sendStatus(502);
      else if (!result) response.sendStatus(422);
      else if (fault !== 'timeout') response.json(result);
    });
  }

  addOperation('create-form', formSchema, (form, request) => {
    const origin = options.publicUrl ?? `${request.protocol}://${request.host}`;
    return { url: `${origin}${request.baseUrl}/forms/${control.createForm(form)}` };
  });

  addOperation('charge-card', chargeSchema.extend(cardTokenSchema.shape), async (charge, request) => {
    const card = control.findCard(charge.cardToken);
    if (!card) return control.processPayment(charge, UNKNOWN_CARD, { outcome: 'failed' });

    const payment = await control.processPayment(charge, card);
    const hasCallerDisconnected = request.socket.destroyed;
    if (hasCallerDisconnected) void control.sendWebhook(charge.reference);
    return payment;
  });

  addOperation('list-payments', z.object({ reference: z.string() }), ({ reference }) => ({
    items: control.listPayments(reference),
  }));

  addOperation('refund-payment', z.object({ paymentId: z.string() }), ({ paymentId }) => {
    const payment = control.findPayment(paymentId);
    if (payment?.status !== 'succeeded') return null;
    payment.refundStatus = 'succeeded';
    payment.refundCount += 1;
    return payment;
  });

  addOperation('remove-card', cardTokenSchema, ({ cardToken }) => {
    control.removeCard(cardToken);
    return {};
  });

  return router;
}
