import express, { type Router } from 'express';
import { z } from 'zod';
import { createApiRouter } from './createApiRouter';
import { createFormRouter } from './createFormRouter';
import { ProcessorControl } from './ProcessorControl';

const MAX_DELAY_MS = 300_000;

const paymentScriptSchema = z.object({
  outcome: z.enum(['paid', 'failed', 'review']),
  declineReason: z.string().optional(),
  delayMs: z.int().min(0).max(MAX_DELAY_MS).optional(),
});

export interface FakeProcessor {
  /** Mount it at the root. The server's PROCESSOR_URL is `/processor` on that origin. */
  router: Router;
  control: ProcessorControl;
}

export function createFakeProcessor(options: {
  apiKey: string;
  webhookSecret: string;
  /** The origin at which a phone reaches the hosted form. Defaults to the origin that the server called. */
  publicUrl?: string;
}): FakeProcessor {
  const control = new ProcessorControl(options.webhookSecret);
  const router = express.Router();
  router.use('/processor', createApiRouter(control, options), createFormRouter(control));

  router.post('/payment-outcome', express.json(), (request, response) => {
    const script = paymentScriptSchema.safeParse(request.body);
    if (!script.success) return void response.status(400).json({ message: z.prettifyError(script.error) });
    control.scriptPayment(script.data);
    response.json(script.data);
  });

  return { router, control };
}
