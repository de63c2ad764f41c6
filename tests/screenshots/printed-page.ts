import type { Preview } from '../browser/preview';

/** Replaces the app with the page that it has just printed or shared as a PDF. */
export async function showPrintedPage({ page }: Preview) {
  const html = await page.locator('iframe[srcdoc]').getAttribute('srcdoc');
  await page.goto('about:blank');
  await page.setContent(String(html));
  await page.addStyleTag({ content: 'html { padding: env(safe-area-inset-top) 16px }' });
}
