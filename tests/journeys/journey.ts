import type { Browser } from '@playwright/test';
import { languages } from '@warraq/domain/language';

import { withPreview } from '../browser/preview';
import type { Preview } from '../browser/preview';
import { test } from '../browser/test';
import type { TestServer } from '../support/test-server';

interface Stage {
  app: Preview;
  server: TestServer;
  browser: Browser;
}

/** A test of the browser preview against a real server, once in each language. */
export function journey(name: string, steps: (stage: Stage) => Promise<void>) {
  for (const language of languages) {
    test(`${name} (${language})`, ({ browser, server }) =>
      withPreview(browser, { language, serverUrl: server.url }, (app) =>
        steps({ app, server, browser }),
      ));
  }
}
