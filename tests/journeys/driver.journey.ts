import { expect } from '@playwright/test';

import { ok } from '../support/caller';
import { journey } from './journey';

journey('the seller requests a driver and watches the delivery end', async ({ app, server }) => {
  await ok(server.anyone.put('/dev/courier', { mode: 'manual', fee: 2_750 }));
  const seller = await server.openShop();
  const order = await seller.orderIn('ready');

  await app.open(`/order/${order.id}`, { as: seller });
  await app.press('orders.requestDriver');
  await app.press('deliveries.quote.confirm', { fee: app.format.money(2_750) });
  await expect(app.text('deliveries.headline.requested')).toBeVisible();

  const { deliveryId } = await seller.getOrder(order.id);
  for (const status of ['assigned', 'picked_up', 'delivered'] as const) {
    await ok(server.anyone.post('/dev/courier/events', { deliveryId, status }));
    await expect(app.text(`deliveries.headline.${status}`)).toBeVisible();
  }
});
