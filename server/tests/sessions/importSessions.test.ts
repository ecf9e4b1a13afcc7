import { beforeEach, describe, expect, it } from 'vitest';
import { sessions } from '../../src/modules/sessions/tables.js';
import { createSession, createTestCatalog } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
const SCHEDULE = {
  firstDate: '2027-06-12',
  lastDate: '2027-06-12',
  startTime: '10:00',
  endTime: '13:00',
  capacity: 50,
};
let venue;
let user;

beforeEach(async () => {
  venue = await createVenueClient(server);
  user = await createUser(server);
  await server.database.delete(sessions);
});

function importSchedules(changesList, catalogOverrides = {}) {
  const schedules = changesList.map((changes) => ({ ...SCHEDULE, ...changes }));
  return venue.put('/venue/catalog', createTestCatalog({ sessions: schedules, ...catalogOverrides }));
}

async function importSoldSession() {
  await importSchedules([{}]);
  await server.database.update(sessions).set({ takenSeatCount: 10 });
}

async function listSessions() {
  return (await user.get('/sessions?date=2027-06-12')).body.items;
}

async function listSessionDates() {
  return (await user.get('/availability?month=2027-06')).body.items.map(({ date }) => date);
}

describe('recurring sessions', () => {
  it('fall on the listed weekdays, except the excluded dates', async () => {
    await importSchedules([{ lastDate: '2027-06-21', weekdays: ['sat', 'sun'], excludedDates: ['2027-06-13'] }]);

    expect(await listSessionDates()).toEqual(['2027-06-12', '2027-06-19', '2027-06-20']);
  });

  it('are not created in the past', async () => {
    const { body } = await importSchedules([{ firstDate: '2027-01-01', lastDate: '2027-06-08' }]);

    expect(body.createdSessionCount).toBe(2);
  });

  it('stay as they are when the same file is imported again', async () => {
    await importSoldSession();
    const sessionsBefore = await listSessions();

    await importSchedules([{}]);

    expect(await listSessions()).toEqual(sessionsBefore);
  });

  it('take a new capacity and keep their seats', async () => {
    await importSoldSession();

    await importSchedules([{ capacity: 10 }]);

    expect(await listSessions()).toMatchObject([{ capacity: 10, sold: 10 }]);
  });

  it('are withdrawn when omitted', async () => {
    await importSchedules([{}]);

    await importSchedules([]);

    expect(await listSessions()).toEqual([]);
  });

  it('return when scheduled again after a withdrawal', async () => {
    await importSchedules([{}]);
    await importSchedules([]);

    await importSchedules([{}]);

    expect(await listSessions()).toHaveLength(1);
  });

  it('stay cancelled after the back office has cancelled them', async () => {
    await importSchedules([{}]);
    await server.database.update(sessions).set({ cancelledAt: server.clock.now() });

    await importSchedules([{}]);

    expect(await listSessions()).toEqual([]);
  });

  it('leave a session from the venue API alone', async () => {
    await createSession(server);

    await importSchedules([]);

    expect(await listSessions()).toHaveLength(1);
  });

  it.each([
    ['a capacity below the seats sold', [{ capacity: 9 }], 'sessions.0.capacity'],
    ['a new end for a session with sold seats', [{ endTime: '12:00' }], 'sessions.0.endTime'],
    ['omitting a session with sold seats', [], 'sessions'],
    ['two sessions with the same start', [{}, { capacity: 20 }], 'sessions.1.startTime'],
    ['a reversed date range', [{ lastDate: '2027-06-11' }], 'sessions.0.lastDate'],
    ['a schedule that ends in a century', [{ lastDate: '2127-06-11' }], 'sessions.0.lastDate'],
  ])('refuse %s', async (_name, changesList, expectedPath) => {
    await importSoldSession();

    const { body } = await importSchedules(changesList);

    expect(body.details.fields[0].path).toBe(expectedPath);
  });

  it('roll back the whole catalog when one of them is refused', async () => {
    await importSoldSession();

    await importSchedules([{ capacity: 9 }], { activities: [], events: [] });

    expect((await user.get('/activities')).body.items).toHaveLength(24);
  });
});
