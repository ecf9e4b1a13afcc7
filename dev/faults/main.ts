import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startCluster } from './cluster';
import { FAULTS } from './faults';
import { runRound } from './runRound';

const FAULT_KIND_COUNT = Object.keys(FAULTS).length;
const MAX_FAULT_COUNT = 500;

function readOptions(): { faultCount: number; seed: string } {
  const { values } = parseArgs({
    options: {
      'fault-count': { type: 'string', default: String(FAULT_KIND_COUNT) },
      seed: { type: 'string', default: '1' },
    },
  });
  const faultCount = Number(values['fault-count']);
  if (!Number.isInteger(faultCount) || faultCount < 1 || faultCount > MAX_FAULT_COUNT) {
    throw new RangeError(`--fault-count=${values['fault-count']}: expected an integer from 1 to ${MAX_FAULT_COUNT}`);
  }
  return { faultCount, seed: values.seed };
}

async function runFaultTest(): Promise<void> {
  const { faultCount, seed } = readOptions();
  const logDirectory = mkdtempSync(path.join(tmpdir(), 'minikent-faults-'));
  console.log(`faultCount=${faultCount} seed=${seed}; after a failure the server log stays in ${logDirectory}`);

  const cluster = await startCluster(openSync(path.join(logDirectory, 'server.log'), 'a'));
  try {
    const roundCount = Math.ceil(faultCount / FAULT_KIND_COUNT);
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
      console.log(`Round ${roundIndex + 1} of ${roundCount}`);
      await runRound(cluster, `${seed}:${roundIndex}`, faultCount - roundIndex * FAULT_KIND_COUNT);
    }
  } finally {
    await cluster.stop();
  }

  const payments = cluster.backend.processor.listPayments().filter(({ status }) => status === 'succeeded');
  const refundCount = payments.filter((payment) => payment.refundCount > 0).length;
  console.log(`All invariants hold after ${faultCount} faults, ${payments.length} payments and ${refundCount} refunds`);
  rmSync(logDirectory, { recursive: true });
}

runFaultTest().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
