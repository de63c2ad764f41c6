import type { ReportedStatus } from '@warraq/domain/delivery-progress';

import { bookDriver, companyOf, outsideOrder } from '../support/deliveries';
import { afternoonShop, setAfternoon } from './afternoon-shop';
import { scene } from './scene';
import type { Stage } from './scene';

const wording = {
  ar: {
    shop: { name: 'مكتبة دجلة', addressText: 'شارع المتنبي' },
    product: 'ملزمة الفيزياء 2027',
    customer: { customerName: 'زينب علي', addressText: 'الكرادة، قرب ساحة كهرمانة' },
    caller: {
      customerName: 'نور حسن',
      addressText: 'المنصور، شارع 14 رمضان',
      note: 'اتصل قبل الوصول',
    },
    driverName: 'حيدر كريم',
  },
  en: {
    shop: { name: 'Tigris Bookshop', addressText: 'Mutanabbi Street' },
    product: 'Physics notes 2027',
    customer: { customerName: 'Zainab Ali', addressText: 'Karrada, near Kahramana Square' },
    caller: {
      customerName: 'Noor Hassan',
      addressText: 'Mansour, 14 Ramadan Street',
      note: 'Call before arriving',
    },
    driverName: 'Haider Kareem',
  },
};

async function setUp(stage: Stage) {
  const { server, language } = stage;
  const { shop, product, customer, caller, driverName } = wording[language];
  await setAfternoon(stage);
  const company = companyOf(server.anyone);
  await company.behave({ mode: 'manual', fee: 3_000 });
  const seller = await server.openShop({ ...shop, language });
  const notes = await seller.addProduct({ name: product, price: 14_750 });
  const readyOrder = () =>
    seller.orderIn('ready', { ...customer, items: [{ productId: notes.id, qty: 1 }] });

  async function deliveryAfter(...steps: ReportedStatus[]) {
    const delivery = await bookDriver(seller, { orderId: (await readyOrder()).id });
    for (const step of steps)
      await company.report(delivery, step, step === 'assigned' ? { driverName } : {});
    return delivery;
  }

  return { seller, company, caller, deliveryAfter };
}

scene('deliveries', async (stage) => {
  const { app, snap } = stage;
  const { seller, caller, deliveryAfter } = await setUp(stage);
  await app.open('/deliveries', { as: seller });
  await app.heading('deliveries.list.none.title').waitFor();
  await snap('empty');

  await deliveryAfter('assigned', 'delivered');
  await deliveryAfter('failed');
  await bookDriver(seller, { ...outsideOrder, ...caller });
  await deliveryAfter('assigned');
  await app.text('deliveries.state.assigned').waitFor();
  await snap('active');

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
  const { seller, company, deliveryAfter } = await setUp(stage);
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
  await app.heading('deliveries.headline.delivered').waitFor();
  await snap('delivered');
  await app.scrollToEnd();
});

scene('delivery-trouble', async (stage) => {
  const { app, snap } = stage;
  const { seller, company, caller, deliveryAfter } = await setUp(stage);
  const failed = await deliveryAfter('assigned', 'picked_up', 'failed');
  await app.open(`/delivery/${failed.id}`, { as: seller });
  await snap('failed');
  await app.row('deliveries.viewOrder').click();
  await app.text('deliveries.readyAgain').waitFor();
  await snap('order');

  await company.behave({ mode: 'book_then_timeout' });
  await app.open(`/delivery/${(await bookDriver(seller, { ...outsideOrder, ...caller })).id}`, {
    as: seller,
  });
  await snap('confirming');
  await app.press('deliveries.cancel.action');
  await app.press('deliveries.cancel.confirm');
  await app.heading('deliveries.headline.cancelled').waitFor();
});

scene('delivery-quote', async (stage) => {
  const { app, server, snap } = stage;
  const { order, open, setClock } = await afternoonShop(stage);
  const company = companyOf(server.anyone);
  await company.behave({ mode: 'manual', fee: 3_000 });
  await open(`/order/${(await order('ready')).id}`);
  await app.hold('/deliveries/quote');
  await app.press('deliveries.quote.title');
  await snap('loading');
  await app.press('common.notNow');

  await app.fail('/deliveries/quote', 502, { code: 'courier_refused', message: '' });
  await app.press('deliveries.quote.title');
  await app.button('common.retry').waitFor();
  await snap('refused');

  await app.mendNetwork();
  await app.press('common.retry');
  await app.button('common.confirm').waitFor();
  await snap('fee');

  await company.behave({ fee: 3_500 });
  await setClock('16:40');
  await app.press('common.confirm');
  await app.words(app.format.money(3_500)).waitFor();
  await snap('changed');

  await app.goOffline();
  await app.press('deliveries.quote.confirmNewFee');
  await app.text('deliveries.quote.unanswered.title').waitFor();
});

scene('delivery-form', async (stage) => {
  const { app, snap } = stage;
  const { seller, caller } = await setUp(stage);
  await app.open('/delivery/new', { as: seller });
  await snap('blank');

  await app.fill('deliveries.send.paste', 'https://maps.app.goo.gl/4xKq9');
  await app.press('deliveries.send.submit');
  await app.scrollToEnd();
  await snap('errors');

  await app.fill('deliveries.send.name', `${caller.customerName} `.repeat(10));
  await app.fill('deliveries.send.phone', '0770 000 0177');
  await app.fill('deliveries.send.address', `${caller.addressText} `.repeat(8));
  await app.fill('deliveries.money.cash', '10,000,000');
  await app.fill('deliveries.send.paste', 'https://maps.google.com/?q=33.3128,44.3361');
  await snap('filled');

  await app.press('deliveries.send.submit');
  await app.button('common.confirm').waitFor();
});
