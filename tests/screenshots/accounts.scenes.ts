import { newPhone, PASSCODE } from '../support/world';
import { scene } from './scene';

const shopNames = { ar: 'مكتبة دجلة', en: 'Tigris Bookshop' };
const reasons = {
  rejected: {
    ar: 'الموقع على الخريطة لا يطابق عنوان المكتبة.',
    en: "The pin does not match the shop's address.",
  },
  suspended: {
    ar: 'بقيت عدة طلبات بلا رد هذا الأسبوع.',
    en: 'Several orders went unanswered this week.',
  },
};

scene('welcome', ({ app }) => app.open('/'));

scene('sign-in', async ({ app, snap }) => {
  await app.open('/sign-in');
  await app.fill('common.phone', newPhone());
  await app.fill('accounts.passcode', PASSCODE);
  await app.press('accounts.signIn.action');
  await app.text('errors.fields.sign_in_wrong').waitFor();
  await snap('refused');

  await app.goOffline();
  await app.press('accounts.signIn.action');
  await app.text('errors.noAnswer').waitFor();
  await snap('offline');

  await app.mendNetwork();
  await app.open('/sign-in');
});

scene('sign-up', async ({ app, language, snap }) => {
  await app.open('/sign-up');
  await app.fill('common.phone', newPhone().replace('+964', '0'));
  await app.fill('accounts.passcode', PASSCODE);
  await app.fill('accounts.passcodeAgain', PASSCODE);
  await snap('account');

  await app.press('common.continue');
  await app.fill('accounts.shop.name', shopNames[language]);
  await snap('shop');

  await app.press('location.change');
  await snap('pin');
  await app.dragMap({ far: true });
  await snap('pin-outside-iraq');
  await app.press('common.close');

  await app.press('accounts.sendCode');
  await app.fill('accounts.code.label', '482');
});

scene('forgot-passcode', async ({ app, server, language, snap }) => {
  const { phone } = await server.openShop({ language });
  await app.open('/forgot-passcode');
  await snap('phone');

  await app.fill('common.phone', phone);
  await app.press('accounts.sendCode');
  await app.fill('accounts.code.label', '482915');
  await app.text('errors.fields.code_wrong').waitFor();
  await snap('wrong-code');

  const [sms] = await server.smsTo(phone);
  await app.fill('accounts.code.label', sms.code);
  await app.fill('accounts.newPasscode', PASSCODE);
  await app.fill('accounts.passcodeAgain', PASSCODE);
});

for (const status of ['rejected', 'suspended'] as const) {
  scene(`banner-${status}`, async ({ app, server, language }) => {
    const seller = await (status === 'rejected' ? server.pendingShop : server.openShop)({
      language,
    });
    await seller.review(status, reasons[status][language]);
    await app.open('/menu', { as: seller });
    await app.text(`notices.${status}`).waitFor();
  });
}
