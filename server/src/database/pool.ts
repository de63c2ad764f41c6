import { Socket } from 'node:net';

import pg from 'pg';

import { StandbyDatabase } from './errors';

export interface PoolOptions {
  maxConnections?: number;
  /** How long a connection may stay silent; 0 for no limit. */
  silenceMs?: number;
}

const CONNECT_TIMEOUT_MS = 5_000;
const SILENCE_MS = 60_000;

// Set after connecting, since PgBouncer refuses most settings as start-up parameters.
const SESSION_SETTINGS = `
  -- A server that freezes or loses its network must not keep a shop's rows locked.
  set idle_in_transaction_session_timeout = '2min';
  -- By default PostgreSQL plans for spinning disks, and reads a shop's whole history for one week.
  set random_page_cost = 1.1;
  -- The form that toIsoTime reads.
  set timezone = 'UTC';
  set datestyle = 'ISO';`;

/** `2027-01-08 09:30:00.25+00` becomes `2027-01-08T09:30:00.250Z`. A Date takes far longer. */
function toIsoTime(time: string): string {
  const milliseconds = time.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${time.slice(0, 10)}T${time.slice(11, 19)}.${milliseconds}Z`;
}

// Rows come back ready to send: amounts as numbers, and times as ISO 8601 text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoTime);

function ignoreDroppedConnection(): void {
  // A query in hand fails by itself and the pool reconnects. Unheard, the event ends the process.
}

/** A database that freezes or vanishes closes nothing, and its queries would wait for ever. */
function socketClosedAfter(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

/** A standby answers reads, but takes no writes and relays no live messages. */
async function setUpConnection(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query('select where pg_is_in_recovery()');
  if (rows.length > 0) throw new StandbyDatabase();
  await client.query(SESSION_SETTINGS);
}

export function createPool(
  databaseUrl: string,
  { maxConnections = 10, silenceMs = SILENCE_MS }: PoolOptions = {},
): pg.Pool {
  const config = {
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    stream: () => socketClosedAfter(silenceMs),
    onConnect: setUpConnection,
    types,
  };
  const pool = new pg.Pool(config);
  pool.on('error', ignoreDroppedConnection);
  pool.on('connect', (client) => client.on('error', ignoreDroppedConnection));
  return pool;
}
