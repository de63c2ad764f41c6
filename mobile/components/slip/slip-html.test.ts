import type { Order, OrderItem } from '@warraq/domain/order';
import { expect, test } from 'vitest';

import { locales } from '../../i18n/locales';
import { slipHtml } from './slip-html';

const shop = { name: 'Tigris Bookshop', addressText: 'Mutanabbi Street', phone: '+9647700000001' };

const notes: OrderItem = {
  productId: null,
  name: 'Physics notes',
  author: null,
  qty: 2,
  orderedQty: 2,
  unitPrice: 8_000,
  stage: 'preparatory',
  grade: 6,
  branch: 'scientific',
  subject: null,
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
  customerNote: 'Blue covers, please',
  addressText: 'Karrada',
} as Order;

/** The words on the paper, without tags and direction marks. */
function printed(html: string) {
  return html.replace(/<[^>]+>|[\u2066\u2069]/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  ['the shop', 'Tigris Bookshop Mutanabbi Street 0770 000 0001'],
  ['the number, with the time in Baghdad', 'Order #1042 10 Jan 2027 · 1:00 AM'],
  ['each line with its stage', '2 Physics notes 6th scientific · 8,000 IQD 16,000'],
  ['the customer’s note', 'Customer’s note Blue covers, please'],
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

const slipWith = (line: Partial<OrderItem>) =>
  slipHtml({ ...order, items: [{ ...notes, ...line }] }, shop, locales.en);

test('a line names its subject and its teacher', () => {
  const html = slipWith({ name: 'Golden notes', subject: 'physics', author: 'Ali Hassan' });

  expect(printed(html)).toContain('Golden notes 6th scientific · Physics · Ali Hassan');
});

test('a lowered line says how many were ordered', () => {
  expect(printed(slipWith({ qty: 1 }))).toContain('8,000 IQD · 2 ordered 8,000');
});

test('a removed line stays, struck through', () => {
  expect(slipWith({ qty: 0 })).toContain('<s><bdi>Physics notes</bdi></s>');
});

test('a phone number in an Arabic note keeps its order', () => {
  const html = slipHtml({ ...order, customerNote: 'اتصل على 0770 123 4567' }, shop, locales.ar);

  expect(html).toContain('\u20660770 123 4567\u2069');
});

test('an Arabic slip runs from right to left', () => {
  expect(slipHtml(order, shop, locales.ar)).toContain('<html lang="ar" dir="rtl">');
});

const markup = '<i>Tom & "Jerry"</i>';

test.each([
  ['a customer’s name', { ...order, customerName: markup }, shop],
  ['a customer’s address', { ...order, addressText: markup }, shop],
  ['a customer’s note', { ...order, customerNote: markup }, shop],
  ['a line’s teacher', { ...order, items: [{ ...notes, author: markup }] }, shop],
  ['a line’s name', { ...order, items: [{ ...notes, name: markup }] }, shop],
  ['the shop’s name', order, { ...shop, name: markup }],
  ['the shop’s address', order, { ...shop, addressText: markup }],
])('markup in %s stays text', (_field, typedOrder, typedShop) => {
  const html = slipHtml(typedOrder, typedShop, locales.en);

  expect(html).toContain('<bdi>&lt;i&gt;Tom &amp; &quot;Jerry&quot;&lt;/i&gt;</bdi>');
  expect(html).not.toContain('<i>');
});
