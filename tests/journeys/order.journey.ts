import { expect } from '@playwright/test';

import { journey } from './journey';

journey(
  'an order from the console rings, and the seller delivers it',
  async ({ app, server, browser }) => {
    const seller = await server.openShop();
    const product = await seller.addProduct();
    const sound = app.page.locator('audio');

    await app.open('/');
    await app.press('accounts.signIn.action');
    await app.fill('common.phone', seller.phone);
    await app.fill('accounts.passcode', seller.passcode);
    await app.press('accounts.signIn.action');
    await expect(app.text('orders.empty.new.title')).toBeVisible();

    const devConsole = await browser.newPage();
    await devConsole.goto(`${server.url}/dev`);
    await devConsole.getByRole('combobox', { name: 'Shop' }).selectOption(seller.shop.id);
    await devConsole.getByRole('combobox', { name: 'Product' }).selectOption(product.id);
    await devConsole.getByRole('button', { name: 'Place order' }).click();

    await expect(sound).toHaveJSProperty('paused', false);
    await app.press('alerts.newOrders', { count: 1 });
    await expect(sound).toHaveJSProperty('paused', true);

    await app.press('orders.moves.accepted');
    await app.press('orders.moves.preparing');
    await app.press('orders.moves.ready');
    await app.press('orders.moves.out_for_delivery');
    await app.press('orders.confirm.out_for_delivery.action');
    await app.press('orders.moves.delivered');
    await app.press('orders.confirm.delivered.action');

    await expect(devConsole.getByRole('list', { name: 'Orders placed here' })).toContainText(
      'new → accepted → preparing → ready → out_for_delivery → delivered',
    );
    await devConsole.close();
  },
);

journey(
  'the console cancels an order that the seller cannot finish',
  async ({ app, server, browser }) => {
    const seller = await server.openShop();
    const { id } = await seller.orderIn('out_for_delivery');
    await app.open(`/order/${id}`, { as: seller });
    await app.press('orders.support.title');
    await app.radio('orders.cancelRequest.reasons.customer_refused').click();
    await app.press('orders.cancelRequest.action');

    const devConsole = await browser.newPage();
    await devConsole.goto(`${server.url}/dev`);
    await devConsole.getByRole('button', { name: 'Cancel the order' }).click();

    await expect(app.text('orders.outcome.platform')).toBeVisible();
    await devConsole.close();
  },
);
