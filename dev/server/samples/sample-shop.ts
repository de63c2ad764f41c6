import type { Language } from '@warraq/domain/language';
import type { SignedIn } from '@warraq/domain/shop';
import { sendCode } from '@warraq/server/accounts/send-code';
import { signUp } from '@warraq/server/accounts/sign-up';
import { sendNote } from '@warraq/server/notifications/send-note';
import { reviewShop } from '@warraq/server/shops/review-shop';
import { updateShop } from '@warraq/server/shops/update-shop';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { BuiltDevServer } from '../dev-server';
import { TEST_PASSCODE, testLogins } from '../test-logins';
import type { TestLogin } from '../test-logins';
import { sampleHours } from './sample-hours';
import { addSampleMenu } from './sample-menu';
import { addSampleOrders } from './sample-orders';
import { addSampleOutsideOrders, addSamplePayment } from './sample-outside-orders';

const wording: Record<Language, Record<'addressText' | 'prepNote' | 'title' | 'body', string>> = {
  ar: {
    addressText: 'شارع المتنبي',
    prepNote: 'نجهّز الطلب خلال 20 دقيقة، والطباعة خلال ساعة.',
    title: 'امتحانات نصف السنة تقترب',
    body: 'نتوقع زيادة في طلبات الملازم والطباعة هذا الأسبوع. راجع المواد التي نفدت وحدّث أوقات الدوام.',
  },
  en: {
    addressText: 'Mutanabbi Street',
    prepNote: 'Orders are ready in 20 minutes, and printing in an hour.',
    title: 'Mid-year exams are near',
    body: 'We expect more orders for study notes and printing this week. Check what is sold out, and keep your hours up to date.',
  },
};

/** A believable shop with a menu and, if it is approved, a week of orders. */
export async function addSampleShop(
  server: BuiltDevServer,
  { phone, shopName, language, status }: TestLogin,
): Promise<SignedIn> {
  const { context, sms } = server;
  const { addressText, prepNote, ...note } = wording[language];
  await sendCode(context, { phone, purpose: 'sign_up', language });
  const { token, shop } = await signUp(context, {
    phone,
    code: sms.sentTo(phone)[0]?.code ?? '',
    passcode: TEST_PASSCODE,
    shop: { name: shopName, addressText, lat: 33.3406, lng: 44.3889, language },
  });
  const menu = await addSampleMenu(context, shop);
  if (status === 'pending') return { token, shop };

  await updateShop(context, shop.id, {
    prepNote,
    hours: sampleHours,
    printingEnabled: true,
    bindingPrice: 1_000,
  });
  await context.db
    .updateTable('shops')
    .set({ lastOrderNumber: 1_019 })
    .where('id', '=', shop.id)
    .execute();
  const lastWeek = subDays(context.now(), 8);
  const approved = await reviewShop({ ...context, now: () => lastWeek }, shop.id, { status });
  await addSampleOrders(server, approved, menu);
  await addSampleOutsideOrders(server, approved);
  await addSamplePayment(context, approved);
  await sendNote(context, { ...note, shopId: shop.id });
  return { token, shop: approved };
}

/** Adds the shop of each test login that has none. Servers that start together take turns. */
export async function addMissingSampleShops(server: BuiltDevServer): Promise<void> {
  await server.context.db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('sample shops'))`.execute(trx);
    for (const login of testLogins) {
      const account = await trx
        .selectFrom('accounts')
        .select('shopId')
        .where('phone', '=', login.phone)
        .executeTakeFirst();
      if (!account) await addSampleShop(server, login);
    }
  });
}
