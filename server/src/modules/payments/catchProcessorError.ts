import type { Logger } from '../../common/logger.js';
import { ProcessorError } from '../../integrations/payments/PaymentProcessor.js';

/** Returns a processor failure instead of throwing it: an outage is an expected result of every call. */
export async function catchProcessorError<Result>(
  logger: Logger,
  call: Promise<Result>,
): Promise<Result | ProcessorError> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof ProcessorError)) throw error;
    logger.warn({ error, outcome: error.outcome }, 'Card processor call failed');
    return error;
  }
}
