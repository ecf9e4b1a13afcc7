import { eq } from 'drizzle-orm';
import { purchases } from '../../src/modules/purchases/tables.js';
import { createSavedCard } from './payments.js';
import type { TestServer } from './testServer.js';
import { createAdult, createOwner, createVenueClient } from './users.js';

export async function getQrPayload(payer): Promise<string> {
  return (await payer.post('/payment-codes')).body.qrPayload;
}

/** Returns a point-of-sale client. `charge` scans a fresh payment code of `payer`. */
export async function createPointOfSale(server: TestServer) {
  const client = await createVenueClient(server, ['point-of-sale']);
  const scan = (qrPayload: string, amountTRY: number, headers?) =>
    client.post('/venue/purchases', { qrPayload, amountTRY, merchantPoint: 'Square Café' }, headers);
  return {
    ...client,
    scan,
    charge: async (payer, amountTRY: number) => scan(await getQrPayload(payer), amountTRY),
    refund: (purchaseId: string) => client.post(`/venue/purchases/${purchaseId}/refund`),
  };
}

/** An owner with a saved card, an adult with a daily limit of ₺200, and a point of sale. */
export async function createPayingFamily(server: TestServer, { spendLimitDailyKurus = 20_000, hasCard = true } = {}) {
  const owner = await createOwner(server);
  const card = hasCard ? await createSavedCard(server, owner) : undefined;
  const adult = await createAdult(server, owner.familyId, { spendLimitDailyKurus });
  return { owner, adult, card, pointOfSale: await createPointOfSale(server) };
}

export async function getPurchaseRow(server: TestServer, purchaseId: string) {
  const [row] = await server.database.select().from(purchases).where(eq(purchases.id, purchaseId));
  return row;
}

/** Returns what the fake processor holds for a purchase. */
export async function listProcessorPayments(server: TestServer, purchaseId: string) {
  const { chargeId } = await getPurchaseRow(server, purchaseId);
  return chargeId ? server.processor.listPayments(chargeId) : [];
}
