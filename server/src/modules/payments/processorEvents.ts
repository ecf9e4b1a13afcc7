import { timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { ApiError } from '../../common/ApiError.js';
import { idSchema } from '../../common/schemas.js';
import { hashSecret } from '../../common/secrets.js';
import type { Dependencies } from '../../dependencies.js';
import { findCharge } from './charges.js';
import { FORCED_LOOKUP_LIMIT, lookUpCharge } from './lookUpCharge.js';
import { getCallbackSignature } from './processorUrls.js';

/** A webhook only triggers a lookup. It is acknowledged after the commit, so a failed one is delivered again. */
export async function handleWebhook(
  dependencies: Dependencies,
  body: string,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const reference = dependencies.paymentProcessor.verifyWebhook(body, headers);
  if (reference === null) throw new ApiError('invalid_signature');

  const chargeId = idSchema.safeParse(reference).data;
  const charge = chargeId && (await findCharge(dependencies.database, chargeId));
  if (!charge) return;

  const payments = await lookUpCharge(dependencies, charge);
  if (!payments) throw new ApiError('processor_unavailable');
}

/** The browser's return proves no payment either. If the lookup fails here, the app's polling repeats it. */
export async function handleCallback(
  dependencies: Dependencies,
  { reference, signature }: { reference: string; signature: string },
): Promise<void> {
  // Hashing gives both values the equal length that timingSafeEqual requires.
  const expectedSignature = getCallbackSignature(dependencies.configuration, reference);
  if (!timingSafeEqual(Buffer.from(hashSecret(signature)), Buffer.from(hashSecret(expectedSignature)))) {
    throw new ApiError('invalid_signature');
  }

  const charge = await findCharge(dependencies.database, reference);
  if (charge?.status !== 'pending') return;

  await dependencies.rateLimiter.consume(FORCED_LOOKUP_LIMIT, reference);
  await lookUpCharge(dependencies, charge, { hasBrowserReturned: true });
}
