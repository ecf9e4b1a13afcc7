import type { Backend } from '../backend';
import { runSql } from '../databases';
import { waitUntil } from '../waitUntil';

const RECOVERY_TIMEOUT_MS = 120_000;

/** Stands in for an hour of waiting: every deadline of unfinished work moves that far into the past. */
const SKIP_ONE_HOUR_SQL = `
  UPDATE orders SET expires_at = expires_at - interval '1 hour' WHERE status IN ('draft', 'pending');
  UPDATE charges SET expires_at = expires_at - interval '1 hour', next_lookup_at = next_lookup_at - interval '1 hour'
    WHERE next_lookup_at IS NOT NULL;
  UPDATE refunds SET next_attempt_at = next_attempt_at - interval '1 hour' WHERE status = 'pending';
  UPDATE purchases SET created_at = created_at - interval '1 hour' WHERE status = 'authorized';
  UPDATE graphile_worker._private_jobs SET run_at = now(), locked_at = locked_at - interval '1 hour';`;

const RUN_SCHEDULED_JOBS_SQL = `
  SELECT graphile_worker.add_job(identifier) FROM graphile_worker._private_known_crontabs`;

/** A scheduled job that failed has no attempt left and stays in the queue; its next run does the work. */
const COUNT_UNFINISHED_WORK_SQL = `
  SELECT (SELECT count(*) FROM orders WHERE status = 'pending')::int AS pending_orders,
    (SELECT count(*) FROM purchases WHERE status = 'authorized')::int AS authorized_purchases,
    (SELECT count(*) FROM charges WHERE next_lookup_at IS NOT NULL OR status = 'needs_review')::int AS open_charges,
    (SELECT count(*) FROM refunds WHERE status <> 'succeeded')::int AS open_refunds,
    (SELECT count(*) FROM graphile_worker.jobs WHERE attempts < max_attempts)::int AS queued_jobs`;

async function countUnfinishedWork(databaseUrl: string): Promise<Record<string, number>> {
  const [counts = {}] = await runSql<Record<string, number>>(databaseUrl, COUNT_UNFINISHED_WORK_SQL);
  return counts;
}

/** Lets the servers' own jobs finish whatever the faults interrupted. Returns what was unfinished beforehand. */
export async function recover({ databaseUrl, processor }: Backend): Promise<Record<string, number>> {
  processor.resetScripts();
  await waitUntil('the processor has decided every payment', () =>
    processor.listPayments().every(({ status }) => status !== 'pending'),
  );
  await waitUntil('no job is ready to run', async () => {
    const readyJobs = await runSql(
      databaseUrl,
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NULL AND run_at <= now() AND attempts < max_attempts',
    );
    return readyJobs.length === 0;
  });

  const initialCounts = await countUnfinishedWork(databaseUrl);
  await runSql(databaseUrl, SKIP_ONE_HOUR_SQL);
  await runSql(databaseUrl, RUN_SCHEDULED_JOBS_SQL);

  const isFinished = async (): Promise<boolean> =>
    Object.values(await countUnfinishedWork(databaseUrl)).every((count) => count === 0);
  await waitUntil('recovery has finished', isFinished, RECOVERY_TIMEOUT_MS).catch(async (error: unknown) => {
    throw new Error(`Unfinished work: ${JSON.stringify(await countUnfinishedWork(databaseUrl))}`, { cause: error });
  });
  return initialCounts;
}
