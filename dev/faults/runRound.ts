import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from 'date-fns';
import { toVenueDate } from '../../helpers/dates/venueTime';
import { runServerCli } from '../serverProcess';
import { ACTIONS, type ActionContext } from './actions';
import type { Cluster } from './cluster';
import { findLostWrites, findProcessorMismatches } from './externalInvariants';
import { createFamily } from './families';
import { FAULTS, NORMAL_PAYMENT } from './faults';
import { createRandom } from './random';
import { recover } from './recovery';
import { createRetryingClient } from './retryingClient';

const FAMILY_COUNT = 12;
const MAX_ACTIONS_PER_FAMILY = 1000;
const ACTION_INTERVAL_MS = 50;

/** Small enough to sell out, so that buyers compete for the seats that refunds and failures release. */
const SCARCE_SESSION_CAPACITY = 20;
const LARGE_SESSION_CAPACITY = 100_000;

async function runFamilyLoad(context: ActionContext, signal: AbortSignal): Promise<void> {
  for (let count = 0; count < MAX_ACTIONS_PER_FAMILY && !signal.aborted; count += 1) {
    await context.random.pick(ACTIONS)(context);
    await sleep(ACTION_INTERVAL_MS);
  }
}

async function prepareSessions({ backend: { venue, openSessionId } }: Cluster): Promise<string[]> {
  await venue.patch(`/venue/sessions/${openSessionId}`, { capacity: LARGE_SESSION_CAPACITY });
  const { data } = await venue.post<{ id: string }>('/venue/sessions', {
    date: toVenueDate(addDays(new Date(), 1)),
    startTime: '10:00',
    endTime: '13:00',
    capacity: SCARCE_SESSION_CAPACITY,
  });
  return [openSessionId, data.id];
}

async function checkRound(cluster: Cluster, acknowledgedIds: Set<string>): Promise<void> {
  const { backend } = cluster;
  await cluster.assertAlive();
  await runServerCli(backend.databaseUrl, ['check-invariants']);

  const problems = [...(await findProcessorMismatches(backend)), ...(await findLostWrites(backend, acknowledgedIds))];
  if (acknowledgedIds.size === 0) problems.push('The load completed no write');
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** Injects up to one fault of each kind under load, lets the servers recover, and throws on any violation. */
export async function runRound(cluster: Cluster, seed: string, faultCount: number): Promise<void> {
  const { backend, urls } = cluster;
  const sessionIds = await prepareSessions(cluster);
  const families = await Promise.all(Array.from({ length: FAMILY_COUNT }, () => createFamily(backend)));
  const acknowledgedIds = new Set<string>();
  const countsByResult = new Map<string, number>();
  backend.processor.defaultScript = NORMAL_PAYMENT;

  const loadController = new AbortController();
  const loads = families.map((family, index) => {
    const random = createRandom(`${seed}:family:${index}`);
    const sendAsParent = createRetryingClient({ urls, token: family.token }, random, countsByResult);
    const sendAsVenue = createRetryingClient({ urls, token: backend.venueApiKey }, random, countsByResult);
    const context = { family, sendAsParent, sendAsVenue, sessionIds, random, acknowledgedIds };
    return runFamilyLoad(context, loadController.signal);
  });

  async function injectFaults(): Promise<void> {
    const random = createRandom(`${seed}:faults`);
    const faults = random.shuffle(Object.entries(FAULTS)).slice(0, faultCount);
    console.log(`  faults: ${faults.map(([name]) => name).join(', ')}`);
    for (const [, injectFault] of faults) await injectFault(cluster, random);
  }
  await Promise.all([...loads, injectFaults().finally(() => loadController.abort())]);
  console.log(`  responses: ${JSON.stringify(Object.fromEntries(countsByResult))}`);

  console.log(`  recovered: ${JSON.stringify(await recover(backend))}`);
  await checkRound(cluster, acknowledgedIds);
}
