import type { Pool, PoolClient } from 'pg';

import { createPool } from '../database/pool';

/**
 * socket.io's adapter listens on one connection, and never returns it to the pool if it drops.
 * This pool takes it back, or a few database restarts would leave no connection to listen on.
 */
export function createAdapterPool(databaseUrl: string): Pool {
  const pool = createPool(databaseUrl, { maxConnections: 3 });
  const inUse = new Set<PoolClient>();
  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (inUse.has(client)) client.release(true);
    }),
  );
  return pool;
}
