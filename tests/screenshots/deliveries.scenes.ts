import { addMinutes } from 'date-fns/addMinutes';

import { showPrintedPage } from './printed-page';
import { scene } from './scene';
import { sendingShop } from './sending-shop';

scene('deliveries', async (stage) => {
  const { app, snap } = stage;
  const { seller, deliveryAfter, sendParcel } = await sendingShop(stage);
  await app.open('/deliveries', { as: seller });
  await app.heading('deliveries.list.none.title').waitFor();
  await snap('empty');

  await deliveryAfter('assigned', 'delivered');
  await deliveryAfter('failed');
  await sendParcel();
  await deliveryAfter('assigned');
  await app.text('deliveries.state.assigned').waitFor();
  await snap('failed');
  await app.press('common.dismiss');
  await snap('active');

  await app.press('deliveries.search.title');
  await app.fill('orders.search.label', '0177');
  await app.text('deliveries.search.prompt').waitFor({ state: 'hidden' });
  await snap('search');

  await app.press('common.back');
  await app.settle();
  await app.goOffline();
  await app.scrollToEnd();
});

scene('deliveries-unavailable', async ({ app, server, language, snap }) => {
  const seller = await server.pendingShop({ language });
  await app.hold('/deliveries');
  await app.open('/deliveries', { as: seller });
  await snap('loading');

  await app.fail('/deliveries');
  await app.open('/deliveries', { as: seller });
  await app.button('common.retry').waitFor();
  await snap('error');

  await app.mendNetwork();
  await app.press('common.retry');
  await app.heading('deliveries.list.notApproved.title').waitFor();
});

scene('delivery', async (stage) => {
  const { app, snap } = stage;
  const { seller, company, deliveryAfter } = await sendingShop(stage);
  const delivery = await deliveryAfter('assigned');
  await app.fail('/deliveries');
  await app.open(`/delivery/${delivery.id}`, { as: seller });
  await app.button('common.retry').waitFor();
  await snap('error');

  await app.mendNetwork();
  await app.press('common.retry');
  await snap('assigned');

  await app.press('deliveries.cancel.action');
  await snap('cancel');
  await app.press('deliveries.cancel.keep');

  await company.report(delivery, 'delivered');
  await app.heading('deliveries.headline.delivered').scrollIntoViewIfNeeded();
  await snap('delivered');
  await app.scrollToEnd();
});

scene('delivery-trouble', async (stage) => {
  const { app, server, snap } = stage;
  const { seller, company, deliveryAfter, sendParcel } = await sendingShop(stage);
  const failed = await deliveryAfter('assigned', 'picked_up', 'failed');
  await app.open(`/delivery/${failed.id}`, { as: seller });
  await snap('failed');
  await app.row('deliveries.viewOrder').click();
  await app.text('deliveries.readyAgain').waitFor();
  await snap('order');

  const lost = await deliveryAfter('assigned', 'picked_up');
  await company.loseBooking(lost);
  for (let lookUps = 0; lookUps < 3; lookUps += 1)
    await server.setClock(addMinutes(server.clock.now(), 3));
  await app.open(`/delivery/${lost.id}`, { as: seller });
  await snap('untraced');
  await app.open('/notifications', { as: seller });
  await snap('notifications');

  await company.behave({ mode: 'book_then_timeout' });
  await app.open(`/delivery/${(await sendParcel()).id}`, { as: seller });
  await snap('confirming');
  await app.press('deliveries.cancel.action');
  await app.press('deliveries.cancel.confirm');
  await app.heading('deliveries.headline.cancelled').scrollIntoViewIfNeeded();
});

scene('delivery-slip', async (stage) => {
  const { app, snap } = stage;
  const { seller, sendParcel } = await sendingShop(stage);
  await app.open(`/delivery/${(await sendParcel()).id}`, { as: seller });
  await app.scrollToEnd();
  await snap('rows');
  await app.press('orders.slip.print');
  await showPrintedPage(app);
});
