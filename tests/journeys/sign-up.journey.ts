import { join } from 'node:path';

import { expect } from '@playwright/test';
import { kindNames } from '@warraq/domain/school-words';

import { caller, ok } from '../support/caller';
import { repository } from '../support/expo';
import { newPhone, PASSCODE } from '../support/world';
import { journey } from './journey';

journey('a new seller signs up and adds a product with its photo', async ({ app, server }) => {
  const phone = newPhone();

  await app.open('/');
  await app.press('accounts.createAccount');
  await app.fill('common.phone', phone);
  await app.fill('accounts.passcode', PASSCODE);
  await app.fill('accounts.passcodeAgain', PASSCODE);
  await app.press('common.continue');
  await app.fill('accounts.shop.name', 'مكتبة دجلة');
  await app.press('location.change');
  await app.dragMap();
  await app.press('location.confirm');
  await app.press('accounts.sendCode');
  await app.field('accounts.code.label').waitFor();
  const [sms] = await server.smsTo(phone);
  await app.fill('accounts.code.label', sms?.code ?? '');
  await expect(app.text('notices.pending')).toBeVisible();

  await app.press('menu.addProduct');
  await app.row('menu.editor.photo').click();
  await app.chooseFile(app.row('common.photo.library'), join(repository, 'mobile/assets/icon.png'));
  await app.fill('menu.editor.name', 'دفتر 100 ورقة');
  await app.fill('menu.editor.price', '١٥٠٠');
  await app.press('menu.editor.section');
  await app.fill('menu.sections.name', 'دفاتر');
  await app.press('menu.sections.create');
  await app.page.getByRole('radio', { name: kindNames[app.language].stationery }).click();
  await app.press('common.save');

  const signedIn = await ok(server.anyone.post('/auth/login', { phone, passcode: PASSCODE }));
  const anotherPhone = caller(server.url, signedIn.token);
  await expect
    .poll(() => ok(anotherPhone.get('/products')))
    .toMatchObject({
      items: [{ name: 'دفتر 100 ورقة', price: 1_500, imageUrl: expect.any(String) }],
    });
});
