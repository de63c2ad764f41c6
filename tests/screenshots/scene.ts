import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { CDPSession } from '@playwright/test';
import type { Language } from '@warraq/domain/language';

import { withPreview } from '../browser/preview';
import type { Preview } from '../browser/preview';
import { test } from '../browser/test';
import { repository } from '../support/expo';
import type { TestServer } from '../support/test-server';
import { showScheme } from './color-scheme';
import { saveContactSheet } from './contact-sheet';
import type { Picture } from './contact-sheet';
import { withSystemBars } from './system-bars';
import { smallPhone, variants } from './variants';
import type { Phone, Variant } from './variants';

export interface Stage {
  app: Preview;
  server: TestServer;
  language: Language;
  /** Also captures this moment, as `<scene>-<step>`. */
  snap: (step: string) => Promise<void>;
}

const folder = join(repository, 'screenshots');

/** The insets change first, so that a list that was scrolled to its end stays there. */
async function resize(app: Preview, devTools: CDPSession, { width, height, insets }: Phone) {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await app.settle();
  await app.page.setViewportSize({ width, height });
}

async function photograph(app: Preview, devTools: CDPSession, { phone, scheme }: Variant) {
  if (app.page.viewportSize()?.width !== phone.width) await resize(app, devTools, phone);
  await showScheme(app, scheme);
  const now = new Date(await app.page.evaluate(() => Date.now()));
  const time = app.format.time(now).replace(/[^\d:]/g, '');
  return withSystemBars(await app.page.screenshot(), phone, time);
}

/**
 * Plays `reach` once in each language, and captures where it ends in every scheme and size, as
 * screenshots/<name>/<variant>.png and side by side as screenshots/<name>.png.
 */
export function scene(name: string, reach: (stage: Stage) => Promise<void>) {
  test(name, async ({ browser, server }) => {
    const sheets = new Map<string, Picture[]>();

    async function capture(shot: string, app: Preview, devTools: CDPSession) {
      await mkdir(join(folder, shot), { recursive: true });
      for (const variant of variants.filter(({ language }) => language === app.language)) {
        const image = await photograph(app, devTools, variant);
        await writeFile(join(folder, shot, `${variant.name}.png`), image);
        sheets.set(shot, [...(sheets.get(shot) ?? []), { image, phone: variant.phone }]);
      }
    }

    async function play(app: Preview) {
      const devTools = await app.page.context().newCDPSession(app.page);
      async function snap(step: string) {
        await capture(`${name}-${step}`, app, devTools);
        await resize(app, devTools, smallPhone);
        await app.settle();
      }

      await server.resetStandIns();
      await resize(app, devTools, smallPhone);
      await reach({ app, server, language: app.language, snap });
      await capture(name, app, devTools);
    }

    for (const language of new Set(variants.map((variant) => variant.language))) {
      await withPreview(browser, { language, serverUrl: server.url, deviceScaleFactor: 2 }, play);
    }
    for (const [shot, pictures] of sheets) {
      await saveContactSheet(pictures, join(folder, `${shot}.png`));
    }
  });
}
