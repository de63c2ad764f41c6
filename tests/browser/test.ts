import { test as base } from '@playwright/test';

import { startTestServer } from '../support/test-server';
import type { TestServer } from '../support/test-server';

/** Each worker has a dev server and a database of its own. */
export const test = base.extend<object, { server: TestServer }>({
  server: [
    // Playwright insists on a destructured first parameter.
    async ({ browserName: _unused }, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});
