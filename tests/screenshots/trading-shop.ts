import { sampleCustomer } from '@warraq/dev-server/samples/customers';
import { baghdadInstant, shiftDay } from '@warraq/domain/baghdad-time';
import { limits } from '@warraq/domain/limits';

import { takingsOf } from '../support/takings';
import type { Stage } from './scene';

export const wording = {
  ar: {
    name: 'مكتبة دجلة',
    addressText: 'شارع المتنبي، مقابل مقهى الشابندر',
    prepNote: 'نجهّز الطلب خلال 20 دقيقة، والطباعة مع التجليد خلال ساعة.',
    longName: 'مكتبة ومطبعة دار الحكمة للكتب المدرسية والملازم والقرطاسية '
      .repeat(3)
      .slice(0, limits.nameLength),
    rejection: 'الموقع على الخريطة لا يطابق العنوان. ضع الدبوس عند باب المكتبة.',
    suspension: 'تكررت شكاوى الزبائن من طلبات ناقصة.',
  },
  en: {
    name: 'Tigris Bookshop',
    addressText: 'Mutanabbi Street, by Shabandar Café',
    prepNote: 'Orders are ready in 20 minutes. Printing with binding takes an hour.',
    longName: 'The House of Wisdom Bookshop and Press for Schools '
      .repeat(3)
      .slice(0, limits.nameLength),
    rejection: 'The pin does not match the address. Put it on the shop’s door.',
    suspension: 'Several customers reported missing items.',
  },
};

const TODAY = '2027-01-07';
const NOW = baghdadInstant(TODAY, '18:16');

/** An approved shop, in the early evening, that has delivered so many orders on each day to today. */
export async function tradingShop({ app, server, language }: Stage, ordersByDay: number[] = []) {
  await app.page.clock.setSystemTime(NOW);
  await server.setClock(NOW);
  const { name, addressText, prepNote } = wording[language];
  const seller = await server.pendingShop({ name, addressText, language });
  await seller.updateShop({ prepNote, printingEnabled: true, bindingPrice: 1_000 });
  const shop = await seller.review('approved');
  const product = await seller.addProduct({ price: 6_250 });
  const takings = takingsOf(server, seller, 3_000);

  for (const [index, orders] of ordersByDay.entries()) {
    const day = shiftDay(TODAY, index + 1 - ordersByDay.length);
    for (let turn = 0; turn < orders; turn += 1) {
      await server.setClock(baghdadInstant(day, `${10 + turn}:${12 + turn * 5}`));
      const customer = sampleCustomer(turn, language);
      const order = { ...customer, items: [{ productId: product.id, qty: 1 + (turn % 4) }] };
      if (turn === 4) await takings.deliverOutsideOrder(customer);
      else if (turn % 2 === 1) await takings.deliverByDriver(order);
      else await takings.deliverMyself(order);
    }
  }
  await server.setClock(NOW);
  return { ...seller, shop };
}

/** The longest name that a shop may have, and a day's sales past a billion dinars. */
export async function enormousShop({ server, language }: Stage) {
  const seller = await server.openShop({ name: wording[language].longName, language });
  const product = await seller.addProduct({ price: limits.price.max });
  const takings = takingsOf(server, seller);
  await takings.deliverMyself({
    customerName: wording[language].longName,
    items: [{ productId: product.id, qty: 120 }],
  });
  await takings.deliverOutsideOrder({ cashToCollect: limits.cash.max });
  return seller;
}
