import { randomUUID } from 'node:crypto';

import type { Edit } from '@warraq/mobile/stores/edit';

import { scene } from './scene';
import { tradingShop } from './trading-shop';

const names = {
  ar: { added: 'ملزمة الفيزياء للسادس العلمي، الجزء الثاني', changed: 'دفتر سلك 100 ورقة' },
  en: { added: 'Physics notes for sixth scientific, part two', changed: 'Spiral notebook' },
};

scene('unsaved-edits', async (stage) => {
  const { app, language, snap } = stage;
  const { added, changed } = names[language];
  const seller = await tradingShop(stage);
  const { id } = await seller.addProduct({ name: changed });
  const product = { name: added, price: 7_000, kind: 'other', sectionId: randomUUID() } as const;
  const queued: [subject: string | null, Edit][] = [
    [added, { resource: 'products', action: 'create', id: randomUUID(), product }],
    [
      changed,
      { resource: 'products', action: 'change', id, changes: { price: 2_000, soldOut: true } },
    ],
    [changed, { resource: 'products', action: 'photo', id, photo: 'cover.jpg' }],
  ];
  const rows = queued.map(([subject, edit], position) => {
    const row = { position, shopId: seller.shop.id, subject, edit, refusal: null };
    return [`queue/${position}`, JSON.stringify({ version: 1, row })];
  });
  await app.page.addInitScript(
    (stored) => Object.assign(localStorage, stored),
    Object.fromEntries(rows),
  );
  await app.fail(`/products/${id}`, 500, { code: 'internal', message: '' });

  await app.open('/profile', { as: seller });
  await app.button('edits.chooseSection').waitFor();
  await snap('banner');

  await app.row('notices.waitingEdits', { count: 2 }).click();
  await app.heading('edits.title').waitFor();
  await snap('list');

  await app.page.getByText(app.t('edits.discard.action'), { exact: true }).first().click();
  await snap('discard');

  await app.press('edits.discard.action');
  await app.press('common.back');
  await app.goOffline();
  await app.text('notices.offline').waitFor();
});
