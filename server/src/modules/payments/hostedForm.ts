import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { RateLimit } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import { ProcessorError } from '../../integrations/payments/PaymentProcessor.js';
import { users } from '../auth/tables.js';
import { catchProcessorError } from './catchProcessorError.js';
import { canSaveCard } from './paymentMethods.js';
import { getCallbackUrl, getWebhookUrl } from './processorUrls.js';
import { charges, type Charge } from './tables.js';

/** Per user. Keeps the hosted form from serving as a test bench for stolen card numbers. */
export const HOSTED_FORM_LIMIT: RateLimit = { name: 'hosted_form', maxCount: 15, windowSeconds: secondsInHour };

/** Returns the form's URL, or null when the processor gave none. Nobody can pay without the URL. */
export async function openHostedForm(
  dependencies: Dependencies,
  charge: Charge,
  userId: string,
): Promise<string | null> {
  const { configuration, database, logger, paymentProcessor, rateLimiter } = dependencies;
  const [user] = await database.select({ language: users.language }).from(users).where(eq(users.id, userId));
  const checkoutCardSaving = (await canSaveCard(database, userId)) ? 'optional' : 'disabled';

  const paymentUrl = await catchProcessorError(
    logger,
    paymentProcessor.createHostedForm({
      reference: charge.id,
      amountKurus: charge.amountKurus,
      language: user?.language ?? 'tr',
      cardSaving: charge.purpose === 'card_verification' ? 'required' : checkoutCardSaving,
      callbackUrl: getCallbackUrl(configuration, charge.id),
      webhookUrl: getWebhookUrl(configuration),
    }),
  );
  if (paymentUrl instanceof ProcessorError) {
    await rateLimiter.restore(HOSTED_FORM_LIMIT, userId);
    return null;
  }

  await database.update(charges).set({ paymentUrl }).where(eq(charges.id, charge.id));
  return paymentUrl;
}
