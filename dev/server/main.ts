import { fileURLToPath } from 'node:url';

import { scheduleTimedWork } from '@warraq/server/timed-work';

import { createDatabaseIfMissing, databaseName, devDatabaseUrl } from './database';
import { startDevServer } from './dev-server';
import { devKeys } from './keys';

const databaseUrl = devDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);

const server = await startDevServer({
  host: process.env.HOST ?? '0.0.0.0',
  port: Number(process.env.PORT ?? 3_000),
  databaseUrl,
  filesFolder: fileURLToPath(new URL(`.data/${databaseName(databaseUrl)}`, import.meta.url)),
  keys: {
    customer: process.env.CUSTOMER_API_KEY ?? devKeys.customer,
    admin: process.env.ADMIN_API_KEY ?? devKeys.admin,
  },
});
scheduleTimedWork(server.context);
console.log(`Server: ${server.url}`);
