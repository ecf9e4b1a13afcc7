import type { TestServer } from '../support/testServer.js';

export async function listTables(server: TestServer, schemaNames: string[]) {
  const { rows } = await server.database.$client.query(
    `SELECT table_schema AS "schemaName", table_name AS "tableName" FROM information_schema.tables
     WHERE table_schema = ANY($1) AND table_type = 'BASE TABLE' ORDER BY 1, 2`,
    [schemaNames],
  );
  return rows;
}

/** Searches every column of every table, the job queue included. Returns `table: value` for each match. */
export async function findStoredValues(server: TestServer, values: string[]) {
  const matches = [];
  for (const { schemaName, tableName } of await listTables(server, ['public', 'graphile_worker'])) {
    const { rows } = await server.database.$client.query(
      `SELECT value FROM unnest($1::text[]) AS value
       WHERE EXISTS (SELECT FROM "${schemaName}"."${tableName}" AS stored WHERE strpos(to_jsonb(stored)::text, value) > 0)`,
      [values],
    );
    matches.push(...rows.map(({ value }) => `${tableName}: ${value}`));
  }
  return matches;
}
