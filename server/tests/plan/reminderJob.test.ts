import { beforeEach, expect, it } from 'vitest';
import { planReminderJob } from '../../src/modules/plan/reminderJob.js';
import { importTestCatalog, VISIT_DATE } from '../support/catalog.js';
import { createFamily } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createOwner } from '../support/users.js';

const server = setUpTestServer();
const PLAN_PATH = `/plan?date=${VISIT_DATE}`;
const FIRE_STATION = { refType: 'activity', refId: 'fire-station', startTime: '10:20' };
const PARADE = { refType: 'event', refId: `city-parade-${VISIT_DATE}` };

beforeEach(() => importTestCatalog(server));

async function createOwnerWithPlan(items) {
  const owner = await createOwner(server);
  const { body } = await owner.put(PLAN_PATH, { version: 0, items });
  return { ...owner, items: body.items };
}

function runJobAt(time: string, date = VISIT_DATE) {
  server.clock.set(`${date}T${time}+03:00`);
  return planReminderJob.run(server.dependencies);
}

async function listReminders(user) {
  return (await user.get('/notifications')).body.items;
}

it('puts a reminder that links to its item in the inbox, although alerts are off', async () => {
  const owner = await createOwnerWithPlan([FIRE_STATION]);

  await runJobAt('10:10');

  expect(await listReminders(owner)).toMatchObject([
    { kind: 'reminder', title: 'Up next: Fire Station', link: `plan/2027-06-12?planItemId=${owner.items[0].id}` },
  ]);
});

it.each([
  ['10:09:59', 0],
  ['10:17', 1],
  ['10:21', 0],
])('at %s sends %i reminders for an item at 10:20', async (time, expectedCount) => {
  const owner = await createOwnerWithPlan([FIRE_STATION]);

  await runJobAt(time);

  expect(await listReminders(owner)).toHaveLength(expectedCount);
});

it('sends a reminder once, however often the job runs', async () => {
  const owner = await createOwnerWithPlan([PARADE]);

  await Promise.all([runJobAt('11:50'), runJobAt('11:50')]);
  await runJobAt('11:51');

  expect(await listReminders(owner)).toHaveLength(1);
});

it('reminds again after an item has moved', async () => {
  const owner = await createOwnerWithPlan([FIRE_STATION]);
  await runJobAt('10:10');
  await owner.put(PLAN_PATH, { version: 1, items: [{ ...owner.items[0], startTime: '10:50' }] });

  await runJobAt('10:40');

  expect(await listReminders(owner)).toHaveLength(2);
});

it('sends one reminder for siblings who go together', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [0, 0] });
  await owner.put(PLAN_PATH, { version: 0, items: children.map(({ id }) => ({ ...FIRE_STATION, memberId: id })) });

  await runJobAt('10:10');

  expect(await listReminders(owner)).toHaveLength(1);
});

it('reminds only the adults who may see the child', async () => {
  const { owner, children, familyId } = await createFamily(server);
  const allowedAdult = await createAdult(server, familyId, { canViewChildIds: [children[0].id] });
  const restrictedAdult = await createAdult(server, familyId);
  await owner.put(PLAN_PATH, { version: 0, items: [{ ...FIRE_STATION, memberId: children[0].id }] });

  await runJobAt('10:10');

  expect(await listReminders(allowedAdult)).toHaveLength(1);
  expect(await listReminders(restrictedAdult)).toEqual([]);
});

it('skips a withdrawn event', async () => {
  const owner = await createOwnerWithPlan([PARADE]);
  await importTestCatalog(server, { events: [] });

  await runJobAt('11:50');

  expect(await listReminders(owner)).toEqual([]);
});

it('reminds before midnight of an item just after it', async () => {
  const owner = await createOwnerWithPlan([{ ...FIRE_STATION, startTime: '00:05' }]);

  await runJobAt('23:55', '2027-06-11');

  expect(await listReminders(owner)).toHaveLength(1);
});
