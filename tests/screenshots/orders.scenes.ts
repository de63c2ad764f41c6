import { weekdays } from '@warraq/domain/shop';

import { ok } from '../support/caller';
import { afternoonShop } from './afternoon-shop';
import { scene } from './scene';

scene('orders', async (stage) => {
  const { app, server, snap } = stage;
  const { seller, order, open } = await afternoonShop(stage);
  const [cancelled, rejected] = [await order('new', '10:05'), await order('new', '11:40')];
  await ok(server.customer.post(`/customer/orders/${cancelled.id}/cancel`));
  await ok(
    seller.api.post(`/orders/${rejected.id}/transition`, { to: 'rejected', reason: 'too_busy' }),
  );
  await order('delivered', '13:25');
  await order('out_for_delivery', '15:20');
  await order('ready', '15:45');
  await order('preparing', '16:02');
  await order('new', '16:12');
  await order('new', '16:16');

  await open('/orders');
  await app.press('alerts.silence');
  await app.tab('orders.segments.active').click();
  await snap('active');
  await app.tab('orders.segments.done').click();
  await snap('done');
  await app.tab('orders.segments.new').click();
});

scene('orders-empty', async (stage) => {
  const { app, snap } = stage;
  const { seller, order, open } = await afternoonShop(stage);
  await open('/orders');
  await snap('new');
  await app.tab('orders.segments.active').click();
  await snap('active');
  await app.tab('orders.segments.done').click();
  await snap('done');

  await order('preparing');
  const hours = weekdays.map((weekday) => ({
    weekday,
    closed: weekday > 4,
    opensAt: '09:00',
    closesAt: '16:15',
  }));
  await seller.updateShop({ hours });
  await open('/orders');
  await app.text('orders.empty.notOpen').waitFor();
});

scene('orders-no-products', async ({ app, server, language }) => {
  await app.open('/orders', { as: await server.openShop({ language }) });
  await app.button('orders.empty.fillMenu').waitFor();
});

scene('orders-error', async (stage) => {
  const { app, snap } = stage;
  const { order, open } = await afternoonShop(stage);
  await order('new');
  await app.hold('/orders');
  await open('/orders');
  await snap('loading');
  await app.fail('/orders');
  await open('/orders');
  await app.button('common.retry').waitFor();
});

scene('orders-before-approval', async ({ app, server, language, snap }) => {
  await app.open('/orders', { as: await server.pendingShop({ language }) });
  await snap('top');
  await app.scrollToEnd();
});

scene('orders-pause', async (stage) => {
  const { app, snap } = stage;
  const { order, open } = await afternoonShop(stage);
  await order('preparing');
  await open('/orders');
  await app.tab('orders.segments.active').click();
  await app.toggle('shop.switch.label').click();
  await snap('untimed');
  await app.press('shop.pause.choose');
  await snap('choices');
  await app.press('shop.pause.tomorrow');
  await snap('timed');
  await app.press('shop.pause.change');
  await app.press('shop.pause.date');
  await app.fill('shop.pause.dateTitle', '2027-01-24');
  await app.press('common.done');
  await snap('holiday');

  await app.toggle('shop.switch.label').click();
  await app.settle();
  await app.goOffline();
  await app.toggle('shop.switch.label').click();
  await snap('unsent');
  await app.tab('orders.segments.new').click();
});

scene('orders-banners', async (stage) => {
  const { app, snap } = stage;
  const { order, open } = await afternoonShop(stage);
  await order('preparing');
  await order('new');
  await open('/orders');
  await app.button('alerts.silence').waitFor();
  await app.toggle('shop.switch.label').click();
  await snap('paused');
  await app.goOffline();
  await app.text('notices.offline').waitFor();
  await snap('offline');
  await app.tab('orders.segments.active').click();
  await app.row('orders.moves.ready').click();
  await app.page.getByRole('alert').last().waitFor();
});

scene('orders-search', async (stage) => {
  const { app, snap } = stage;
  const { order, open } = await afternoonShop(stage);
  await order('delivered', '13:25');
  await order('ready');
  await open('/order/search');
  await snap('start');
  await app.fill('orders.search.label', '#999');
  await app.heading('orders.search.none').waitFor();
  await snap('none');
  await app.fill('orders.search.label', '0770 000');
  await app.row('orders.status.delivered').waitFor();
});
