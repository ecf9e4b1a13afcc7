import { createActiveFamily, expectSuccess } from '../support/activeFamily.js';
import { createEmailAddress, requestCode } from '../support/accounts.js';
import { importTestCatalog } from '../support/catalog.js';
import { getQrPayload } from '../support/purchases.js';
import type { TestServer } from '../support/testServer.js';

/** A family with one resource of every kind. `hiddenChild` is hidden from the family's adult. */
export async function createResources(server: TestServer) {
  // The import withdraws what an earlier test published, and restores what it withdrew.
  const catalog = await importTestCatalog(server);
  const family = await createActiveFamily(server, catalog);
  const { owner } = family;
  const getFirstItem = async (path) => (await expectSuccess(owner.get(path))).items[0];
  const newEmail = createEmailAddress();

  return {
    ...family,
    catalog,
    visibleChild: family.children[0],
    hiddenChild: family.children[1],
    invite: await getFirstItem('/invites'),
    purchase: await getFirstItem(`/purchases?memberId=${(await owner.get('/me')).body.memberId}`),
    notification: await getFirstItem('/notifications'),
    cardVerification: await expectSuccess(owner.post('/payment-methods')),
    paymentQrPayload: await getQrPayload(owner),
    newEmail,
    newEmailCode: await requestCode(server, newEmail),
  };
}
