import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database.js';

/** Serializes imports and publications, so an event is never checked against a map that is being replaced. */
export async function lockCatalog(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('catalog'))`);
}

/** Builds the `set` of an upsert that overwrites every column but the id and `preservedKeys`. */
export function createOverwriteSet(table: PgTable, preservedKeys: string[] = []): Record<string, SQL> {
  const keys = Object.keys(getTableColumns(table)).filter((key) => key !== 'id' && !preservedKeys.includes(key));
  return Object.fromEntries(keys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]));
}
