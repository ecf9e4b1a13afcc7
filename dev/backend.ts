import type { AxiosInstance } from 'axios';
import express from 'express';
import { createApiClient } from './apiClient';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { DEV_SECRETS } from './environment';
import { createControlRouter } from './fakes/controlRouter';
import { startMailbox, type Mailbox } from './fakes/mailbox';
import { createFakeProcessor } from './fakes/processor/createFakeProcessor';
import type { ProcessorControl } from './fakes/processor/ProcessorControl';
import { findFreePort, LOOPBACK_HOST, startListening } from './httpServers';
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
  const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';

  const mailbox = await startMailbox(ports.smtp);
  const fakesApp = express();
  const fakesServer = await startListening(fakesApp, ports.fakes, listenHost);
  const fakesUrl = `http://${LOOPBACK_HOST}:${fakesServer.port}`;
  const processor = createFakeProcessor({
    apiKey: DEV_SECRETS.PROCESSOR_API_KEY,
    webhookSecret: DEV_SECRETS.PROCESSOR_WEBHOOK_SECRET,
    publicUrl: `http://${publicHost}:${fakesServer.port}`,
  });
  fakesApp.use(processor.router);

  const serverEnvironment = {
    ...DEV_SECRETS,
    DATABASE_URL: databaseUrl,
    HOST: listenHost,
    PORT: String(ports.api),
    PUBLIC_URL: `http://${publicHost}:${ports.api}`,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${mailbox.port}`,
    MAIL_FROM: 'Minikent <tickets@minikent.example>',
    PROCESSOR_URL: `${fakesUrl}/processor`,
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
  fakesApp.use(createControlRouter(server.url, apiKey, mailbox));

  const backend: Backend = {
    databaseUrl,
    apiUrl: server.url,
    fakesUrl,
    venueApiKey: apiKey,
    venue,
    openSessionId,
    mailbox,
    processor: processor.control,
    server,
    serverEnvironment,
    async stop() {
      processor.control.close();
      await backend.server.stop();
      await Promise.all([fakesServer.stop(), mailbox.stop()]);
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
