import type { AxiosInstance } from 'axios';
import { createApiClient } from './apiClient';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { DEV_SECRETS } from './environment';
import { createControlRouter } from './fakes/controlRouter';
import type { Mailbox } from './fakes/mailbox';
import type { ProcessorControl } from './fakes/processor/ProcessorControl';
import { startFakes } from './fakes/startFakes';
import { findFreePort, getListenHost, LOOPBACK_HOST } from './httpServers';
import { seedVenue } from './seedVenue';
import {
  runServerCli,
  startServerProcess,
  type ServerEnvironment,
  type ServerProcess,
  type ServerProcessOptions,
} from './serverProcess';

const ALL_SCOPES = ['gate', 'station', 'point-of-sale', 'back-office'];

interface BackendOptions extends ServerProcessOptions {
  databaseUrl: string;
  ports: { api: number; fakes: number; smtp: number };
  /** The address at which a browser reaches the server and the hosted card form. */
  publicHost?: string;
  environment?: Record<string, string>;
}

/** The real server on a real database, with the fakes around it and the sample venue in it. */
export interface Backend {
  databaseUrl: string;
  apiUrl: string;
  fakesUrl: string;
  /** Has every scope. */
  venueApiKey: string;
  venue: AxiosInstance;
  /** A session that is on sale and admits visitors now. */
  openSessionId: string;
  mailbox: Mailbox;
  processor: ProcessorControl;
  server: ServerProcess;
  /** With another PORT, this starts a further instance. */
  serverEnvironment: ServerEnvironment;
  stop(): Promise<void>;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, ports, publicHost = LOOPBACK_HOST } = options;
  const fakes = await startFakes(ports, publicHost);

  const serverEnvironment = {
    ...fakes.serverEnvironment,
    HASH_SECRET: DEV_SECRETS.HASH_SECRET,
    DATABASE_URL: databaseUrl,
    HOST: getListenHost(publicHost),
    PORT: String(ports.api),
    PUBLIC_URL: `http://${publicHost}:${ports.api}`,
    MAIL_FROM: 'Minikent <tickets@minikent.example>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    ...options.environment,
  };
  const server = await startServerProcess(serverEnvironment, options);

  const keyOutput = await runServerCli(databaseUrl, [
    'create-api-key',
    '--name',
    'Control page',
    '--scopes',
    ...ALL_SCOPES,
  ]);
  const { apiKey } = JSON.parse(keyOutput) as { apiKey: string };
  const venue = createApiClient(server.url, apiKey);
  const openSessionId = await seedVenue(venue, databaseUrl);
  fakes.app.use(createControlRouter(server.url, apiKey));

  const backend: Backend = {
    databaseUrl,
    apiUrl: server.url,
    fakesUrl: fakes.url,
    venueApiKey: apiKey,
    venue,
    openSessionId,
    mailbox: fakes.mailbox,
    processor: fakes.processor,
    server,
    serverEnvironment,
    async stop() {
      await backend.server.stop();
      await fakes.stop();
    },
  };
  return backend;
}

/** Starts a backend on free loopback ports and a new database, which `stop` drops. */
export async function startTemporaryBackend(
  options: Omit<BackendOptions, 'databaseUrl' | 'ports'> = {},
): Promise<Backend> {
  const databaseUrl = await createTemporaryDatabase();
  const ports = { api: await findFreePort(), fakes: 0, smtp: 0 };
  const backend = await startBackend({ ...options, databaseUrl, ports }).catch(async (error: unknown) => {
    await dropDatabase(databaseUrl);
    throw error;
  });

  const { stop } = backend;
  backend.stop = async () => {
    await stop();
    await dropDatabase(databaseUrl);
  };
  return backend;
}
