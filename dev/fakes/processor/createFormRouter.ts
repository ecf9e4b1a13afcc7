import express, { type Router } from 'express';
import { z } from 'zod';
import type { ProcessorControl } from './ProcessorControl';
import { renderFormPage } from './renderFormPage';
import { TEST_CARDS } from './testCards';

const submissionSchema = z.object({ last4: z.string().optional(), saveCard: z.string().optional() }).catch({});

/** The hosted form never expires here, so that tests can make a payment arrive after the server gave up. */
export function createFormRouter(control: ProcessorControl): Router {
  const router = express.Router();

  router.get('/forms/:id', (request, response) => {
    const form = control.findForm(request.params.id);
    if (!form) return void response.sendStatus(404);
    response.send(renderFormPage(form));
  });

  router.post('/forms/:id', express.urlencoded(), async (request, response) => {
    const form = control.findForm(request.params.id);
    if (!form) return void response.sendStatus(404);

    const submission = submissionSchema.parse(request.body);
    const { brand, last4, declineReason } = TEST_CARDS.find((card) => card.last4 === submission.last4) ?? TEST_CARDS[0];
    const isSaved = form.cardSaving === 'required' || (form.cardSaving === 'optional' && submission.saveCard === 'on');
    const card = isSaved ? control.storeCard(brand, last4) : { brand, last4, token: null };

    await control.processPayment(form, card, declineReason ? { outcome: 'failed', declineReason } : undefined);
    await control.sendWebhook(form.reference);
    response.redirect(303, form.callbackUrl);
  });

  return router;
}
