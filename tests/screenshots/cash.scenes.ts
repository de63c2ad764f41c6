import { takingsOf } from '../support/takings';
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
