import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import type { Dependencies } from '../dependencies.js';

export interface Job {
  name: string;
  /** A crontab expression in UTC. Absent for jobs that only run when enqueued. */
  schedule?: string;
  run(dependencies: Dependencies, payload?: unknown): Promise<void>;
}

export interface QueuedJob<Payload> extends Job {
  /** Pass the write's transaction, so the job exists exactly when the write commits. */
  enqueue(database: Database, payload: Payload): Promise<void>;
}

const insertJob = definePreparedQuery('insert_job', (database) =>
  database
    .select({ id: sql`id` })
    .from(sql`graphile_worker.add_job(${sql.placeholder('name')}, ${sql.placeholder('payload')}::json)`),
);

/** A job that throws is retried with backoff, so `run` must be idempotent. Payloads hold no personal data. */
export function defineQueuedJob<Payload>(definition: {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}): QueuedJob<Payload> {
  return {
    name: definition.name,
    run: (dependencies, payload) => definition.run(dependencies, definition.payloadSchema.parse(payload)),
    async enqueue(database, payload) {
      await insertJob(database, { name: definition.name, payload: JSON.stringify(payload) });
    },
  };
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';
