import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/jobRunner.js';
import { unlockStaleJobsJob } from '../../src/modules/maintenance/unlockStaleJobsJob.js';
import { emailJob } from '../../src/modules/notifications/emailJob.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

async function enqueueEmail(subject: string) {
  const content = { subject, paragraphs: [] };
  await emailJob.enqueue(server.database, {
    userId: (await createUser(server)).id,
    content: { tr: content, en: content },
  });
}

const listSentSubjects = () => server.sentEmails.map(({ subject }) => subject);

it('runs a job that a killed instance has held for 10 minutes, but not one that is still running', async () => {
  for (const [subject, lockAge] of [
    ['Stale', '11 minutes'],
    ['Running', '1 minute'],
  ]) {
    await enqueueEmail(subject);
    await server.database.execute(sql`
      UPDATE graphile_worker._private_jobs SET locked_by = ${subject}, locked_at = now() - ${lockAge}::interval
      WHERE locked_by IS NULL`);
  }

  await unlockStaleJobsJob.run(server.dependencies);
  await server.runQueuedJobs();

  expect(listSentSubjects()).toEqual(['Stale']);
});

it("keeps running jobs after the connection is lost while it records a job's result", async () => {
  await server.database.execute(sql`
    CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
    CREATE TRIGGER injected_fault BEFORE DELETE ON graphile_worker._private_jobs EXECUTE FUNCTION terminate_connection()`);
  const logWarning = vi.spyOn(server.dependencies.logger, 'warn');
  const jobRunner = startJobRunner(server.dependencies);
  onTestFinished(() => jobRunner.stop());
  await enqueueEmail('Before');
  await expect.poll(() => logWarning).toHaveBeenCalledWith('Job runner stopped; restarting');
  await server.database.execute(sql`DROP TRIGGER injected_fault ON graphile_worker._private_jobs`);

  await enqueueEmail('After');

  await expect.poll(listSentSubjects).toContain('After');
});
