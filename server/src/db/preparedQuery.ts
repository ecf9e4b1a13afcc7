import type { Database } from './database.js';

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values?: PlaceholderValues): Promise<Result>;
}

const definedNames = new Set<string>();

/**
 * For frequent queries: Drizzle builds the SQL once and PostgreSQL plans it once per connection. Write parameters as
 * `sql.placeholder('name')`.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (database: Database) => { prepare(name: string): PreparedQuery<Result> },
): (database: Database, values?: PlaceholderValues) => Promise<Result> {
  if (definedNames.has(name)) throw new Error(`Prepared query name=${name} is defined twice`);
  definedNames.add(name);

  const queriesByDatabase = new WeakMap<Database, PreparedQuery<Result>>();

  return (database, values) => {
    const query = queriesByDatabase.get(database) ?? buildQuery(database).prepare(name);
    queriesByDatabase.set(database, query);
    return query.execute(values);
  };
}
