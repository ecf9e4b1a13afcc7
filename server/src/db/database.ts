import { userInfo } from 'node:os';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../common/logger.js';
import type { DatabaseConfiguration } from '../configuration.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_ATTEMPT_COUNT = 3;
const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

/** Releases the row locks of an instance that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Either the pool or an open transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: pg.Pool };
export type Transaction = Database & { $client: pg.PoolClient };

// Like psql, connect as the operating system's user when the URL names none. pg reads only $USER.
pg.defaults.user ??= userInfo().username;

export function createPool(configuration: DatabaseConfiguration, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: configuration.DATABASE_URL,
    max: configuration.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  // An unhandled `error` event ends the process. The pool reports idle clients only, so each client has a listener too.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(configuration: DatabaseConfiguration, logger: Logger): PooledDatabase {
  return drizzle(createPool(configuration, logger), { casing: 'snake_case' });
}

/** One Drizzle instance per connection lets `definePreparedQuery` reuse its queries across transactions. */
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

async function attemptTransaction<Result>(
  database: PooledDatabase,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction = transactionsByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  transactionsByClient.set(client, transaction);

  try {
    await client.query('BEGIN');
    const result = await callback(transaction);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection instead of returning it to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/**
 * Runs `callback` at READ COMMITTED. Inside it, query only through `transaction`, make no network call, and lock rows
 * in the order that docs/architecture.md lists. A cascading delete locks in PostgreSQL's own order, so a deadlock
 * remains possible; its victim runs again.
 */
export async function runTransaction<Result>(
  database: PooledDatabase,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await attemptTransaction(database, callback);
    } catch (error) {
      if (findDatabaseError(error)?.code !== DEADLOCK_DETECTED || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

function findDatabaseError(error: unknown): pg.DatabaseError | null {
  return error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError ? error.cause : null;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findDatabaseError(error)?.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return findDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}

/** For statements that always return a row, such as `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least one row, received 0');
  return row;
}
