import { subHours } from 'date-fns/subHours';

import { pay, takingsOf } from '../support/takings';
import { showPrintedPage } from './printed-page';
import { scene } from './scene';
import { enormousShop, tradingShop } from './trading-shop';

scene('cash', async (stage) => {
  const { app, snap } = stage;
  await app.open('/cash', { as: await tradingShop(stage, [3, 6, 4, 2, 8, 3, 7]) });
  await snap('today');
  await app.scrollToEnd();
});

scene('cash-large', async (stage) => {
  await stage.app.open('/cash', { as: await enormousShop(stage) });
  await stage.snap('top');
  await stage.app.scrollToEnd();
});

scene('cash-owing', async ({ app, server, language }) => {
  const seller = await server.openShop({ language });
  await takingsOf(server, seller).deliverOutsideOrder({ customerName: '', cashToCollect: 0 });
  await app.open('/cash', { as: seller });
  await app.scrollToEnd();
});

scene('cash-empty', async (stage) => {
  await stage.app.open('/cash', { as: await tradingShop(stage) });
});

scene('cash-loading', async (stage) => {
  await stage.app.hold('/cash');
  await stage.app.open('/cash', { as: await tradingShop(stage) });
});

scene('cash-error', async (stage) => {
  await stage.app.fail('/cash');
  await stage.app.open('/cash', { as: await tradingShop(stage) });
  await stage.app.button('common.retry').waitFor();
});

scene('cash-offline', async (stage) => {
  const { app } = stage;
  await app.open('/profile', { as: await tradingShop(stage, [2, 3]) });
  await app.goOffline();
  await app.press('cash.title');
  await app.button('common.retry').waitFor();
  await app.scrollToEnd();
});

scene('balance', async (stage) => {
  const { app, server, language, snap } = stage;
  const seller = await tradingShop(stage, [6, 4, 5]);
  const now = server.clock.now();
  await server.setClock(subHours(now, 33));
  await pay(seller, { amount: 62_000, note: language === 'ar' ? 'وصل 418' : 'Receipt 418' });
  await server.setClock(now);
  await app.open('/balance', { as: seller });
  await snap('list');

  await app.row('cash.balance.received').click();
  await snap('removal');
  await app.press('cash.removal.keep');

  await app.press('cash.payment.title');
  await snap('payment');
  await app.press('cash.payment.submit');

  await app.press('cash.statement.share');
  await app.radio('cash.statement.periods.week').click();
  await snap('periods');
  await app.press('cash.statement.submit');
  await showPrintedPage(app);
});

scene('balance-empty', async (stage) => {
  await stage.app.open('/balance', { as: await tradingShop(stage) });
});
