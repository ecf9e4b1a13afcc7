import { once } from 'node:events';
import { ConfigurationError, readConfiguration } from './configuration.js';
import { migrateDatabase } from './db/migrateDatabase.js';
import { closeDependencies, createDependencies } from './dependencies.js';
import { startHttpServer } from './http/httpServer.js';
import { startJobRunner } from './jobs/jobRunner.js';

async function runServer(): Promise<void> {
  const dependencies = createDependencies(readConfiguration(process.env));
  await migrateDatabase(dependencies.database);
  const jobRunner = startJobRunner(dependencies);
  const httpServer = await startHttpServer(dependencies);
  dependencies.logger.info({ port: httpServer.port }, 'Server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  await Promise.all([httpServer.stop(), jobRunner.stop()]);
  await closeDependencies(dependencies);
  dependencies.logger.info('Server stopped');
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
