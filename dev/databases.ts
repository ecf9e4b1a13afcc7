import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { DATABASE_URL } from './environment';

const MAINTENANCE_DATABASE_NAME = 'postgres';

// Like psql, connect as the operating system's user when the URL names none. pg reads only $USER.
pg.defaults.user ??= userInfo().username;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function runSql<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceSql(statement: string, values?: unknown[]): Promise<unknown[]> {
  return runSql(createDatabaseUrl(MAINTENANCE_DATABASE_NAME), statement, values);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const rows = await runMaintenanceSql('SELECT FROM pg_database WHERE datname = $1', [getDatabaseName(databaseUrl)]);
  if (rows.length === 0) await runMaintenanceSql(`CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
}

/** Creates a database with a random name on the PostgreSQL server of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(templateUrl = createDatabaseUrl('template1')): Promise<string> {
  const databaseUrl = createDatabaseUrl(`minikent_test_${randomBytes(6).toString('hex')}`);
  await runMaintenanceSql(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceSql(`DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}
