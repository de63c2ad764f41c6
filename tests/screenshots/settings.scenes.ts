import { drawCover } from '@warraq/dev-server/samples/covers';

import type { Preview } from '../browser/preview';
import { scene } from './scene';
import { tradingShop, wording } from './trading-shop';

const SUNDAY = 0;
const SATURDAY = 6;

async function pickClosingTime(app: Preview, weekday: number, time: string) {
  await app.press('settings.hours.closesOn', { day: app.format.weekday(weekday) });
  await app.page.locator('input[type=time]').fill(time);
  await app.press('common.done');
}

scene('shop-settings', async (stage) => {
  await stage.app.open('/settings/shop', { as: await tradingShop(stage) });
  await stage.snap('top');
  await stage.app.scrollToEnd();
});

scene('shop-settings-logo', async (stage) => {
  const { app, snap } = stage;
  await app.open('/profile', { as: await tradingShop(stage) });
  await app.press('settings.title');
  await app.press('settings.logo');
  await snap('sheet');

  const buffer = await drawCover({ colour: '#B45309', item: 'notebook' });
  await app.chooseFile(app.button('common.photo.library'), {
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await app.button('common.photo.library').waitFor({ state: 'hidden' });
  await snap('picked');

  await app.press('common.save');
  await app.text('common.saved').waitFor();
});

scene('shop-settings-errors', async (stage) => {
  const { app, language } = stage;
  await app.open('/settings/shop', { as: await tradingShop(stage) });
  await app.fill('accounts.shop.name', '');
  await app.fill('settings.phone', '0770 12');
  await app.fill('settings.prepNote', wording[language].longName.repeat(2));
  await app.press('common.save');
  await app.text('errors.fields.phone_invalid').waitFor();
});

scene('shop-settings-offline', async (stage) => {
  const { app } = stage;
  await app.open('/settings/shop', { as: await tradingShop(stage) });
  await app.goOffline();
  await app.toggle('shop.switch.label').click();
});

scene('shop-settings-resubmit', async ({ app, server, language, snap }) => {
  const { longName, rejection } = wording[language];
  const seller = await server.pendingShop({ name: longName, language });
  await seller.review('rejected', rejection);
  await app.open('/settings/shop', { as: seller });
  await snap('reason');

  await app.goOffline();
  await app.press('settings.resubmit.action');
  await app.text('errors.noAnswer').waitFor();
});

scene('hours', async (stage) => {
  const { app, snap } = stage;
  await app.open('/settings/hours', { as: await tradingShop(stage) });
  await snap('usual');

  await pickClosingTime(app, SATURDAY, '09:00');
  await app.press('common.save');
  await snap('refused');

  await pickClosingTime(app, SATURDAY, '00:30');
  await app.toggle('settings.hours.openOn', { day: app.format.weekday(SUNDAY) }).click();
  await snap('overnight');

  await app.scrollToEnd();
});

scene('hours-closed', async (stage) => {
  const seller = await tradingShop(stage);
  const shop = await seller.updateShop({
    hours: seller.shop.hours.map((day) => ({ ...day, closed: true })),
  });
  await stage.app.open('/settings/hours', { as: { ...seller, shop } });
  await stage.app.scrollToEnd();
});

scene('print-prices', async (stage) => {
  const { app, snap } = stage;
  await app.open('/settings/printing', { as: await tradingShop(stage) });
  await app.fill('settings.printing.colourPage', '1,500');
  await snap('usual');

  await app.toggle('settings.printing.toggle').click();
  await app.fill('settings.printing.blackAndWhitePage', '0');
  await app.fill('settings.printing.colourPage', '10,000');
  await app.fill('settings.printing.binding', '100,000');
  await app.press('common.save');
  await snap('refused');
  await app.scrollToEnd();
});
