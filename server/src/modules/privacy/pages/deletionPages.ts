import escapeHtml from 'escape-html';
import type { Language } from '../../../common/localization.js';
import type { DeletionSummary } from '../schemas.js';
import { pageText, type PageErrorName } from './pageText.js';
import { renderPage, renderParagraphs } from './renderPage.js';

function renderError(language: Language, errorName?: PageErrorName): string {
  return errorName ? `<p role="alert">${pageText[language].errors[errorName]}</p>` : '';
}

function renderHiddenFields(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`)
    .join('\n');
}

function listLosses(language: Language, summary: DeletionSummary): string[] {
  const text = pageText[language];
  const joinNames = (people: { name: string }[]): string => people.map(({ name }) => name).join(', ');
  return [
    summary.children.length > 0 && text.children(joinNames(summary.children)),
    summary.otherAdults.length > 0 && text.otherAdults(joinNames(summary.otherAdults)),
    summary.forfeitedTicketCount > 0 && text.forfeitedTickets(summary.forfeitedTicketCount),
    summary.refundedTicketCount > 0 && text.refundedTickets(summary.refundedTicketCount),
    summary.savedCardCount > 0 && text.savedCards(summary.savedCardCount),
    text.personalData,
  ].filter((loss) => loss !== false);
}

export function renderEmailPage(language: Language, email = '', errorName?: PageErrorName): string {
  const text = pageText[language];
  return renderPage(
    language,
    text.deletionTitle,
    `${renderParagraphs([text.deletionIntroduction, text.retention])}
<form method="post">
${renderHiddenFields({ step: 'email' })}
<label for="email">${text.emailLabel}</label>
<input id="email" name="email" value="${escapeHtml(email)}" inputmode="email" autocomplete="email" autocapitalize="none" maxlength="254" required>
${renderError(language, errorName)}
<button>${text.sendCode}</button>
</form>`,
  );
}

export function renderCodePage(language: Language, email: string, errorName?: PageErrorName): string {
  const text = pageText[language];
  return renderPage(
    language,
    text.codeTitle,
    `${renderParagraphs([text.codeSentTo(email)])}
<form method="post">
${renderHiddenFields({ step: 'code', email })}
<label for="code">${text.codeLabel}</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="16" required autofocus>
${renderError(language, errorName)}
<button>${text.continue}</button>
</form>
<a href="?language=${language}">${text.startAgain}</a>`,
  );
}

export function renderConfirmationPage(
  language: Language,
  proof: { email: string; code: string },
  summary: DeletionSummary,
): string {
  const text = pageText[language];
  const lossItems = listLosses(language, summary).map((loss) => `<li>${escapeHtml(loss)}</li>`);
  return renderPage(
    language,
    text.confirmationTitle,
    `${renderParagraphs([text.scope[summary.scope]])}
<ul>${lossItems.join('\n')}</ul>
${renderParagraphs([text.retention])}
<form method="post">
${renderHiddenFields({ step: 'confirmation', ...proof })}
<button class="danger">${text.confirm}</button>
</form>
<a href="?language=${language}">${text.cancel}</a>`,
  );
}

export function renderDeletedPage(language: Language): string {
  const text = pageText[language];
  return renderPage(language, text.deletedTitle, renderParagraphs([text.deletedMessage]));
}

export function renderNoAccountPage(language: Language): string {
  const text = pageText[language];
  return renderPage(language, text.noAccountTitle, renderParagraphs([text.noAccountMessage]));
}
