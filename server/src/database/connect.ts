import { Socket } from 'node:net';

import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import type { DatabaseConnection } from 'kysely';
import pg from 'pg';

import type { Tables } from './tables/tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

interface PoolOptions {
  maxConnections?: number;
  /** How long a connection may stay silent; 0 for no limit. */
  silenceMs?: number;
}

const CONNECT_TIMEOUT_MS = 5_000;
const SILENCE_MS = 60_000;
const ABANDONED_TRANSACTION_MS = 120_000;

// Rows come back ready to send: amounts as numbers, and times as ISO 8601 text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (time) => new Date(time).toISOString());

function ignoreDroppedConnection(): void {
  // A query in hand fails by itself and the pool reconnects. Unheard, the event ends the process.
}

/** A database that freezes or vanishes closes nothing, and its queries would wait for ever. */
function socketClosedAfter(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

export function createPool(
  databaseUrl: string,
  { maxConnections = 10, silenceMs = SILENCE_MS }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A server that freezes or loses its network must not keep a shop's rows locked.
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    stream: () => socketClosedAfter(silenceMs),
    types,
  });
  pool.on('error', ignoreDroppedConnection);
  pool.on('connect', (client) => client.on('error', ignoreDroppedConnection));
  return pool;
}

/** By default PostgreSQL plans for spinning disks, and reads a shop's whole history for one week. */
async function planForSolidStateDisks(connection: DatabaseConnection): Promise<void> {
  await connection
    .executeQuery(CompiledQuery.raw('set random_page_cost = 1.1'))
    .catch(ignoreDroppedConnection);
}

export function connectDatabase(databaseUrl: string, options?: PoolOptions): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: createPool(databaseUrl, options),
      onCreateConnection: planForSolidStateDisks,
    }),
  });
}
