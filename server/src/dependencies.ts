import { systemClock, type Clock } from './common/clock.js';
import { createLogger, type Logger } from './common/logger.js';
import { createRateLimiter, type RateLimiter } from './common/rateLimiter.js';
import type { Configuration } from './configuration.js';
import { createDatabase, type PooledDatabase } from './db/database.js';
import type { Mailer } from './integrations/mail/Mailer.js';
import { createSmtpMailer } from './integrations/mail/smtpMailer.js';
import { createHttpPaymentProcessor } from './integrations/payments/httpPaymentProcessor.js';
import type { PaymentProcessor } from './integrations/payments/PaymentProcessor.js';
import { LiveUpdateHub } from './modules/live-updates/LiveUpdateHub.js';

/** All that the CLI provides. A use case that the CLI calls takes this instead of `Dependencies`. */
export interface DatabaseDependencies {
  database: PooledDatabase;
  clock: Clock;
}

export interface Dependencies extends DatabaseDependencies {
  configuration: Configuration;
  logger: Logger;
  mailer: Mailer;
  paymentProcessor: PaymentProcessor;
  rateLimiter: RateLimiter;
  liveUpdateHub: LiveUpdateHub;
}

export function createDependencies(configuration: Configuration): Dependencies {
  const logger = createLogger(configuration.LOG_LEVEL);
  const database = createDatabase(configuration, logger);
  return {
    configuration,
    logger,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    paymentProcessor: createHttpPaymentProcessor(configuration),
    rateLimiter: createRateLimiter(database.$client, configuration.HASH_SECRET),
    liveUpdateHub: new LiveUpdateHub(configuration.DATABASE_URL, logger),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  dependencies.mailer.close();
  await dependencies.liveUpdateHub.close();
  await dependencies.database.$client.end();
}
