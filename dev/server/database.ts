import { userInfo } from 'node:os';

import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or the database `warraq` on the local server, as the current user. */
export function devDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (url.pathname.length <= 1) url.pathname = '/warraq';
  return url.href;
}

export function databaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function run(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement about a database from outside it. */
export function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  return run(siblingDatabaseUrl(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await run(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(databaseName(databaseUrl));
    await runOnServer(databaseUrl, `create database ${name} encoding 'UTF8' template template0`);
  }
}
