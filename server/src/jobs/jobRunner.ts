import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import { describeError } from '../common/logger.js';
import { createPool } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import { serverModules } from '../modules/serverModules.js';
import type { Job } from './defineJob.js';

const JOB_CONCURRENCY = 4;
const QUEUE_POOL_SIZE = 4;
const RESULT_BATCH_DELAY_MS = 50;
const RESTART_DELAY_MS = 1000;

const jobs = serverModules.flatMap((serverModule) => serverModule.jobs ?? []);

function createTask(dependencies: Dependencies, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(dependencies, payload);
    } catch (error) {
      dependencies.logger.error({ error, job: job.name }, 'Job failed');
      // The queue stores this message in the job's row.
      throw new Error(describeError(error));
    }
  };
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error' || level === 'warning') dependencies.logger.warn(message);
    }),
  };
}

function startRunner(dependencies: Dependencies, pgPool: pg.Pool): Promise<Runner> {
  // A scheduled job is not retried (max=1): its next run does the same work.
  const crontab = jobs.flatMap((job) => (job.schedule ? [`${job.schedule} ${job.name} ?max=1&priority=-1`] : []));
  // Without batching, a connection lost while recording a job's result is an unhandled rejection that ends the process.
  const preset = { worker: { completeJobBatchDelay: RESULT_BATCH_DELAY_MS, failJobBatchDelay: RESULT_BATCH_DELAY_MS } };
  return run({ ...createRunnerOptions(dependencies), pgPool, crontab: crontab.join('\n'), preset });
}

/** A runner stops itself when it cannot record a job's result, so this starts another until `signal` aborts. */
async function keepRunnerAlive(dependencies: Dependencies, pgPool: pg.Pool, signal: AbortSignal): Promise<void> {
  const stopRequest = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(dependencies, pgPool);
      await Promise.race([runner.promise, stopRequest]);
      if (signal.aborted) return await runner.stop();
      dependencies.logger.warn('Job runner stopped; restarting');
    } catch (error) {
      dependencies.logger.error({ error }, 'Job runner failed');
    }
    await Promise.race([sleep(RESTART_DELAY_MS), stopRequest]);
  }
}

export function startJobRunner(dependencies: Dependencies): { stop(): Promise<void> } {
  const pgPool = createPool(
    { ...dependencies.configuration, DATABASE_POOL_SIZE: QUEUE_POOL_SIZE },
    dependencies.logger,
  );
  const stopController = new AbortController();
  const stopped = keepRunnerAlive(dependencies, pgPool, stopController.signal);

  return {
    async stop() {
      stopController.abort();
      await stopped;
      await pgPool.end();
    },
  };
}
