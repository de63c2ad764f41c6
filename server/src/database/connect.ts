import { Kysely, PostgresDialect } from 'kysely';

import { ConnectionQueue } from './connection-queue';
import { createPool } from './pool';
import type { PoolOptions } from './pool';
import { withPreparedStatements } from './prepared-statements';
import type { Tables } from './tables/tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export function connectDatabase(
  databaseUrl: string,
  { queue = new ConnectionQueue(), ...options }: PoolOptions & { queue?: ConnectionQueue } = {},
): Database {
  const pool = createPool(databaseUrl, options);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: () => queue.watch(pool.connect()).then(withPreparedStatements),
        end: () => pool.end(),
      },
    }),
  });
}
