import { Kysely, PostgresDialect } from 'kysely';

import { createPool } from './pool';
import type { PoolOptions } from './pool';
import { withPreparedStatements } from './prepared-statements';
import type { Tables } from './tables/tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export function connectDatabase(databaseUrl: string, options?: PoolOptions): Database {
  const pool = createPool(databaseUrl, options);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => pool.connect().then(withPreparedStatements), end: () => pool.end() },
    }),
  });
}
