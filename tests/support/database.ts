import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  runOnServer,
  siblingDatabaseUrl,
} from '@warraq/dev-server/database';

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `warraq_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(devDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { name, url, drop: () => runOnServer(url, `drop database ${name} with (force)`) };
}
