import { addSampleShop } from '@warraq/dev-server/samples/sample-shop';

import { ok } from '../support/caller';
import { newPhone } from '../support/world';
import { afternoonShop, setAfternoon } from './afternoon-shop';
import { scene } from './scene';
import type { Stage } from './scene';

async function openSampleRush(stage: Stage) {
  const { app, server, language } = stage;
  await setAfternoon(stage);
  const login = { phone: newPhone(), shopName: 'Tigris', language, status: 'approved' } as const;
  await app.open('/orders', { as: await addSampleShop(server, login) });
}

async function openActiveOrders(stage: Stage) {
  const { app } = stage;
  await openSampleRush(stage);
  await app.press('alerts.silence');
  await app.button('alerts.silence').waitFor({ state: 'hidden' });
  await app.tab('orders.segments.active').click();
}

scene('rush', async (stage) => {
  const { app, snap } = stage;
  await openSampleRush(stage);
  await snap('ringing');
  await app.press('alerts.newOrders', { count: 5 });
  await app.press('orders.moves.accepted');
  await app.button('orders.nextNew').waitFor();
  await snap('accepted');
  await app.press('orders.nextNew');
  await app.press('orders.moves.rejected');
  await app.radio('orders.reasons.out_of_stock').click();
});

scene('picking', async (stage) => {
  const { app, snap } = stage;
  await openActiveOrders(stage);
  await app.page
    .getByRole('button', { name: app.t('orders.status.preparing') })
    .first()
    .click();
  for (const line of [0, 1]) await app.page.getByRole('checkbox').nth(line).click();
  await snap('lines');

  await app.press('orders.supply.open');
  const fewer = app.page.getByRole('button', { name: app.t('orders.supply.fewer', { name: '' }) });
  for (const line of [2, 3]) await fewer.nth(line).click();
  await app.text('orders.supply.markSoldOut', { count: 2 }).click();
  await snap('missing');
  await app.press('orders.supply.action');
  await snap('changed');
  await app.press('common.back');
});

scene('picking-sold-out', async (stage) => {
  const { seller, order, open } = await afternoonShop(stage);
  const { id, items } = await order('preparing');
  await ok(seller.api.patch(`/products/${items[0].productId}`, { soldOut: true }));
  await open(`/order/${id}`);
  await stage.app.text('orders.lines.soldOut').waitFor();
});

scene('cancel-request', async (stage) => {
  const { app, snap } = stage;
  await openActiveOrders(stage);
  await app.row('orders.card.cancelRequested').click();
  await snap('sent');
  await app.press('orders.cancelRequest.withdraw');
  await app.text('orders.support.cancelOrCall').click();
  await app.radio('orders.cancelRequest.reasons.customer_refused').click();
});
