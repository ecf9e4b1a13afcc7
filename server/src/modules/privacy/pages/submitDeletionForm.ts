import { z } from 'zod';
import { ApiError } from '../../../common/ApiError.js';
import type { ErrorCode } from '../../../common/errorCatalog.js';
import type { Language } from '../../../common/localization.js';
import type { Dependencies } from '../../../dependencies.js';
import { emailCodeSchema, emailSchema } from '../../auth/credentialSchemas.js';
import { verifyEmailCode } from '../../auth/emailCodes.js';
import { findUserByEmail } from '../../auth/findUserByEmail.js';
import { sendEmailCode } from '../../auth/sendEmailCode.js';
import { deleteAccountWithCode } from '../deleteAccount.js';
import { getDeletionSummary } from '../getDeletionSummary.js';
import {
  renderCodePage,
  renderConfirmationPage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
} from './deletionPages.js';
import type { PageErrorName } from './pageText.js';

/** Accepts any typed text, so that a typo gets a page with a message instead of a JSON error. */
export const deletionFormSchema = z.object({
  step: z.enum(['email', 'code', 'confirmation']),
  email: z.string().max(254),
  code: z.string().max(64).default(''),
});

const PAGE_ERROR_NAMES: Partial<Record<ErrorCode, PageErrorName>> = {
  email_code_incorrect: 'incorrectCode',
  email_code_expired: 'expiredCode',
  rate_limited: 'rateLimited',
};

interface PageResponse {
  status: number;
  html: string;
}

function getPageErrorName(error: ApiError): PageErrorName {
  return PAGE_ERROR_NAMES[error.code] ?? 'unavailable';
}

async function submitEmail(dependencies: Dependencies, language: Language, email: string): Promise<PageResponse> {
  try {
    await sendEmailCode(dependencies, { email, language });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code !== 'email_code_already_sent') {
      return { status: error.status, html: renderEmailPage(language, email, getPageErrorName(error)) };
    }
  }
  return { status: 200, html: renderCodePage(language, email) };
}

/** Only the holder of the code learns whether the address has an account. */
async function submitCode(
  dependencies: Dependencies,
  language: Language,
  { email, code, isConfirmed }: { email: string; code: string; isConfirmed: boolean },
): Promise<string> {
  await verifyEmailCode(dependencies, email, code);
  const account = await findUserByEmail(dependencies.database, email);
  if (!account) return renderNoAccountPage(language);
  if (!isConfirmed)
    return renderConfirmationPage(language, { email, code }, await getDeletionSummary(dependencies, account.id));

  await deleteAccountWithCode(dependencies, account, code, 'web');
  return renderDeletedPage(language);
}

export async function submitDeletionForm(
  dependencies: Dependencies,
  language: Language,
  form: z.output<typeof deletionFormSchema>,
): Promise<PageResponse> {
  const email = emailSchema.safeParse(form.email).data;
  if (!email) return { status: 400, html: renderEmailPage(language, form.email, 'invalidEmail') };
  if (form.step === 'email') return submitEmail(dependencies, language, email);

  const code = emailCodeSchema.safeParse(form.code).data;
  if (!code) return { status: 400, html: renderCodePage(language, email, 'incorrectCode') };
  try {
    const html = await submitCode(dependencies, language, { email, code, isConfirmed: form.step === 'confirmation' });
    return { status: 200, html };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, html: renderCodePage(language, email, getPageErrorName(error)) };
  }
}
