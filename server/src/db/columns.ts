import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Instants have no database default: use cases take them from the injected clock. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date' }) as PgTimestampBuilderInitial<''>;
}
