import type { Transaction } from '../../db/database.js';
import { LEGAL_TEXT_VERSION } from '../privacy/legal/legalTextVersion.js';
import { CONSENT_PURPOSES, consentRecords } from './tables.js';

type Consents = Partial<Record<(typeof CONSENT_PURPOSES)[number], boolean>>;

/** Logs each consent in `consents` that differs from `previousConsents`. */
export async function recordConsents(
  transaction: Transaction,
  userId: string,
  { consents, previousConsents = {} }: { consents: Consents; previousConsents?: Consents },
  recordedAt: Date,
): Promise<void> {
  const records = CONSENT_PURPOSES.flatMap((purpose) => {
    const isGranted = consents[purpose];
    if (isGranted === undefined || isGranted === previousConsents[purpose]) return [];
    return [{ userId, purpose, isGranted, textVersion: LEGAL_TEXT_VERSION, recordedAt }];
  });
  if (records.length > 0) await transaction.insert(consentRecords).values(records);
}
