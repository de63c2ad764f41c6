import { scene } from './scene';
import { enormousShop, tradingShop, wording } from './trading-shop';

scene('profile', async (stage) => {
  const seller = await tradingShop(stage, [7]);
  await seller.orderIn('preparing');
  await seller.orderIn('out_for_delivery');
  await stage.app.open('/profile', { as: seller });
});

scene('profile-preferences', async (stage) => {
  const { app, language, snap } = stage;
  await app.open('/profile', { as: await tradingShop(stage) });
  await app.press('common.language');
  await snap('language');

  await app.radio(`common.languages.${language}`).click();
  await app.press('profile.appearance.title');
  await snap('appearance');

  await app.radio('profile.appearance.system').click();
  await app.press('profile.signOut.action');
  await snap('sign-out');

  await app.press('profile.signOut.stay');
  await app.scrollToEnd();
});

scene('profile-long', async (stage) => {
  await stage.app.open('/profile', { as: await enormousShop(stage) });
});

scene('profile-unapproved', async ({ app, server, language, snap }) => {
  const { name, rejection, suspension } = wording[language];
  const seller = await server.pendingShop({ name, language });
  await app.open('/profile', { as: seller });
  await snap('pending');

  await seller.review('rejected', rejection);
  await app.words(rejection).waitFor();
  await snap('rejected');

  await seller.review('approved');
  await seller.review('suspended', suspension);
  await app.words(suspension).waitFor();
});

scene('profile-unsent', async (stage) => {
  const { app, snap } = stage;
  await app.open('/orders', { as: await tradingShop(stage) });
  await app.goOffline();
  await app.toggle('shop.switch.label').click();
  await app.tab('profile.title').click();
  await snap('offline');

  await app.press('profile.signOut.action');
});

scene('privacy', async (stage) => {
  await stage.app.open('/settings/privacy', { as: await tradingShop(stage) });
  await stage.snap('top');
  await stage.app.scrollToEnd();
});
