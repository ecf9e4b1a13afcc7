import { z } from 'zod';
import { idParamsSchema } from '../../common/schemas.js';
import { parentAccess, publicAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createCardVerification, getCardVerification } from './cardVerification.js';
import { deletePaymentMethod, listPaymentMethods, setDefaultPaymentMethod } from './paymentMethods.js';
import { handleCallback, handleWebhook } from './processorEvents.js';
import { CALLBACK_PATH, WEBHOOK_PATH } from './processorUrls.js';
import { callbackQuerySchema, cardVerificationSchema, paymentMethodListSchema } from './schemas.js';

const APP_RETURN_URL = 'minikent://payment-result';

export const paymentRoutes = [
  defineRoute({
    operationId: 'listPaymentMethods',
    method: 'get',
    path: '/payment-methods',
    summary: "List the caller's saved cards, the default first",
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: paymentMethodListSchema },
    handle: async ({ dependencies, caller }) => ({
      items: await listPaymentMethods(dependencies.database, caller.userId),
    }),
  }),
  defineRoute({
    operationId: 'createCardVerification',
    method: 'post',
    path: '/payment-methods',
    summary: 'Open a hosted form that saves a card with a ₺1 charge, which is cancelled at once',
    tag: 'app',
    access: parentAccess,
    response: { status: 201, schema: cardVerificationSchema },
    errorCodes: ['payment_method_limit_reached', 'rate_limited', 'processor_unavailable'],
    handle: ({ dependencies, caller }) => createCardVerification(dependencies, caller),
  }),
  defineRoute({
    operationId: 'getCardVerification',
    method: 'get',
    path: '/card-verifications/:id',
    summary: 'Get the result of saving a card',
    tag: 'app',
    access: parentAccess,
    params: idParamsSchema,
    response: { status: 200, schema: cardVerificationSchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params }) => getCardVerification(dependencies, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'setDefaultPaymentMethod',
    method: 'post',
    path: '/payment-methods/:id/default',
    summary: 'Make a saved card the default',
    tag: 'app',
    access: parentAccess,
    params: idParamsSchema,
    response: { status: 204 },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params }) => setDefaultPaymentMethod(dependencies, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'deletePaymentMethod',
    method: 'delete',
    path: '/payment-methods/:id',
    summary: 'Remove a saved card, also at the processor',
    tag: 'app',
    access: userAccess,
    params: idParamsSchema,
    response: { status: 204 },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params }) => deletePaymentMethod(dependencies, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'handlePaymentCallback',
    method: 'get',
    path: CALLBACK_PATH,
    summary: `Look the payment up and redirect the browser from the hosted form to ${APP_RETURN_URL}`,
    tag: 'web',
    access: publicAccess,
    query: callbackQuerySchema,
    response: { status: 303 },
    errorCodes: ['invalid_signature', 'rate_limited'],
    async handle({ dependencies, query, response }) {
      await handleCallback(dependencies, query);
      response.redirect(303, APP_RETURN_URL);
    },
  }),
  defineRoute({
    operationId: 'handlePaymentWebhook',
    method: 'post',
    path: WEBHOOK_PATH,
    summary: 'Look up the payment that a signed webhook of the processor names',
    tag: 'web',
    access: publicAccess,
    body: z.string(),
    bodyFormat: 'jsonText',
    response: { status: 204 },
    errorCodes: ['invalid_signature', 'processor_unavailable'],
    handle: ({ dependencies, body, request }) => handleWebhook(dependencies, body, request.headers),
  }),
];
