import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startDevServer } from '@warraq/dev-server/dev-server';
import type { DevServerSettings } from '@warraq/dev-server/dev-server';
import { devKeys } from '@warraq/dev-server/keys';

import { createTestDatabase } from './database';
import { addShopSeeding } from './shop-seeding';
import { connectTestWorld } from './world';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The dev server in this process, on a database and a folder of its own, with no sample shops. */
export async function startTestServer(settings: Partial<DevServerSettings> = {}) {
  const database = await createTestDatabase();
  const filesFolder = await mkdtemp(join(tmpdir(), 'warraq-files-'));
  const server = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    databaseUrl: database.url,
    filesFolder,
    keys: devKeys,
    log: {
      level: 'error',
      stream: { write: (line) => line.includes('"internal"') && console.error(line) },
    },
    beforeListening: addShopSeeding,
    ...settings,
  });

  async function close() {
    await server.app.close();
    await database.drop();
    await rm(filesFolder, { recursive: true });
  }

  return {
    ...server,
    ...connectTestWorld(server.url),
    db: server.context.db,
    database,
    filesFolder,
    close,
  };
}
