import type { Dependencies } from '../../dependencies.js';
import { ProcessorError } from '../../integrations/payments/PaymentProcessor.js';
import { catchProcessorError } from './catchProcessorError.js';
import { getWebhookUrl } from './processorUrls.js';
import { settleCharge } from './settleCharge.js';
import type { Charge, SavedCard } from './tables.js';

/**
 * Sends a committed charge, once, and settles it if the processor answers. After `not_sent` no payment can follow and
 * the caller undoes its own row and calls `closeUnsentCharge`. After `unknown`, a webhook, a poll or reconciliation settles the charge.
 */
export async function chargeSavedCard(
  dependencies: Dependencies,
  charge: Charge,
  card: SavedCard,
): Promise<'sent' | 'not_sent' | 'unknown'> {
  const { configuration, logger, paymentProcessor } = dependencies;
  const result = await catchProcessorError(
    logger,
    paymentProcessor.chargeStoredCard({
      reference: charge.id,
      amountKurus: charge.amountKurus,
      cardToken: card.token,
      webhookUrl: getWebhookUrl(configuration),
    }),
  );

  if (result instanceof ProcessorError) return result.outcome === 'unknown' ? 'unknown' : 'not_sent';

  await settleCharge(dependencies, charge, { payments: [result] });
  return 'sent';
}
