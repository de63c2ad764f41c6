import type { DevServerSettings } from '@warraq/dev-server/dev-server';
import { afterAll, afterEach } from 'vitest';

import { startTestServer } from './test-server';

/** Await it at the top of a Vitest file. Its tests share the server, and each makes its own shops. */
export async function serverForThisFile(settings?: Partial<DevServerSettings>) {
  const server = await startTestServer(settings);
  afterEach(server.resetStandIns);
  afterAll(server.close);
  return server;
}
