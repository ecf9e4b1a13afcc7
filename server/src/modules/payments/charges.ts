import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { charges, type Charge, type SavedCard } from './tables.js';

export const HOSTED_FORM_MINUTES = 30;

/** A saved-card charge that the processor still does not know after this long never reached it. */
const SAVED_CARD_CHARGE_MINUTES = 3;

/** Longer than a processor call may take, so that reconciliation leaves a running request alone. */
const FIRST_LOOKUP_DELAY_SECONDS = 15;

const insertChargeRow = definePreparedQuery('insert_charge', (database) =>
  database.insert(charges).values({
    id: sql.placeholder('id'),
    purpose: sql.placeholder('purpose'),
    method: sql.placeholder('method'),
    userId: sql.placeholder('userId'),
    amountKurus: sql.placeholder('amountKurus'),
    status: 'pending',
    cardBrand: sql.placeholder('cardBrand'),
    cardLast4: sql.placeholder('cardLast4'),
    createdAt: sql.placeholder('createdAt'),
    expiresAt: sql.placeholder('expiresAt'),
    nextLookupAt: sql.placeholder('nextLookupAt'),
  }),
);

interface NewCharge {
  purpose: Charge['purpose'];
  userId: string;
  amountKurus: number;
  /** Null for a payment on the hosted form. */
  card: SavedCard | null;
  now: Date;
}

/** Commit this before calling the processor: whatever happens next, reconciliation finds the row. */
export async function insertCharge(database: Database, { card, now, ...values }: NewCharge): Promise<Charge> {
  const charge: Charge = {
    ...values,
    id: randomUUID(),
    method: card ? 'saved_card' : 'hosted_form',
    status: 'pending',
    acceptedPaymentId: null,
    cardBrand: card?.brand ?? null,
    cardLast4: card?.last4 ?? null,
    paymentUrl: null,
    createdAt: now,
    expiresAt: addMinutes(now, card ? SAVED_CARD_CHARGE_MINUTES : HOSTED_FORM_MINUTES),
    nextLookupAt: addSeconds(now, FIRST_LOOKUP_DELAY_SECONDS),
    lastPolledAt: null,
  };
  await insertChargeRow(database, charge);
  return charge;
}

export async function findCharge(database: Database, chargeId: string): Promise<Charge | undefined> {
  const [charge] = await database.select().from(charges).where(eq(charges.id, chargeId));
  return charge;
}

/** For a charge whose request had no effect at the processor, so that no payment can follow. */
export async function closeUnsentCharge(database: Database, chargeId: string): Promise<void> {
  await database.update(charges).set({ status: 'failed', nextLookupAt: null }).where(eq(charges.id, chargeId));
}
