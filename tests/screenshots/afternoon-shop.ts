import { sampleCustomer } from '@warraq/dev-server/samples/customers';
import { baghdadInstant } from '@warraq/domain/baghdad-time';
import type { NewProduct } from '@warraq/domain/menu-changes';
import type { OrderStatus } from '@warraq/domain/order';

import { ok } from '../support/caller';
import { aPdf, upload } from '../support/sample-files';
import type { Stage } from './scene';

const THURSDAY = '2027-01-07';
const NOW = '16:16';

const shops = {
  ar: { name: 'مكتبة دجلة', addressText: 'شارع المتنبي' },
  en: { name: 'Tigris Bookshop', addressText: 'Mutanabbi Street' },
};

const names = {
  ar: ['ملزمة الفيزياء 2027', 'دفتر 100 ورقة', 'علبة هندسة', 'أقلام جاف زرقاء'],
  en: ['Physics notes 2027', 'A4 notebook', 'Geometry set', 'Blue pens'],
};

/** Makes it 4:16 PM on both the server and the phone. */
export async function setAfternoon({ app, server }: Stage) {
  await server.setClock(baghdadInstant(THURSDAY, NOW));
  await app.page.clock.setSystemTime(baghdadInstant(THURSDAY, NOW));
}

/** An approved shop with its usual hours, in the afternoon. */
export async function afternoonShop(stage: Stage) {
  const { app, server, language } = stage;
  const setClock = (time: string) => server.setClock(baghdadInstant(THURSDAY, time));
  await setAfternoon(stage);
  const pending = await server.pendingShop({ language, ...shops[language] });
  const seller = { ...pending, shop: await pending.review('approved') };
  await server.db
    .updateTable('shops')
    .set({ lastOrderNumber: 1_035 })
    .where('id', '=', seller.shop.id)
    .execute();

  async function line(qty: number, product: Partial<NewProduct>) {
    return { productId: (await seller.addProduct(product)).id, qty };
  }

  async function printLine() {
    await seller.updateShop({ printingEnabled: true, printPriceBW: 100 });
    const file = await aPdf(12);
    const { fileId } = await ok(
      upload(server.customer, '/customer/print-files', file, 'Chapter 3.pdf'),
    );
    return { printJob: { fileId, color: false, copies: 2, binding: false } };
  }

  const [notes, notebook, geometrySet, pens] = names[language];
  const baskets = [
    [
      await line(1, { name: notes, price: 8_000, kind: 'notes', stage: 'preparatory', grade: 6 }),
      await line(3, { name: notebook }),
      await printLine(),
    ],
    [
      await line(1, { name: geometrySet, price: 3_500 }),
      await line(1, { name: pens, price: 1_750 }),
    ],
  ];
  let turn = -1;

  /** The next customer's order, placed at that time and taken to that status. */
  async function order(status: OrderStatus, time = '16:12') {
    turn += 1;
    await setClock(time);
    const items = baskets[turn % baskets.length];
    const placed = await seller.placeOrder({ ...sampleCustomer(turn, language), items });
    await setClock(NOW);
    return seller.takeTo(placed, status);
  }

  return { seller, line, order, setClock, open: (path: string) => app.open(path, { as: seller }) };
}
