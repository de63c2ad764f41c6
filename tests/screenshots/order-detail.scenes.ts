import { randomUUID } from 'node:crypto';

import { limits } from '@warraq/domain/limits';

import { ok } from '../support/caller';
import { afternoonShop } from './afternoon-shop';
import { scene } from './scene';

const longWords = {
  ar: 'ملزمة الفيزياء للسادس العلمي مع حلول الأسئلة الوزارية ',
  en: 'Physics notes with every solved ministry exam question ',
};

scene('order', async (stage) => {
  const { app, snap } = stage;
  const { order, open } = await afternoonShop(stage);
  await open(`/order/${(await order('new')).id}`);
  await snap('new');
  await app.press('orders.moves.accepted');
  await app.press('orders.moves.preparing');
  await app.button('orders.moves.ready').waitFor();
  await snap('preparing');
  await app.press('orders.moves.ready');
  await app.button('orders.requestDriver').waitFor();
  await snap('ready');
  await app.press('orders.moves.out_for_delivery');
  await snap('deliver-myself');
  await app.press('orders.confirm.out_for_delivery.action');
  await app.button('orders.moves.delivered').waitFor();
  await snap('on-the-way');
  await app.press('orders.moves.delivered');
  await snap('cash');
  await app.press('orders.confirm.delivered.action');
  await app.text('orders.outcome.delivered').waitFor();
  await app.text('orders.moved.delivered').waitFor({ state: 'hidden' });
  await snap('delivered');
  await app.scrollToEnd();
});

scene('order-rejected', async (stage) => {
  const { app, language, snap } = stage;
  const { order, open } = await afternoonShop(stage);
  await open(`/order/${(await order('new')).id}`);
  await app.press('orders.moves.rejected');
  await app.press('orders.reject.action');
  await snap('no-reason');
  await app.radio('orders.reasons.cannot_print').click();
  await app.fill('orders.reject.note', { ar: 'الكهرباء مقطوعة', en: 'The power is out' }[language]);
  await snap('reason');
  await app.press('orders.reject.action');
  await app.text('orders.moved.rejected').waitFor();
  await app.text('orders.moved.rejected').waitFor({ state: 'hidden' });
});

scene('order-just-accepted', async (stage) => {
  const { app } = stage;
  const { order, open } = await afternoonShop(stage);
  await open(`/order/${(await order('new')).id}`);
  await app.page.clock.setFixedTime(await app.page.evaluate(() => Date.now()));
  await app.press('orders.moves.accepted');
  await app.text('orders.moved.accepted').waitFor();
});

scene('order-changed-elsewhere', async (stage) => {
  const { app, server } = stage;
  const { seller, order, open } = await afternoonShop(stage);
  const placed = await order('new');
  await open(`/order/${placed.id}`);
  await app.page.route(`${server.url}/orders/${placed.id}/transition`, async (accept) => {
    await seller.takeTo(placed, 'preparing');
    await accept.continue();
  });
  await app.press('orders.moves.accepted');
  await app.button('orders.moves.ready').waitFor();
});

scene('order-cancelled', async (stage) => {
  const { order, open } = await afternoonShop(stage);
  const { id } = await order('new');
  await ok(stage.server.customer.post(`/customer/orders/${id}/cancel`));
  await open(`/order/${id}`);
});

scene('order-slip', async (stage) => {
  const { app } = stage;
  const { order, open } = await afternoonShop(stage);
  await open(`/order/${(await order('ready')).id}`);
  await app.press('orders.slip.print');
  const slip = await app.page.locator('iframe[srcdoc]').getAttribute('srcdoc');
  await app.page.goto('about:blank');
  await app.page.setContent(String(slip));
  await app.page.addStyleTag({ content: 'html { padding: env(safe-area-inset-top) 16px }' });
});

scene('order-offline', async (stage) => {
  const { app } = stage;
  const { order, open } = await afternoonShop(stage);
  await open(`/order/${(await order('accepted')).id}`);
  await app.settle();
  await app.goOffline();
  await app.press('orders.moves.preparing');
  await app.text('errors.noAnswer').waitFor();
});

scene('order-error', async ({ app, server, language, snap }) => {
  const seller = await server.openShop({ language });
  const open = () => app.open(`/order/${randomUUID()}`, { as: seller });
  await open();
  await snap('missing');
  await app.hold('/orders');
  await open();
  await snap('loading');
  await app.fail('/orders');
  await open();
  await app.button('common.retry').waitFor();
});

scene('order-extremes', async (stage) => {
  const { app, language, snap } = stage;
  const { seller, line, open } = await afternoonShop(stage);
  const longText = (length: number) => longWords[language].repeat(6).slice(0, length);
  const name = longText(limits.nameLength);
  const notes = {
    name,
    kind: 'notes',
    stage: 'preparatory',
    grade: 6,
    branch: 'scientific',
  } as const;
  const dearest = await line(limits.quantity.max, { ...notes, price: limits.price.max });
  const others = await Promise.all(Array.from({ length: 39 }, () => line(2, notes)));
  await seller.orderIn('preparing', {
    items: [dearest, ...others],
    customerName: name,
    addressText: longText(limits.addressLength),
  });

  await open('/orders');
  await app.tab('orders.segments.active').click();
  await snap('card');
  await app.row('orders.status.preparing').click();
  await snap('lines');
  await app.text('orders.total').scrollIntoViewIfNeeded();
});
