import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { millisecondsInHour } from 'date-fns/constants';
import { startBackend } from './backend';
import { createDatabaseIfMissing } from './databases';
import {
  DATABASE_URL,
  EXPO_PORT,
  FAKES_PORT,
  PORT,
  REPOSITORY_DIRECTORY,
  SERVER_DIRECTORY,
  SMTP_PORT,
} from './environment';
import { LOOPBACK_HOST } from './httpServers';
import { EXPO_CLI_PATH } from './preview';
import { seedTestLogins, TEST_LOGINS } from './seedTestLogins';
import { seedVenue } from './seedVenue';

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing: run `npm ci --prefix server`.");
  }
  await createDatabaseIfMissing(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    const { host } = new URL(DATABASE_URL);
    throw new Error(`Cannot use PostgreSQL at ${host} (${cause}): start it, or set DATABASE_URL in .env.`);
  });
}

function printAddresses(isBackendOnly: boolean): void {
  const lines = [
    ...(isBackendOnly ? [] : [`Browser preview  http://localhost:${EXPO_PORT}`]),
    `API              http://localhost:${PORT}`,
    `Control page     http://localhost:${FAKES_PORT} (mailbox, gate, stations, till)`,
    ...Object.values(TEST_LOGINS).map(({ email, password }) => `Test login       ${email} / ${password}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const isBackendOnly = parseArgs({ options: { 'backend-only': { type: 'boolean' } } }).values['backend-only'] ?? false;
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await checkPrerequisites();

  // A phone opens the hosted card form and the callback at this computer's LAN address.
  const publicHost = process.env.DEV_HOST ?? (isBackendOnly ? LOOPBACK_HOST : (findLanAddress() ?? LOOPBACK_HOST));
  const backend = await startBackend({
    databaseUrl: DATABASE_URL,
    publicHost,
    ports: { api: PORT, fakes: FAKES_PORT, smtp: SMTP_PORT },
    environment: {
      CORS_ORIGINS: ['localhost', LOOPBACK_HOST, publicHost].map((host) => `http://${host}:${EXPO_PORT}`).join(),
    },
  });
  await seedTestLogins(backend);
  setInterval(() => seedVenue(backend.venue, DATABASE_URL).catch(console.error), millisecondsInHour).unref();
  printAddresses(isBackendOnly);

  if (isBackendOnly) {
    await stopSignal;
  } else {
    const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev/app', '--port', String(EXPO_PORT)], {
      cwd: REPOSITORY_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(PORT) },
      stdio: 'inherit',
    });
    // Expo reads Ctrl-C from the terminal itself, so its exit also stops the backend.
    await Promise.race([stopSignal, once(expo, 'exit')]);
    expo.kill();
  }
  await backend.stop();
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
