import type { Scheme } from '@warraq/mobile/theme/tokens';

import type { Preview } from '../browser/preview';

/** Runs in the page. Null on a page that has no theme, such as the printed slip. */
function schemeShown() {
  const themeRoot = document.querySelector<HTMLElement>('[style*="--page"]');
  if (!themeRoot) return null;
  const [red] = themeRoot.style.getPropertyValue('--page').split(' ');
  return Number(red) < 128 ? 'dark' : 'light';
}

async function emulate(app: Preview, colorScheme: Scheme) {
  await app.page.emulateMedia({ colorScheme });
  await app.settle();
}

/** A busy page can miss the browser's change of scheme, so the change is made until it shows. */
export async function showScheme(app: Preview, scheme: Scheme) {
  const otherScheme = scheme === 'dark' ? 'light' : 'dark';
  await emulate(app, scheme);
  while ((await app.page.evaluate(schemeShown)) === otherScheme) {
    await emulate(app, otherScheme);
    await emulate(app, scheme);
  }
}
