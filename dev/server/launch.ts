import { fileURLToPath } from 'node:url';

import { scheduleTimedWork } from '@warraq/server/timed-work';
import pg from 'pg';

import { createDatabaseIfMissing, databaseName, devDatabaseUrl } from './database';
import { startDevServer } from './dev-server';
import { devKeys } from './keys';
import { addMissingSampleShops } from './samples/sample-shop';

function exitWithoutDatabase(databaseUrl: string, error: unknown): never {
  const { host } = new URL(databaseUrl);
  const problem =
    error instanceof pg.DatabaseError
      ? `refused us (${error.message})`
      : 'cannot be reached, or needs a password';
  console.error(
    `PostgreSQL at ${host} ${problem}: start it, or set DATABASE_URL to postgres://user:password@host:5432/warraq.`,
  );
  process.exit(1);
}

/** Starts the dev server as the environment says, with its sample shops. Returns its port. */
export async function launchDevServer(): Promise<string> {
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error: unknown) =>
    exitWithoutDatabase(databaseUrl, error),
  );

  const server = await startDevServer({
    // Every interface, so that a phone on the same network can reach it.
    host: process.env.HOST ?? '0.0.0.0',
    port: Number(process.env.PORT ?? 3_000),
    databaseUrl,
    filesFolder: fileURLToPath(new URL(`.data/${databaseName(databaseUrl)}`, import.meta.url)),
    keys: {
      customer: process.env.CUSTOMER_API_KEY ?? devKeys.customer,
      admin: process.env.ADMIN_API_KEY ?? devKeys.admin,
    },
    beforeListening: addMissingSampleShops,
  });
  scheduleTimedWork(server.context);

  console.log(`Server:       ${server.url}`);
  console.log(`Dev console:  ${server.url}/dev`);
  console.log('Test logins:  dev/server/test-logins.ts');
  return new URL(server.url).port;
}
