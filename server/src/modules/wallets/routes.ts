import { idParamsSchema } from '../../common/schemas.js';
import { createScopeAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getHistoryPage } from './history.js';
import { postToWristband } from './postToWristband.js';
import { listVisits, listWallets } from './readWallets.js';
import {
  historyQuerySchema,
  postingRequestSchema,
  postingSchema,
  transactionPageSchema,
  transferRequestSchema,
  transferSchema,
  visitListSchema,
  walletListSchema,
} from './schemas.js';
import { createTransfer } from './transfers.js';

export const walletRoutes = [
  defineRoute({
    operationId: 'listWallets',
    method: 'get',
    path: '/wallets',
    summary: 'List the wallets of the children that the caller may see',
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: walletListSchema },
    handle: async ({ dependencies, caller }) => ({ items: await listWallets(dependencies.database, caller) }),
  }),
  defineRoute({
    operationId: 'listTransactions',
    method: 'get',
    path: '/members/:id/transactions',
    summary: "List a child's ledger, newest first. type=earn includes entry grants",
    tag: 'app',
    access: userAccess,
    params: idParamsSchema,
    query: historyQuerySchema,
    response: { status: 200, schema: transactionPageSchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params, query }) =>
      getHistoryPage(dependencies.database, caller, params.id, query),
  }),
  defineRoute({
    operationId: 'listWalletVisits',
    method: 'get',
    path: '/members/:id/visits',
    summary: 'List the Mino that a child earned and spent on each of the latest visits, oldest first',
    tag: 'app',
    access: userAccess,
    params: idParamsSchema,
    response: { status: 200, schema: visitListSchema },
    errorCodes: ['not_found'],
    handle: async ({ dependencies, caller, params }) => ({
      items: await listVisits(dependencies.database, caller, params.id),
    }),
  }),
  defineRoute({
    operationId: 'createTransfer',
    method: 'post',
    path: '/transfers',
    summary: 'Move Mino between two children that the caller may see',
    tag: 'app',
    access: userAccess,
    body: transferRequestSchema,
    idempotencyKey: 'optional',
    response: { status: 201, schema: transferSchema },
    errorCodes: ['not_found', 'insufficient_balance'],
    handle: ({ dependencies, caller, body, idempotency }) => createTransfer(dependencies, caller, body, idempotency),
  }),
  defineRoute({
    operationId: 'postToWristband',
    method: 'post',
    path: '/venue/currency-transactions',
    summary: 'Credit or debit the wallet that a wristband is linked to',
    tag: 'venue',
    access: createScopeAccess('station'),
    body: postingRequestSchema,
    idempotencyKey: 'required',
    response: { status: 201, schema: postingSchema },
    errorCodes: ['wristband_not_linked', 'insufficient_balance', 'not_found'],
    handle: ({ dependencies, body, idempotency }) => postToWristband(dependencies, body, idempotency),
  }),
];
