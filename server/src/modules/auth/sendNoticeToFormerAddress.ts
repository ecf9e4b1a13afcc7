import type { Language, Localized } from '../../common/localization.js';
import type { Dependencies } from '../../dependencies.js';
import type { EmailContent } from '../notifications/emailJob.js';

/**
 * For an address that no account holds any more, and that the job queue therefore may not store. It makes one attempt
 * and does not delay the response.
 */
export function sendNoticeToFormerAddress(
  { mailer, logger }: Dependencies,
  { email, language }: { email: string; language: Language },
  content: Localized<EmailContent>,
): void {
  mailer
    .send({ to: email, ...content[language] })
    .catch((error: unknown) => logger.error({ error }, 'Sending a notice to a former address failed'));
}
