import type { FileChooser, Locator, Page } from '@playwright/test';
import type { MessageKey, Translate } from '@warraq/mobile/i18n/translate';

type Values = Parameters<Translate>[1];
type Role = Parameters<Page['getByRole']>[0];

/** A sheet comes after the screen under it, so the last match is the one in front. */
const inFront = (matches: Locator) => matches.filter({ visible: true }).last();

/** Finds and works the controls by the translation keys of their labels. */
export function controlsOf(page: Page, t: Translate) {
  const named = (role: Role) => (key: MessageKey, values?: Values) =>
    inFront(page.getByRole(role, { name: t(key, values), exact: true }));
  const containing = (role: Role) => (key: MessageKey, values?: Values) =>
    inFront(page.getByRole(role, { name: t(key, values) }));

  const button = named('button');
  const field = (key: MessageKey) =>
    inFront(page.getByLabel(t(key), { exact: true }).and(page.locator('input, textarea')));

  return {
    button,
    field,
    heading: named('heading'),
    /** A button that says more than its title, such as a card or a settings row. */
    row: containing('button'),
    tab: containing('tab'),
    radio: containing('radio'),
    toggle: containing('switch'),
    text: (key: MessageKey, values?: Values) => inFront(page.getByText(t(key, values))),
    /** Text that is not translated, such as a product's name. */
    words: (words: string | RegExp) => inFront(page.getByText(words)),

    press: (key: MessageKey, values?: Values) => button(key, values).click(),
    fill: (key: MessageKey, text: string) => field(key).fill(text),

    /** Moves the pin picker's map by a street or two, or with `far` out of Iraq. */
    async dragMap({ far = false } = {}) {
      await page.locator('.draggable-map').hover({ position: { x: 240, y: 160 } });
      if (far) await page.keyboard.down('Shift');
      await page.mouse.down();
      await page.mouse.move(100, 180);
      await page.mouse.up();
      await page.keyboard.up('Shift');
    },

    /** Presses a control that asks for a photo or a spreadsheet, and answers with the file. */
    async chooseFile(control: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await chooser.setFiles(file);
    },

    scrollToEnd: () =>
      page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          const scrolls = getComputedStyle(element).overflowY === 'auto';
          if (scrolls) element.scrollTop = element.scrollHeight;
        }
      }),
  };
}
