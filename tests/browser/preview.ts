import { expect } from '@playwright/test';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Language } from '@warraq/domain/language';

import { locales } from './app-modules';
import { controlsOf } from './controls';
import { networkOf } from './network';
import { storedState } from './phone-state';
import type { PhoneState } from './phone-state';

export type Preview = ReturnType<typeof previewOf>;

/** Runs in the page. Resolves once it has gone eight frames without a change. */
async function untilStill() {
  let stillFrames = 0;
  const observer = new MutationObserver(() => (stillFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stillFrames++ < 8) await new Promise(requestAnimationFrame);
  observer.disconnect();
}

function previewOf(page: Page, language: Language, serverUrl: string) {
  const { t, format } = locales[language];
  const { requestsUnderWay, ...network } = networkOf(page, serverUrl);

  /** Waits until every request that is not held has its answer, and the screen is still. */
  async function settle() {
    await page.evaluate(untilStill);
    await expect.poll(requestsUnderWay, { intervals: [20] }).toEqual([]);
    await page.evaluate(untilStill);
  }

  /** Starts the app at a path, on a phone that holds nothing but this state. */
  async function open(path: string, state: PhoneState = {}) {
    const blankPage = new URL('/blank.html', process.env.PREVIEW_URL).href;
    await page.route(blankPage, (route) => route.fulfill({ body: '' }), { times: 1 });
    await page.goto(blankPage);
    await page.evaluate(
      (stored) => {
        localStorage.clear();
        Object.assign(localStorage, stored);
      },
      storedState(state, language, serverUrl),
    );
    await page.goto(new URL(path, process.env.PREVIEW_URL).href);
    await expect(page.locator('#root')).not.toBeEmpty();
    await settle();
  }

  return { page, language, t, format, open, settle, ...network, ...controlsOf(page, t) };
}

interface PreviewSettings extends BrowserContextOptions {
  language: Language;
  serverUrl: string;
}

/** Lends `steps` the app in a browser window of its own. An uncaught error in the app fails. */
export async function withPreview(
  browser: Browser,
  { language, serverUrl, ...options }: PreviewSettings,
  steps: (app: Preview) => Promise<void>,
) {
  const page = await browser.newPage({
    viewport: { width: 360, height: 640 },
    locale: language,
    reducedMotion: 'reduce',
    ...options,
  });
  page.on('pageerror', (error) => expect.soft(error.stack, 'Uncaught in the app').toBeNull());
  try {
    await steps(previewOf(page, language, serverUrl));
  } finally {
    await page.close();
  }
}
