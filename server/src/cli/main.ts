import { Command } from 'commander';
import { ApiError } from '../common/ApiError.js';
import { systemClock } from '../common/clock.js';
import { createLogger, describeError } from '../common/logger.js';
import { readDatabaseConfiguration } from '../configuration.js';
import { createDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrateDatabase.js';
import { serverModules } from '../modules/serverModules.js';

async function runCli(): Promise<void> {
  const database = createDatabase(readDatabaseConfiguration(process.env), createLogger('silent'));
  const program = new Command('minikent').description('Administers the database at DATABASE_URL');

  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(() => migrateDatabase(database));
  for (const serverModule of serverModules) {
    serverModule.registerCommands?.(program, { database, clock: systemClock });
  }

  try {
    await program.parseAsync();
  } finally {
    await database.$client.end();
  }
}

try {
  await runCli();
} catch (error) {
  console.error(describeError(error));
  if (error instanceof ApiError && error.details) console.error(JSON.stringify(error.details, null, 2));
  process.exitCode = 1;
}
