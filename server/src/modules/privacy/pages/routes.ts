import escapeHtml from 'escape-html';
import type { Request } from 'express';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../../../common/localization.js';
import { languageSchema } from '../../../common/schemas.js';
import { formatLongDate } from '../../../common/venueTime.js';
import { publicAccess } from '../../../http/access.js';
import { defineRoute, type Route } from '../../../http/defineRoute.js';
import { anonymousAccess } from '../../auth/anonymousAccess.js';
import { getLegalDocument } from '../legal/getLegalDocument.js';
import type { LegalDocument, LegalDocumentId } from '../schemas.js';
import { renderEmailPage } from './deletionPages.js';
import { pageText } from './pageText.js';
import { renderPage, renderParagraphs } from './renderPage.js';
import { deletionFormSchema, submitDeletionForm } from './submitDeletionForm.js';

const HTML_RESPONSE = { status: 200, contentType: 'text/html' };

const pageQuerySchema = z.object({ language: languageSchema.optional() });

function selectLanguage(request: Request, query: z.output<typeof pageQuerySchema>): Language {
  return query.language ?? (request.acceptsLanguages(...LANGUAGES) === 'tr' ? 'tr' : 'en');
}

function renderLegalPage(language: Language, { title, version, sections }: LegalDocument): string {
  const sectionsHtml = sections.map(
    ({ heading, paragraphs }) => `<h2>${escapeHtml(heading)}</h2>\n${renderParagraphs(paragraphs)}`,
  );
  const versionHtml = renderParagraphs([pageText[language].updatedOn(formatLongDate(version, language))]);
  return renderPage(language, title, [versionHtml, ...sectionsHtml].join('\n'));
}

function defineLegalPageRoute(documentId: LegalDocumentId, operationId: string, summary: string): Route {
  return defineRoute({
    operationId,
    method: 'get',
    path: `/${documentId}`,
    summary,
    tag: 'web',
    access: publicAccess,
    query: pageQuerySchema,
    response: HTML_RESPONSE,
    async handle({ dependencies, query, request, response }) {
      const language = selectLanguage(request, query);
      response.send(renderLegalPage(language, await getLegalDocument(dependencies.database, documentId, language)));
    },
  });
}

export const pageRoutes = [
  defineLegalPageRoute('terms', 'showTermsPage', 'Show the terms of use'),
  defineLegalPageRoute('privacy', 'showPrivacyPage', 'Show the privacy notice'),
  defineRoute({
    operationId: 'showDeletionPage',
    method: 'get',
    path: '/delete-account',
    summary: 'Show the form that deletes an account without the app',
    tag: 'web',
    access: publicAccess,
    query: pageQuerySchema,
    response: HTML_RESPONSE,
    async handle({ query, request, response }) {
      response.send(renderEmailPage(selectLanguage(request, query)));
    },
  }),
  defineRoute({
    operationId: 'submitDeletionForm',
    method: 'post',
    path: '/delete-account',
    summary: 'Submit one step of the deletion form, and show the next',
    tag: 'web',
    access: anonymousAccess,
    query: pageQuerySchema,
    body: deletionFormSchema,
    bodyFormat: 'form',
    response: HTML_RESPONSE,
    errorCodes: ['rate_limited'],
    async handle({ dependencies, query, body, request, response }) {
      const { status, html } = await submitDeletionForm(dependencies, selectLanguage(request, query), body);
      response.status(status).send(html);
    },
  }),
];
