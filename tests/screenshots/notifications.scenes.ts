import { addSampleShop } from '@warraq/dev-server/samples/sample-shop';

import { ok } from '../support/caller';
import { newPhone } from '../support/world';
import { scene } from './scene';

const notes = {
  ar: {
    title: 'أوقات التوصيل في عطلة العيد',
    body: 'يعمل المندوبون من 10 صباحاً حتى 6 مساءً طوال أيام العيد.\n\nإن كانت مكتبتك ستغلق، فأوقف استقبال الطلبات واختر يوم عودتك ليراه الزبائن. للاستفسار اتصل على 0770 123 4567 في أي وقت.',
  },
  en: {
    title: 'Delivery hours during Eid',
    body: 'Drivers work from 10 AM to 6 PM on each day of Eid.\n\nIf your shop will be closed, pause orders and choose the day of your return, so that customers see it. For help, call 0770 123 4567 at any time.',
  },
};

const rejections = {
  ar: 'صورة الواجهة غير واضحة. أرسل صورة جديدة، أو اتصل على 0770 123 4567.',
  en: 'The shopfront photo is blurred. Send a new one, or call 0770 123 4567.',
};

scene('notifications', async ({ app, server, language, snap }) => {
  const seller = await addSampleShop(server, {
    phone: newPhone(),
    shopName: 'Tigris',
    language,
    status: 'approved',
  });
  const note = notes[language];
  await ok(server.backOffice.post('/admin/notes', { ...note, shopId: seller.shop.id }));
  await app.open('/notifications', { as: seller });
  await app.button('alerts.silence').waitFor();
  await snap('ringing');

  await app.press('alerts.silence');
  await app.words(note.title).click();
  await app.text('notifications.note.sender').waitFor();
  await snap('note');
  await app.press('common.back');
});

scene('notifications-rejected', async ({ app, server, language, snap }) => {
  const seller = await server.pendingShop({ language });
  await seller.review('rejected', rejections[language]);
  await app.open('/notifications', { as: seller });
  await snap('list');
  await app.row('notifications.unread').click();
  await app.text('notifications.note.sender').waitFor();
  await snap('note');

  await app.open('/orders', { as: seller });
  await app.goOffline();
  await app.text('notices.offline').waitFor();
});

scene('notifications-empty', async ({ app, server, language }) => {
  await app.open('/notifications', { as: await server.pendingShop({ language }) });
  await app.heading('notifications.empty.title').waitFor();
});

scene('notifications-error', async ({ app, server, language, snap }) => {
  const seller = await server.pendingShop({ language });
  await app.hold('/notifications');
  await app.open('/notifications', { as: seller });
  await snap('loading');

  await app.fail('/notifications');
  await app.open('/notifications', { as: seller });
  await app.button('common.retry').waitFor();
});

scene('alert-setup', async ({ app, server, language, snap }) => {
  const seller = await server.openShop({ language });
  await app.open('/orders', { as: seller, notifications: 'denied' });
  await app.text('alerts.denied.title').waitFor();
  await snap('denied');

  await app.open('/orders', { as: seller, notifications: 'askable', alertsNoticeSeen: false });
  await app.text('alerts.notice.title').waitFor();
  await snap('notice');
  await app.press('alerts.notice.action');
  await app.text('alerts.verdict.noPermission.title').waitFor();
});

scene('order-alerts', async ({ app, server, language, snap }) => {
  const seller = await server.openShop({ language });
  await app.open('/settings/alerts', { as: seller });
  await app.press('alerts.test.action');
  await snap('rings');

  await app.open('/settings/alerts', { as: seller, listening: 'none' });
  await snap('iphone');

  await app.open('/settings/alerts', { as: seller, listening: 'limited' });
  await snap('limited');
  await app.press('alerts.battery.changeSpoken');
});

scene('alert-cancelled', async ({ app, server, language }) => {
  const seller = await server.openShop({ language });
  await app.open('/notifications', { as: seller });
  await app.settle();
  const order = await seller.placeOrder();
  await ok(server.customer.post(`/customer/orders/${order.id}/cancel`, {}));
  await app.button('alerts.showOrder').waitFor();
});

scene('alert-refused-edit', async ({ app, server, language }) => {
  const seller = await server.openShop({ language });
  await seller.addSection({ nameAr: 'دفاتر', nameEn: 'Notebooks' });
  const { id, name } = await seller.addProduct({
    name: language === 'ar' ? 'دفتر 100 ورقة' : 'A4 notebook',
  });
  await app.open('/menu', { as: seller });
  await app.fail(`/products/${id}`, 404, { code: 'not_found' });
  await app.toggle('menu.soldOutSwitch', { name }).click();
  await app.text('edits.undone.subject', { name }).waitFor();
});

scene('crash', async ({ app, server, language }) => {
  await app.fail('/notifications/broken', 200, { createdAt: 'not a time' });
  await app.open('/note/broken', { as: await server.pendingShop({ language }) });
  await app.button('alerts.crash.restart').waitFor();
});
