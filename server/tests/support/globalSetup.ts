import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases';
import { createLogger } from '../../src/common/logger.js';
import { readDatabaseConfiguration } from '../../src/configuration.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const database = createDatabase(readDatabaseConfiguration({ DATABASE_URL: templateUrl }), createLogger('silent'));
  try {
    await migrateDatabase(database);
  } finally {
    await database.$client.end();
  }

  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
