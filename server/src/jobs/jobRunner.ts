import { Logger as WorkerLogger, run, type RunnerOptions, type Task } from 'graphile-worker';
import { describeError } from '../common/logger.js';
import { createPool } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import { serverModules } from '../modules/serverModules.js';
import type { Job } from './defineJob.js';

const JOB_CONCURRENCY = 4;
const QUEUE_POOL_SIZE = 4;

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

export async function startJobRunner(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool(
    { ...dependencies.configuration, DATABASE_POOL_SIZE: QUEUE_POOL_SIZE },
    dependencies.logger,
  );
  // A scheduled job is not retried (max=1): its next run does the same work.
  const crontab = jobs.flatMap((job) => (job.schedule ? [`${job.schedule} ${job.name} ?max=1&priority=-1`] : []));
  const runner = await run({ ...createRunnerOptions(dependencies), pgPool, crontab: crontab.join('\n') });

  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
