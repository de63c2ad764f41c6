import type { Order, OrderItem } from '@warraq/domain/order';
import { expect, test } from 'vitest';

import { locales } from '../../i18n/locales';
import { slipHtml } from './slip-html';

const shop = { name: 'Tigris Bookshop', addressText: 'Mutanabbi Street', phone: '+9647700000001' };

const notes: OrderItem = {
  productId: null,
  name: 'Physics notes',
  qty: 2,
  unitPrice: 8_000,
  stage: 'preparatory',
  grade: 6,
  branch: 'scientific',
  printJob: null,
};

const order = {
  number: 1042,
  createdAt: '2027-01-09T22:00:00Z',
  items: [notes],
  subtotal: 16_000,
  deliveryFee: 3_000,
  total: 19_000,
  customerName: 'Zainab Ali',
  customerPhone: '+9647700000142',
  addressText: 'Karrada',
} as Order;

/** The words on the paper, without tags and direction marks. */
function printed(html: string) {
  return html.replace(/<[^>]+>|[\u2066\u2069]/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  ['the shop', 'Tigris Bookshop Mutanabbi Street 0770 000 0001'],
  ['the number, with the time in Baghdad', 'Order #1042 10 Jan 2027 · 1:00 AM'],
  ['each line with its stage', '2 Physics notes 6th preparatory, scientific · 8,000 IQD 16,000'],
  ['the totals', 'Subtotal 16,000 IQD Delivery fee 3,000 IQD Cash total 19,000 IQD'],
  ['the customer and the address', 'Zainab Ali 0770 000 0142 Karrada'],
])('a slip shows %s', (_part, words) => {
  expect(printed(slipHtml(order, shop, locales.en))).toContain(words);
});

test('a print job’s line shows how to print it', () => {
  const printJob = { pages: 12, color: false, copies: 2, binding: false } as OrderItem['printJob'];
  const items = [{ ...notes, name: 'Chapter 3.pdf', printJob }];

  const html = slipHtml({ ...order, items }, shop, locales.en);

  expect(printed(html)).toContain('Chapter 3.pdf 12 pages · B/W · 2 copies');
});

test('an Arabic slip runs from right to left', () => {
  expect(slipHtml(order, shop, locales.ar)).toContain('<html lang="ar" dir="rtl">');
});

const markup = '<i>Tom & "Jerry"</i>';

test.each([
  ['a customer’s name', { ...order, customerName: markup }, shop],
  ['a customer’s address', { ...order, addressText: markup }, shop],
  ['a line’s name', { ...order, items: [{ ...notes, name: markup }] }, shop],
  ['the shop’s name', order, { ...shop, name: markup }],
  ['the shop’s address', order, { ...shop, addressText: markup }],
])('markup in %s stays text', (_field, typedOrder, typedShop) => {
  const html = slipHtml(typedOrder, typedShop, locales.en);

  expect(html).toContain('<bdi>&lt;i&gt;Tom &amp; &quot;Jerry&quot;&lt;/i&gt;</bdi>');
  expect(html).not.toContain('<i>');
});
