import { beforeAll, expect, it } from 'vitest';
import { publishUpdate } from '../../src/modules/live-updates/liveUpdate.js';
import { createFamily } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { openUpdateStream } from '../support/updateStream.js';
import { createAdult, createVenueClient } from '../support/users.js';
import { postToWristband, transferMino } from '../support/wallets.js';

const server = setUpTestServer();
let secondInstance;
let venue;

beforeAll(async () => {
  secondInstance = await server.startInstance();
  venue = await createVenueClient(server);
});

/** The adult sees only the first child, and listens on the instance that receives no writes. */
async function openAdultStream() {
  const family = await createFamily(server, { childBalances: [50, 50, 50] });
  const adult = await createAdult(server, family.familyId, { canViewChildIds: [family.children[0].id] });
  return { ...family, stream: await openUpdateStream(secondInstance.url, adult.token) };
}

it("delivers a posting on one instance to a parent's stream on another", async () => {
  const { owner, children } = await createFamily(server);
  const stream = await openUpdateStream(secondInstance.url, owner.token);

  await postToWristband(venue, children[0], { type: 'earn', amount: 10 });

  await expect.poll(() => stream.topics).toEqual(['wallets']);
});

it('delivers a transfer to an adult who sees one of the two children', async () => {
  const { owner, children, stream } = await openAdultStream();

  await transferMino(owner, children[1], children[0], 5);

  await expect.poll(() => stream.topics).toEqual(['wallets']);
});

it('delivers nothing about a hidden child', async () => {
  const { owner, children, familyId, stream } = await openAdultStream();

  await postToWristband(venue, children[1], { type: 'earn', amount: 10 });
  await transferMino(owner, children[1], children[2], 5);
  await owner.patch(`/members/${children[1].id}`, { name: 'Ece' });
  await venue.delete(`/venue/wristbands/${children[1].wristbandCode}`);
  await owner.delete(`/members/${children[1].id}?balanceTargetMemberId=${children[2].id}`);
  await owner.post('/members', { name: 'Can', birthDate: '2022-02-02' });
  // Updates arrive in commit order, so any earlier one would precede this marker.
  await publishUpdate(server.database, { type: 'family', familyId }, ['catalog']);

  await expect.poll(() => stream.topics).toEqual(['catalog']);
});
