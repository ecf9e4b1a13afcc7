import { createSampleCatalog } from '../../../dev/sample-venue/createSampleCatalog';
import { parseInput } from '../../src/common/parseInput.js';
import { getVenueInterval } from '../../src/common/venueTime.js';
import { catalogTextSchema } from '../../src/modules/catalog/catalogFileSchema.js';
import { importCatalog } from '../../src/modules/catalog/importCatalog.js';
import { sessions } from '../../src/modules/sessions/tables.js';
import type { TestServer } from './testServer.js';

/** The Saturday after the test clock's start. */
export const VISIT_DATE = '2027-06-12';

/** The sample venue without sessions, and with the events of `VISIT_DATE` only. */
export function createTestCatalog(overrides = {}) {
  const catalog = structuredClone(createSampleCatalog(VISIT_DATE));
  return { ...catalog, sessions: [], events: catalog.events.filter(({ date }) => date === VISIT_DATE), ...overrides };
}

export async function importTestCatalog(server: TestServer, overrides = {}) {
  const catalog = createTestCatalog(overrides);
  await importCatalog(server.dependencies, parseInput(catalogTextSchema, JSON.stringify(catalog)));
  return catalog;
}

/** Inserts a session of 100 seats on `VISIT_DATE`, 10:00 to 14:00. `overrides` sets columns of the row. */
export async function createSession(server: TestServer, overrides = {}) {
  const values = { date: VISIT_DATE, startTime: '10:00', endTime: '14:00', capacity: 100, ...overrides };
  const [session] = await server.database
    .insert(sessions)
    .values({ ...getVenueInterval(values.date, values.startTime, values.endTime), ...values })
    .returning();
  return session;
}
