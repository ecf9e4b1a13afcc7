import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { API_KEY_SCOPES } from '../../src/modules/api-keys/tables.js';
import { expectSuccess, inviteUser } from '../support/activeFamily.js';
import { signUpUser } from '../support/accounts.js';
import { VISIT_DATE } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';
import { createValidRequest, getPolicy, OPERATION_CASES, operations } from './operations.js';
import { createResources } from './resources.js';
import { sendOperation } from './sendOperation.js';

const server = setUpTestServer();
beforeEach(() => server.clock.set(`${VISIT_DATE}T07:00:00Z`));

const ALLOWED = 'allowed';
const REFUSAL_STATUSES = [400, 401, 403, 404];

const EXPECTATIONS_BY_POLICY = {
  anyUser: { restrictedAdult: ALLOWED, otherOwner: ALLOWED, removedMember: ALLOWED },
  anyParent: { restrictedAdult: 403, otherOwner: ALLOWED, removedMember: ALLOWED },
  hiddenResource: { restrictedAdult: 404, otherOwner: 404, removedMember: 404 },
  parentResource: { restrictedAdult: 403, otherOwner: 404, removedMember: 404 },
};

const createCaller = {
  restrictedAdult: async ({ adult }) => adult,
  async otherOwner() {
    const user = await signUpUser(server);
    await expectSuccess(user.post('/members', { name: 'Other Child', birthDate: '2019-01-01' }));
    return user;
  },
  async removedMember({ owner }) {
    const member = await inviteUser(server, owner, { role: 'owner' });
    await expectSuccess(owner.delete(`/members/${member.memberId}`));
    return member;
  },
};

function listOperations(policies) {
  return operations.filter((operation) => policies.includes(getPolicy(operation)));
}

function listPrivateValues({ hiddenChild, owner, pendingOrder }) {
  return [hiddenChild.id, hiddenChild.name, hiddenChild.wristbandCode, owner.email, owner.card.id, pendingOrder.id];
}

/** A business refusal, such as a 409, counts as allowed: the caller passed the access check. */
async function callOperation(operation, resources, caller?) {
  const { status, text } = await sendOperation(
    server.url,
    operation,
    caller?.token,
    createValidRequest(operation, resources),
  );
  return { outcome: status < 500 && !REFUSAL_STATUSES.includes(status) ? ALLOWED : status, text };
}

it('states a policy for exactly the operations of openapi.json', () => {
  expect(Object.keys(OPERATION_CASES).sort()).toEqual(operations.map(({ operationId }) => operationId).sort());
});

it('marks as public in openapi.json exactly the operations with the public policy', () => {
  expect(operations.filter((operation) => operation['x-access'] === 'public')).toEqual(listOperations(['public']));
});

describe.each(listOperations(Object.keys(EXPECTATIONS_BY_POLICY)))('$operationId', (operation) => {
  const expectations = EXPECTATIONS_BY_POLICY[getPolicy(operation)];
  let resources;
  beforeAll(async () => void (resources = await createResources(server)));

  it('refuses an anonymous caller', async () => {
    expect((await callOperation(operation, resources)).outcome).toBe(401);
  });

  it('refuses an API key', async () => {
    expect((await callOperation(operation, resources, await createVenueClient(server))).outcome).toBe(401);
  });

  it.each(Object.entries(expectations))(
    'answers %s with %s and no private data',
    async (callerName, expectedOutcome) => {
      // An allowed write can consume a single-use code, so it gets resources of its own.
      const isWrite = expectedOutcome === ALLOWED && operation.method !== 'get';
      const callResources = isWrite ? await createResources(server) : resources;

      const { outcome, text } = await callOperation(
        operation,
        callResources,
        await createCaller[callerName](callResources),
      );

      const sentText = JSON.stringify(createValidRequest(operation, callResources));
      const leakedValues = listPrivateValues(callResources).filter(
        (value) => text.includes(value) && !sentText.includes(value),
      );
      expect({ outcome, leakedValues }, text).toEqual({ outcome: expectedOutcome, leakedValues: [] });
    },
  );

  it('allows the owner', async () => {
    const { outcome, text } = await callOperation(operation, resources, resources.owner);

    expect(outcome, text).toBe(ALLOWED);
  });
});

describe.each(listOperations(API_KEY_SCOPES))('$operationId', (operation) => {
  const scope = getPolicy(operation);
  let resources;
  beforeAll(async () => void (resources = await createResources(server)));

  it('refuses an anonymous caller', async () => {
    expect((await callOperation(operation, resources)).outcome).toBe(401);
  });

  it("refuses a user's token", async () => {
    expect((await callOperation(operation, resources, resources.owner)).outcome).toBe(401);
  });

  it(`refuses a key with every scope but ${scope}`, async () => {
    const venue = await createVenueClient(
      server,
      API_KEY_SCOPES.filter((otherScope) => otherScope !== scope),
    );

    expect((await callOperation(operation, resources, venue)).outcome).toBe(403);
  });

  it(`allows a key with the ${scope} scope`, async () => {
    const { outcome, text } = await callOperation(operation, resources, await createVenueClient(server, [scope]));

    expect(outcome, text).toBe(ALLOWED);
  });
});
