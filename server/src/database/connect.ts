import { Kysely, PostgresDialect } from 'kysely';

import { Backlog } from '../backlog';
import { createPool } from './pool';
import type { PoolOptions } from './pool';
import { withPreparedStatements } from './prepared-statements';
import type { Tables } from './tables/tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export function connectDatabase(
  databaseUrl: string,
  { backlog = new Backlog(), ...options }: PoolOptions & { backlog?: Backlog } = {},
): Database {
  const pool = createPool(databaseUrl, options);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: () => backlog.waitFor(pool.connect()).then(withPreparedStatements),
        end: () => pool.end(),
      },
    }),
  });
}
