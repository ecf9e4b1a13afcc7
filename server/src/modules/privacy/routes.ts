import { publicAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getDeletionSummary } from './getDeletionSummary.js';
import { getLegalDocument } from './legal/getLegalDocument.js';
import {
  deletionSummarySchema,
  legalDocumentParamsSchema,
  legalDocumentQuerySchema,
  legalDocumentSchema,
} from './schemas.js';

export const privacyRoutes = [
  defineRoute({
    operationId: 'getLegalDocument',
    method: 'get',
    path: '/legal-documents/:id',
    summary: 'Get the terms or the privacy notice',
    tag: 'app',
    access: publicAccess,
    params: legalDocumentParamsSchema,
    query: legalDocumentQuerySchema,
    response: { status: 200, schema: legalDocumentSchema },
    handle: ({ dependencies, params, query }) => getLegalDocument(dependencies.database, params.id, query.language),
  }),
  defineRoute({
    operationId: 'getDeletionSummary',
    method: 'get',
    path: '/me/deletion-summary',
    summary: 'List what deleting the account would remove',
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: deletionSummarySchema },
    handle: ({ dependencies, caller }) => getDeletionSummary(dependencies, caller.userId),
  }),
];
