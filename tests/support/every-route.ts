import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import { drawCover } from '@warraq/dev-server/samples/covers';
import type { AxiosInstance } from 'axios';
import type { FastifyInstance } from 'fastify';

import { ok } from './caller';
import { bookDriver, outsideOrder, quoteFor } from './deliveries';
import { aPdf, orderPrintJob, upload } from './sample-files';
import { serverForThisFile } from './server-per-file';
import { pay } from './takings';
import type { TestServer } from './test-server';
import { PASSCODE, shopDetails } from './world';

export interface SampleRequest {
  /** What `:id` stands for. */
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
  file?: Uint8Array;
}

/** A test server, and the product's routes as it registered them, such as `GET /orders/:id`. */
export async function serverWithRouteList() {
  const registered: { app: FastifyInstance; route: string }[] = [];
  subscribe('fastify.initialization', ({ fastify: app }: { fastify: FastifyInstance }) => {
    app.addHook(
      'onRoute',
      ({ method, url }) => void registered.push({ app, route: `${method} ${url}` }),
    );
  });
  const server = await serverForThisFile();
  const routes = registered.filter(({ app }) => app === server.app).map(({ route }) => route);
  return { server, routes: routes.filter((route) => !/^(HEAD|OPTIONS) | \/dev\b/.test(route)) };
}

export function send(
  api: AxiosInstance,
  route: string,
  { id = randomUUID(), query, body, file }: SampleRequest = {},
) {
  const [method, pattern] = route.split(' ');
  const url = `${pattern.replace(':id', encodeURIComponent(id))}?${new URLSearchParams(query)}`;
  if (file) return upload(api, url, file);
  return api.request({
    method,
    url,
    data: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  });
}

/** A shop with one of everything, and for each route that takes input a well-formed request about it. */
export async function shopWithSampleRequests({ openShop, customer, courier }: TestServer) {
  courier.company.mode = 'manual';
  const seller = await openShop();
  const { phone, shop } = seller;
  const photo = await drawCover({ item: 'pens', colour: 'blue' });
  const imageUrl: string = (await ok(upload(seller.api, '/images', photo))).url;
  const product = await seller.addProduct({
    imageUrl,
    kind: 'notes',
    stage: 'preparatory',
    grade: 6,
  });
  const { order, fileId } = await orderPrintJob(customer, seller);
  const accepted = await seller.orderIn('accepted');
  const idIn = (path: string) => /[0-9a-f-]{36}/.exec(path)![0];
  const delivery = await bookDriver(seller);
  const { quoteId } = await quoteFor(seller);
  const [notification] = await seller.notifications();
  const payment = await ok(pay(seller, { amount: 5_000 }));
  const paging = { cursor: '1', limit: '10' };
  const lines = [
    { productId: product.id, qty: 1 },
    { printJob: { fileId, color: false, copies: 1, binding: false } },
  ];

  const requests: Record<string, SampleRequest> = {
    'POST /auth/sms-code': { body: { phone, purpose: 'reset', language: 'ar' } },
    'POST /auth/check-code': { body: { phone, purpose: 'reset', code: '123456' } },
    'POST /auth/verify': { body: { phone, code: '123456', passcode: PASSCODE, shop: shopDetails } },
    'POST /auth/login': { body: { phone, passcode: PASSCODE } },
    'POST /auth/reset': { body: { phone, code: '123456', passcode: PASSCODE } },
    'POST /auth/logout': {},
    'DELETE /account': { body: { passcode: 'not-this' } },
    'GET /account/deletion': { query: { shopId: shop.id } },
    'PUT /shop': { body: { ...shop, logoUrl: imageUrl } },
    'POST /shop/resubmit': {},
    'PUT /sections': { body: { ids: [product.sectionId] } },
    'PUT /sections/:id': { id: product.sectionId, body: { nameAr: 'الأقلام', nameEn: 'Pens' } },
    'PATCH /sections/:id': { id: product.sectionId, body: { nameAr: 'الأقلام', nameEn: 'Pens' } },
    'DELETE /sections/:id': { id: product.sectionId },
    'GET /products/changes': { query: { since: '1-1:1' } },
    'PATCH /products': { body: { ids: [product.id], sectionId: product.sectionId, hidden: false } },
    'PUT /products': { body: { items: [product] } },
    'PUT /products/prices': { body: { items: [{ id: product.id, price: product.price }] } },
    'DELETE /products': { body: { ids: [(await seller.addProduct()).id] } },
    'PUT /products/:id': { id: product.id, body: product },
    'PATCH /products/:id': { id: product.id, body: product },
    'DELETE /products/:id': { id: (await seller.addProduct()).id },
    'GET /products/export': { query: { language: 'ar' } },
    'POST /products/import': {
      query: { dryRun: 'false' },
      file: Buffer.from('name,section,price\nPen,Pens,500\n'),
    },
    'POST /products/import/settle': { body: { importId: randomUUID() } },
    'POST /images': { query: { shape: 'square' }, file: photo },
    'GET /images/:id.jpg': { id: idIn(imageUrl) },
    'GET /images/:id.thumb.jpg': { id: idIn(imageUrl) },
    'GET /orders': { query: { ...paging, segment: 'new', q: 'Zainab' } },
    'GET /orders/:id': { id: order.id },
    'POST /orders/:id/transition': {
      id: order.id,
      body: { to: 'rejected', reason: 'other', note: 'Power cut', moveId: randomUUID() },
    },
    'PATCH /orders/:id/items': { id: order.id, body: { lines: [{ index: 0, qty: 1 }] } },
    'PUT /orders/:id/cancel-request': {
      id: accepted.id,
      body: { reason: 'other', note: 'Moved house' },
    },
    'DELETE /orders/:id/cancel-request': { id: accepted.id },
    'GET /print-files/:id': { id: fileId },
    'POST /deliveries/quote': { body: { ...outsideOrder, note: 'Blue gate', addFee: true } },
    'POST /deliveries': { body: { quoteId } },
    'GET /deliveries': { query: { ...paging, segment: 'active', q: 'Noor' } },
    'POST /deliveries/withdraw-quote': { body: { quoteId: randomUUID() } },
    'GET /deliveries/customers': { query: { phone: '0770' } },
    'GET /deliveries/:id': { id: delivery.id },
    'POST /deliveries/:id/cancel': { id: delivery.id },
    'GET /notifications': { query: { ...paging, language: 'ar' } },
    'GET /notifications/:id': { id: notification.id },
    'PUT /notifications': { body: { read: true } },
    'PUT /notifications/:id': { id: notification.id, body: { read: true } },
    'GET /cash': { query: { day: '2027-01-09' } },
    'GET /cash/week': { query: { day: '2027-01-09' } },
    'GET /cash/balance': { query: { limit: '10', cursor: '1799000000000-1' } },
    'GET /cash/statement': { query: { from: '2027-01-01', to: '2027-01-09' } },
    'PUT /cash/payments/:id': { id: payment.id, body: { amount: 5_000, note: 'Receipt 418' } },
    'DELETE /cash/payments/:id': { id: payment.id },
    'GET /sync': { query: { since: (await ok(seller.api.get('/sync'))).cursor, language: 'ar' } },
    'POST /crash-reports': {
      body: { errorType: 'TypeError', frames: ['render:1:2'], route: '/orders', version: '1.0.0' },
    },
    'GET /customer/shops': { query: paging },
    'GET /customer/shops/:id': { id: shop.id },
    'GET /customer/shops/:id/menu': {
      id: shop.id,
      query: { stage: 'preparatory', grade: '6', branch: 'scientific', subject: 'physics' },
    },
    'POST /customer/print-files': { file: await aPdf(2) },
    'POST /customer/orders': {
      body: {
        ...(await seller.orderRequest({ items: lines })),
        expectedTotal: null,
        customerNote: 'Blue covers',
      },
    },
    'GET /customer/orders/:id': { id: order.id },
    'POST /customer/orders/:id/cancel': { id: order.id },
    'GET /admin/shops': { query: { ...paging, status: 'approved' } },
    'POST /admin/shops/:id/review': { id: shop.id, body: { status: 'approved', reason: 'Fine' } },
    'POST /admin/notes': { body: { title: 'Eid', body: 'Happy Eid', shopId: shop.id } },
    'GET /admin/cancel-requests': { query: paging },
    'POST /admin/orders/:id/cancel': { id: order.id, body: { note: 'Nobody home' } },
    'POST /admin/deliveries/:id/resolve': { id: delivery.id, body: { status: 'failed' } },
    'POST /courier/events': { body: courier.company.record(delivery.id, { status: 'assigned' }) },
  };
  return { seller, product, order, quoteId, requests };
}
