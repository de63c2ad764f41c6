import { addMinutes } from 'date-fns/addMinutes';

import { scene } from './scene';
import { sendingShop } from './sending-shop';

scene('delivery-quote', async (stage) => {
  const { app, server, snap } = stage;
  const { seller, company, readyOrder } = await sendingShop(stage);
  const confirmFor = (fee: number) =>
    app.button('deliveries.quote.confirm', { fee: app.format.money(fee) });
  await app.open(`/order/${(await readyOrder()).id}`, { as: seller });
  await app.hold('/deliveries/quote');
  await app.press('deliveries.quote.title');
  await snap('loading');
  await app.button('common.close').click({ position: { x: 20, y: 60 } });

  await app.fail('/deliveries/quote', 502, { code: 'courier_refused', message: '' });
  await app.press('deliveries.quote.title');
  await app.button('common.retry').waitFor();
  await snap('refused');

  await app.mendNetwork();
  await app.press('common.retry');
  await confirmFor(3_000).click({ trial: true });
  await snap('fee');

  await company.behave({ fee: 3_500 });
  await server.setClock(addMinutes(server.clock.now(), 11));
  await confirmFor(3_000).click();
  await confirmFor(3_500).waitFor();
  await snap('changed');

  await app.goOffline();
  await confirmFor(3_500).click();
  await app.text('deliveries.quote.unanswered.title').waitFor();
});

scene('delivery-form', async (stage) => {
  const { app, snap } = stage;
  const { seller, caller, sendParcel } = await sendingShop(stage);
  await sendParcel();
  await app.open('/delivery/new', { as: seller });
  await snap('blank');

  await app.fill('deliveries.send.paste', 'https://maps.app.goo.gl/4xKq9');
  await app.press('deliveries.send.submit');
  await app.settle();
  await app.scrollToEnd();
  await snap('errors');

  await app.fill('deliveries.send.phone', '0770 000 0177');
  await app.fill('deliveries.send.name', `${caller.customerName} `.repeat(10));
  await app.fill('deliveries.send.address', `${caller.addressText} `.repeat(8));
  await app.fill('deliveries.money.cash', '9,000,000');
  await app.fill('deliveries.send.paste', 'https://maps.google.com/?q=33.3128,44.3361');
  await snap('filled');

  await app.press('deliveries.send.submit');
  await app
    .button('deliveries.quote.samePhone.confirm', { fee: app.format.money(3_000) })
    .click({ trial: true });
});

scene('delivery-regular', async (stage) => {
  const { app, snap } = stage;
  const { seller, company, customer, sendParcel } = await sendingShop(stage);
  const confirm = app.button('deliveries.quote.confirm', { fee: app.format.money(3_000) });
  await company.report(await sendParcel(), 'delivered');
  await company.report(
    await sendParcel({ ...customer, customerPhone: '07700000142' }),
    'delivered',
  );
  await app.open('/delivery/new', { as: seller });
  await app.fill('deliveries.send.phone', '0770 000 01');
  await app.words(customer.customerName).waitFor();
  await snap('suggested');

  await app.words(customer.customerName).click();
  await app.page.keyboard.type('15,000');
  await app.press('deliveries.send.submit');
  await app.toggle('deliveries.quote.addFee').click();
  await app.words(app.format.money(18_000)).waitFor();
  await confirm.click({ trial: true });
  await snap('quote');

  await app.page.route('**/deliveries', (route) => route.fetch().then(() => route.abort()));
  await confirm.click();
  await app.press('common.notNow');
  await app.fill('deliveries.money.cash', '25,000');
  await app.press('deliveries.send.submit');
  await app.heading('deliveries.earlier.title').waitFor();
});
