import { sampleCustomer } from '@warraq/dev-server/samples/customers';

import type { Preview } from '../browser/preview';
import { bookDriver, companyOf, outsideOrder } from '../support/deliveries';
import { afternoonShop } from './afternoon-shop';
import { scene } from './scene';
import { tradingShop } from './trading-shop';

async function typeTheWord(app: Preview) {
  await app.page.getByRole('textbox').fill(app.t('profile.deletion.word'));
  await app.press('common.continue');
}

async function deleteWith(app: Preview, passcode: string) {
  await app.fill('accounts.passcode', passcode);
  await app.press('profile.deletion.action');
}

scene('deletion', async (stage) => {
  const { app, snap } = stage;
  const seller = await tradingShop(stage);
  await app.open('/settings/delete-account', { as: seller });
  await snap('word');

  await typeTheWord(app);
  await snap('passcode');

  await deleteWith(app, 'not-this-one');
  await app.text('errors.fields.passcode_wrong').waitFor();
  await snap('wrong-passcode');

  await app.goOffline();
  await deleteWith(app, seller.passcode);
  await app.text('errors.noAnswer').waitFor();
  await snap('offline');

  await app.mendNetwork();
  await app.press('profile.deletion.action');
  await app.text('profile.deletion.done').waitFor();
});

scene('deletion-blocked-by-driver', async ({ app, server, language }) => {
  const seller = await server.openShop({ language });
  await companyOf(server.anyone).behave({ mode: 'manual' });
  await bookDriver(seller, { ...outsideOrder, ...sampleCustomer(0, language) });
  await app.open('/settings/delete-account', { as: seller });
  await typeTheWord(app);
  await deleteWith(app, seller.passcode);
  await app.text('profile.deletion.blocked.delivery').waitFor();
});

scene('deletion-blocked-by-order', async (stage) => {
  const { app } = stage;
  const { seller, order, open } = await afternoonShop(stage);
  await order('out_for_delivery');
  await open('/settings/delete-account');
  await typeTheWord(app);
  await deleteWith(app, seller.passcode);
  await app.text('profile.deletion.blocked.order').waitFor();
});
