import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases';
import { DEV_SECRETS } from '../../../dev/environment';
import { readConfiguration } from '../../src/configuration.js';
import { closeDependencies, createDependencies, type Dependencies } from '../../src/dependencies.js';
import { startHttpServer } from '../../src/http/httpServer.js';
import type { Email } from '../../src/integrations/mail/Mailer.js';
import { createRunnerOptions } from '../../src/jobs/jobRunner.js';
import { createApiClient } from './apiClient.js';
import { startTestProcessor } from './testProcessor.js';
import { createTestClock, START_TIME } from './testClock.js';

/**
 * Runs a server on a database of its own for the tests of one file. The clock, `sentEmails` and the scripts of the fake
 * `processor` reset before each test.
 * Jobs run only when a test calls `runQueuedJobs()` or `job.run(server.dependencies)`.
 */
export function setUpTestServer(environment = {}) {
  const cleanUpCallbacks = [];
  const sentEmails: Email[] = [];
  const clock = createTestClock();
  const mailer = { send: async (email) => void sentEmails.push(email), close() {} };

  /** Starts an instance on this file's database. */
  async function startInstance(instanceEnvironment = {}) {
    const configuration = readConfiguration({
      ...DEV_SECRETS,
      DATABASE_URL: server.databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'tickets@minikent.example',
      PROCESSOR_URL: server.processorUrl,
      LOG_LEVEL: 'error',
      ...environment,
      ...instanceEnvironment,
    });
    const dependencies = { ...createDependencies(configuration), clock, mailer };
    const httpServer = await startHttpServer(dependencies);
    configuration.PUBLIC_URL = `http://127.0.0.1:${httpServer.port}`;
    cleanUpCallbacks.push(() => closeDependencies(dependencies), httpServer.stop);
    return { url: configuration.PUBLIC_URL, dependencies };
  }

  const server = {
    databaseUrl: '',
    url: '',
    processorUrl: '',
    processor: undefined as Awaited<ReturnType<typeof startTestProcessor>>['control'],
    dependencies: undefined as Dependencies,
    database: undefined as Dependencies['database'],
    anonymous: undefined as ReturnType<typeof createApiClient>,
    clock,
    sentEmails,
    startInstance,
    runQueuedJobs: () =>
      runOnce({ ...createRunnerOptions(server.dependencies), concurrency: 1, pgPool: server.database.$client }),
  };

  beforeAll(async () => {
    server.databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
    cleanUpCallbacks.push(() => dropDatabase(server.databaseUrl));
    const processor = await startTestProcessor();
    cleanUpCallbacks.push(processor.stop);
    Object.assign(server, { processor: processor.control, processorUrl: processor.url });
    const { url, dependencies } = await startInstance();
    Object.assign(server, { url, dependencies, database: dependencies.database, anonymous: createApiClient(url) });
  });

  beforeEach(() => {
    clock.set(START_TIME);
    sentEmails.length = 0;
    server.processor.resetScripts();
  });

  afterAll(async () => {
    for (const cleanUp of cleanUpCallbacks.toReversed()) await cleanUp();
  });

  return server;
}

export type TestServer = ReturnType<typeof setUpTestServer>;
