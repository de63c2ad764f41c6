import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { purgePrintFiles } from '@warraq/server/printing/purge-print-files';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { ok } from '../support/caller';
import { pngClaiming } from '../support/hostile-files';
import { aPdf, aPlainPdf, orderPrintJob, upload } from '../support/sample-files';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, customer, anyone, setClock, filesFolder, context } = await serverForThisFile();

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const scan = blank(248, 350);
const [jpeg, png, pdf] = [
  await scan.jpeg().toBuffer(),
  await scan.png().toBuffer(),
  await aPdf(12),
];

const send = (bytes: Uint8Array, name = 'file.pdf') =>
  upload(customer, '/customer/print-files', bytes, name);
const isStored = (fileId: string) => existsSync(join(filesFolder, 'print-files', fileId));

describe('uploading', async () => {
  const plain = await aPlainPdf(3);

  test("counts a PDF's pages", async () => {
    expect(await ok(send(pdf, 'ملزمة الفيزياء [1] #2.pdf'))).toEqual({
      fileId: expect.any(String),
      fileName: 'ملزمة الفيزياء [1] #2.pdf',
      pages: 12,
    });
  });

  test.each([
    ['scan.jpg', jpeg],
    ['scan.png', png],
    ['scan.webp', await blank(40, 60).webp().toBuffer()],
    ['photo.heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['108-megapixels.png', await pngClaiming(10_400)],
    ['long-screenshot.jpg', await blank(100, 14_000).jpeg({ progressive: true }).toBuffer()],
  ])('counts %s as one page', async (name, bytes) => {
    expect(await ok(send(bytes, name))).toMatchObject({ fileName: name, pages: 1 });
  });

  test('takes a PDF that is locked only against editing', async () => {
    const ownerLocked = await aPdf(3, { ownerPassword: 'teacher' });

    expect(await ok(send(ownerLocked))).toMatchObject({ pages: 3 });
  });

  test.each([
    ['no end marker', plain.replace('%%EOF', '')],
    [
      'a leftover page tree that its index does not list',
      plain.replace('startxref', '1 0 obj\n<</Type/Pages/Count 1/Kids[4 0 R]>>\nendobj\nstartxref'),
    ],
  ])('counts the pages that a viewer shows of a PDF with %s', async (_flaw, text) => {
    expect(await ok(send(Buffer.from(text, 'latin1')))).toMatchObject({ pages: 3 });
  });

  test('tells the sender of a Word file to save it as PDF', async () => {
    const answer = await send(Buffer.from('PK\x03\x04word/document.xml'), 'essay.docx');

    expect(answer.data.message).toMatch(/Word file as PDF/);
  });

  test('takes a PDF of 2,000 pages', async () => {
    expect(await ok(send(await aPdf(2_000)))).toMatchObject({ pages: 2_000 });
  });

  test('names a file that came with no name', async () => {
    const part =
      'Content-Disposition: form-data; name="file"\r\nContent-Type: application/octet-stream';
    const form = Buffer.concat([
      Buffer.from(`--b\r\n${part}\r\n\r\n`),
      pdf,
      Buffer.from('\r\n--b--'),
    ]);
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };

    const added = await ok(customer.post('/customer/print-files', form, { headers }));

    expect(added.fileName).toBe('file.pdf');
  });

  test('drops the folders from a name', async () => {
    expect(await ok(send(pdf, '../x.pdf'))).toMatchObject({ fileName: 'x.pdf' });
  });

  test.each([
    [
      'a PDF with a password',
      'file_locked',
      await aPdf(3, { ownerPassword: 'a', userPassword: 'b' }),
    ],
    ['a PDF of 2,001 pages', 'too_many_pages', await aPdf(2_001)],
    ['a PDF that is cut short', 'file_damaged', pdf.subarray(0, pdf.length / 2)],
    ['a PDF with nothing in it', 'file_damaged', Buffer.from('%PDF-1.7\nnothing\n%%EOF')],
    [
      'a PDF that announces pages that it lacks',
      'file_damaged',
      Buffer.from(plain.replace('/Count 3', '/Count 9'), 'latin1'),
    ],
    ['a JPEG that ends inside its header', 'file_damaged', jpeg.subarray(0, 20)],
    ['an empty file', 'file_unsupported', Buffer.alloc(0)],
  ])('refuses %s as %s', async (_kind, code, bytes) => {
    expect(await send(bytes)).toMatchObject({ status: 422, data: { fields: { file: code } } });
  });
});

describe('ordering', () => {
  test.each([
    ['does not print', { printingEnabled: false }],
    ['does not bind', { bindingPrice: null }],
  ])('a bound job from a shop that %s is refused', async (_kind, changes) => {
    const seller = await openShop();
    const { items } = await orderPrintJob(customer, seller, { binding: true });
    await seller.updateShop(changes);

    const answer = await customer.post('/customer/orders', await seller.orderRequest({ items }));

    expect(answer).toMatchObject({ status: 409, data: { code: 'printing_unavailable' } });
  });

  test('a file that the server does not have is refused', async () => {
    const seller = await openShop();
    await seller.updateShop({ printingEnabled: true });
    const items = [{ printJob: { fileId: randomUUID(), color: false, copies: 1, binding: false } }];

    const answer = await customer.post('/customer/orders', await seller.orderRequest({ items }));

    expect(answer).toMatchObject({ status: 422, data: { fields: { items: 'file_missing' } } });
  });

  test('fixes the price, whatever the page prices become', async () => {
    const seller = await openShop();
    const { order } = await orderPrintJob(customer, seller, { file: pdf, copies: 2 });

    await seller.updateShop({ printPriceBW: 150 });

    expect(await seller.getOrder(order.id)).toMatchObject({
      subtotal: 2_400,
      items: [{ printJob: { price: 2_400 } }],
    });
  });
});

describe('with the file store away', () => {
  const refused = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  const storeAway = { status: 502, data: { code: 'file_store_unavailable' } };

  test('an upload is 502', async () => {
    vi.spyOn(context.files, 'put').mockRejectedValueOnce(refused);

    expect(await send(pdf)).toMatchObject(storeAway);
  });

  test('a download is 502', async () => {
    const seller = await openShop();
    const { fileUrl } = await orderPrintJob(customer, seller);
    vi.spyOn(context.files, 'get').mockRejectedValueOnce(refused);

    expect(await seller.api.get(fileUrl)).toMatchObject(storeAway);
  });
});

describe('downloading', () => {
  test('gives the shop that got the order the very bytes that were sent', async () => {
    const seller = await openShop();
    const { fileUrl } = await orderPrintJob(customer, seller, { file: pdf });

    expect(await ok(seller.api.get(fileUrl, { responseType: 'arraybuffer' }))).toEqual(pdf);
  });

  test('states the length, which the phone needs to show progress', async () => {
    const seller = await openShop();
    const file = await aPdf(500);
    const { fileUrl } = await orderPrintJob(customer, seller, { file });

    expect((await seller.api.get(fileUrl)).headers['content-length']).toBe(String(file.length));
  });

  test('carries an Arabic name in its header', async () => {
    const seller = await openShop();
    const name = 'ملزمة الفيزياء [1] #2.pdf';
    const { fileUrl } = await orderPrintJob(customer, seller, { name });

    const { headers } = await seller.api.get(fileUrl);

    expect(headers['content-disposition']).toContain(
      `filename*=UTF-8''${encodeURIComponent(name)}`,
    );
  });

  test('is 404 for another shop', async () => {
    const { fileUrl } = await orderPrintJob(customer, await openShop());
    const stranger = await openShop();

    expect((await stranger.api.get(fileUrl)).status).toBe(404);
  });

  test('is 401 with no session', async () => {
    const { fileUrl } = await orderPrintJob(customer, await openShop());

    expect((await anyone.get(fileUrl)).status).toBe(401);
  });
});

describe('a file', () => {
  test.each([
    [23, true],
    [25, false],
  ])('that was never ordered is stored after %i hours: %s', async (hours, stored) => {
    const { fileId } = await ok(send(pdf));

    await setClock(addHours(new Date(), hours));

    expect(isStored(fileId)).toBe(stored);
  });

  test.each([
    [29, true],
    [31, false],
  ])('is stored %i days after its order ended: %s', async (days, stored) => {
    const seller = await openShop();
    const { order, fileId } = await orderPrintJob(customer, seller);
    await seller.takeTo(order, 'delivered');

    await setClock(addDays(new Date(), days));

    expect(isStored(fileId)).toBe(stored);
  });

  test('stays for as long as one of its orders is unfinished', async () => {
    const seller = await openShop();
    const { order, items, fileId } = await orderPrintJob(customer, seller);
    await seller.takeTo(order, 'delivered');
    await seller.orderIn('accepted', { items });

    await setClock(addDays(new Date(), 60));

    expect(isStored(fileId)).toBe(true);
  });

  test('goes at once with the account of the shop that got it', async () => {
    const seller = await openShop();
    const { fileId } = await orderPrintJob(customer, seller);

    await ok(seller.api.delete('/account', { data: { passcode: seller.passcode } }));

    expect(isStored(fileId)).toBe(false);
  });

  test("outlives one shop's account while another shop's order needs it", async () => {
    const [leaving, staying] = [await openShop(), await openShop()];
    const { items, fileUrl } = await orderPrintJob(customer, leaving);
    await staying.updateShop({ printingEnabled: true });
    await staying.placeOrder({ items });

    await ok(leaving.api.delete('/account', { data: { passcode: leaving.passcode } }));

    expect((await staying.api.get(fileUrl)).status).toBe(200);
  });

  test('that the store failed to remove is removed by the next purge', async () => {
    const { fileId } = await ok(send(pdf));
    const later = addDays(new Date(), 2);
    const files = { ...context.files, remove: () => Promise.reject(new Error('store away')) };
    await expect(purgePrintFiles({ ...context, files, now: () => later })).rejects.toThrow();

    await setClock(later);

    expect(isStored(fileId)).toBe(false);
  });
});
