import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/common/venueTime.js';
import { exportPlanData } from '../../src/modules/plan/exportData.js';
import { purgePlansJob } from '../../src/modules/plan/purgeJob.js';
import { createTestCatalog, importTestCatalog, VISIT_DATE } from '../support/catalog.js';
import { createFamily } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { openUpdateStream } from '../support/updateStream.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();
const PLAN_PATH = `/plan?date=${VISIT_DATE}`;
const FIRE_STATION = { refType: 'activity', refId: 'fire-station', startTime: '10:20' };
const PIZZERIA = { refType: 'activity', refId: 'pizzeria', startTime: '11:00' };
const PARADE = { refType: 'event', refId: `city-parade-${VISIT_DATE}` };

beforeEach(() => importTestCatalog(server));

function savePlan(user, items, { version = 0, date = VISIT_DATE } = {}) {
  return user.put(`/plan?date=${date}`, { version, items });
}

async function listRefIds(user) {
  const { body } = await user.get(PLAN_PATH);
  return body.items.map((item) => item.refId);
}

describe('saving a plan', () => {
  it('starts empty at version 0', async () => {
    const user = await createUser(server);

    expect((await user.get(PLAN_PATH)).body).toEqual({ date: VISIT_DATE, version: 0, items: [] });
  });

  it('creates the family with the first item', async () => {
    const user = await createUser(server);

    await savePlan(user, [FIRE_STATION]);

    expect(await listRefIds(user)).toEqual(['fire-station']);
  });

  it("derives an item's interval from the catalog, in venue time", async () => {
    const { body } = await savePlan(await createOwner(server), [FIRE_STATION]);

    expect(body.items[0]).toMatchObject({
      endTime: '10:45',
      startsAt: '2027-06-12T07:20:00.000Z',
      endsAt: '2027-06-12T07:45:00.000Z',
      title: { tr: 'İtfaiye', en: 'Fire Station' },
    });
  });

  it('orders items by start time', async () => {
    const owner = await createOwner(server);

    await savePlan(owner, [PARADE, PIZZERIA, FIRE_STATION]);

    expect(await listRefIds(owner)).toEqual(['fire-station', 'pizzeria', PARADE.refId]);
  });

  it('accepts overlapping items for one child', async () => {
    const { owner, children } = await createFamily(server);
    const memberId = children[0].id;

    const response = await savePlan(owner, [
      { ...FIRE_STATION, memberId },
      { ...PIZZERIA, startTime: '10:30', memberId },
    ]);

    expect(response.status).toBe(200);
  });

  it('lets two families use the same item id', async () => {
    const item = { ...FIRE_STATION, id: randomUUID() };
    await savePlan(await createOwner(server), [item]);

    expect((await savePlan(await createOwner(server), [item])).body.items[0].id).toBe(item.id);
  });

  it("sends a live update to the family's adults", async () => {
    const owner = await createOwner(server);
    const stream = await openUpdateStream(server.url, (await createAdult(server, owner.familyId)).token);

    await savePlan(owner, [FIRE_STATION]);

    await expect.poll(() => stream.topics).toContain('plan');
  });
});

describe('versions', () => {
  it('refuses a stale version and keeps the stored plan', async () => {
    const owner = await createOwner(server);
    await savePlan(owner, [FIRE_STATION]);

    const response = await savePlan(owner, [PIZZERIA]);

    expect([response.status, response.body.code]).toEqual([409, 'plan_version_conflict']);
    expect(await listRefIds(owner)).toEqual(['fire-station']);
  });

  it('accepts exactly one of several concurrent saves', async () => {
    const user = await createUser(server);

    const responses = await Promise.all([FIRE_STATION, PIZZERIA, PARADE].map((item) => savePlan(user, [item])));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('keeps counting after the last item is removed', async () => {
    const owner = await createOwner(server);
    await savePlan(owner, [FIRE_STATION]);

    await savePlan(owner, [], { version: 1 });

    expect((await owner.get('/plan/upcoming')).body.items).toEqual([{ date: VISIT_DATE, version: 2, items: [] }]);
  });
});

describe('dates', () => {
  it.each([
    ['2027-06-12T20:59:00Z', 200],
    ['2027-06-12T21:00:00Z', 422],
  ])('answers a save for 12 June at %s with %i', async (instant, expectedStatus) => {
    const owner = await createOwner(server);
    server.clock.set(instant);

    expect((await savePlan(owner, [FIRE_STATION])).status).toBe(expectedStatus);
  });

  it('keeps a past plan readable, but out of the upcoming list', async () => {
    const owner = await createOwner(server);
    await savePlan(owner, [FIRE_STATION]);

    server.clock.advance({ days: 6 });

    expect(await listRefIds(owner)).toEqual(['fire-station']);
    expect((await owner.get('/plan/upcoming')).body.items).toEqual([]);
  });

  it('refuses a date more than a year ahead', async () => {
    const response = await savePlan(await createOwner(server), [FIRE_STATION], { date: '2028-06-08' });

    expect(response.body.code).toBe('plan_date_too_far');
  });

  it.each([
    ['2028-06-11T09:00:00Z', ['fire-station']],
    ['2028-06-12T09:00:00Z', []],
  ])('after a purge at %s holds %j', async (instant, expectedRefIds) => {
    const owner = await createOwner(server);
    await savePlan(owner, [FIRE_STATION]);

    await purgePlansJob.run({ ...server.dependencies, clock: { now: () => new Date(instant) } });

    expect(await listRefIds(owner)).toEqual(expectedRefIds);
  });
});

describe('access', () => {
  async function createRestrictedAdult() {
    const { owner, children } = await createFamily(server, { childBalances: [0, 0] });
    await savePlan(owner, [
      { ...FIRE_STATION, memberId: children[0].id },
      { ...PIZZERIA, memberId: children[1].id },
      PARADE,
    ]);
    const canViewChildIds = [children[0].id];
    return { ...(await createAdult(server, owner.familyId, { canViewChildIds })), canViewChildIds };
  }

  it('hides the items of a child that an adult may not see', async () => {
    expect(await listRefIds(await createRestrictedAdult())).toEqual(['fire-station', PARADE.refId]);
  });

  it("leaves hidden items out of an adult's export", async () => {
    const adult = await createRestrictedAdult();

    const { plans } = await exportPlanData(server.database, { membership: { ...adult, role: 'adult' } });

    expect(plans[0].items.map((item) => item.refId)).toEqual(['fire-station', PARADE.refId]);
  });

  it('refuses an edit by an adult', async () => {
    expect((await savePlan(await createRestrictedAdult(), [], { version: 1 })).status).toBe(403);
  });

  it("refuses another family's child", async () => {
    const { children } = await createFamily(server);

    const response = await savePlan(await createOwner(server), [{ ...FIRE_STATION, memberId: children[0].id }]);

    expect(response.status).toBe(404);
  });

  it('removes the items of a removed child', async () => {
    const { owner, children } = await createFamily(server);
    await savePlan(owner, [{ ...FIRE_STATION, memberId: children[0].id }, PIZZERIA]);

    await owner.delete(`/members/${children[0].id}`);

    expect(await listRefIds(owner)).toEqual(['pizzeria']);
  });

  it('answers an edit from before the removal of a child with a version conflict', async () => {
    const { owner, children } = await createFamily(server);
    const items = [{ ...FIRE_STATION, memberId: children[0].id }];
    const { body: plan } = await savePlan(owner, items);
    await owner.delete(`/members/${children[0].id}`);

    const response = await owner.put(`/plan?date=${plan.date}`, { version: plan.version, items });

    expect(response.body.code).toBe('plan_version_conflict');
  });
});

describe('catalog changes', () => {
  async function createPlanWithParade() {
    const owner = await createOwner(server);
    await savePlan(owner, [PARADE]);
    return owner;
  }

  it.each([
    ['an unknown activity', { ...FIRE_STATION, refId: 'unknown' }, VISIT_DATE],
    ['an event of another date', PARADE, '2027-06-13'],
  ])('refuses %s', async (_name, item, date) => {
    expect((await savePlan(await createOwner(server), [item], { date })).body.code).toBe('plan_item_unavailable');
  });

  it('follows an event to its new time', async () => {
    const owner = await createPlanWithParade();

    await importTestCatalog(server, {
      events: createTestCatalog().events.map((event) => ({ ...event, start: '16:00', end: '16:20' })),
    });

    expect((await owner.get(PLAN_PATH)).body.items[0].startTime).toBe('16:00');
  });

  it('keeps a plan editable after its event is withdrawn, and marks the event', async () => {
    const owner = await createPlanWithParade();
    await importTestCatalog(server, { events: [] });

    const { body } = await savePlan(owner, [FIRE_STATION, PARADE], { version: 1 });

    expect(body.items.map((item) => item.isAvailable)).toEqual([true, false]);
  });
});

describe('limits', () => {
  it.each([
    ['201 items', Array(201).fill(FIRE_STATION)],
    ['a repeated id', Array(2).fill({ ...FIRE_STATION, id: randomUUID() })],
    ['an activity without a start time', [{ refType: 'activity', refId: 'pizzeria' }]],
  ])('refuses %s', async (_name, items) => {
    expect((await savePlan(await createOwner(server), items)).body.code).toBe('validation_failed');
  });

  it('refuses more than 600 upcoming items', async () => {
    const owner = await createOwner(server);
    for (const dayCount of [1, 2, 3]) {
      await savePlan(owner, Array(200).fill(FIRE_STATION), { date: addCalendarDays(VISIT_DATE, dayCount) });
    }

    expect((await savePlan(owner, [PIZZERIA])).body.code).toBe('plan_item_limit_reached');
  });
});
