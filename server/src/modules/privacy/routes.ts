import { publicAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getIpAddress } from '../auth/anonymousAccess.js';
import { EMAIL_CODE_ERROR_CODES } from '../auth/errors.js';
import { deleteOwnAccount } from './deleteAccount.js';
import { exportUserData } from './exportUserData.js';
import { getDeletionSummary } from './getDeletionSummary.js';
import { getLegalDocument } from './legal/getLegalDocument.js';
import {
  dataExportSchema,
  deletionRequestSchema,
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
  defineRoute({
    operationId: 'exportMyData',
    method: 'get',
    path: '/me/export',
    summary: 'Export all data held about the user and the children they may see',
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: dataExportSchema },
    errorCodes: ['rate_limited'],
    handle: ({ dependencies, caller }) => exportUserData(dependencies, caller),
  }),
  defineRoute({
    operationId: 'deleteMe',
    method: 'delete',
    path: '/me',
    summary: 'Delete the account, and the family if the user is its account owner',
    tag: 'app',
    access: userAccess,
    body: deletionRequestSchema,
    response: { status: 204 },
    errorCodes: [...EMAIL_CODE_ERROR_CODES, 'incorrect_password'],
    handle: ({ dependencies, caller, body, request }) =>
      deleteOwnAccount(dependencies, caller.userId, body, getIpAddress(request)),
  }),
];
