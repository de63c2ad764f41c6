import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { waitForBlockedQueries } from '../support/blocked-queries';
import { ok } from '../support/caller';
import {
  pdfThatUnpacksToAGigabyte,
  pngClaiming,
  workbookThatUnpacksToAGigabyte,
  workbookWithFarApartCells,
} from '../support/hostile-files';
import { aPdf, formHeaders, formStart, upload } from '../support/sample-files';
import { serverForThisFile } from '../support/server-per-file';

const MEGABYTE = 1024 * 1024;

const { app, db, pendingShop, customer, anyone, context, filesFolder } = await serverForThisFile();

async function senderTo(path: string) {
  return path.startsWith('/customer') ? customer : (await pendingShop()).api;
}

describe.each([
  ['/images', 1],
  ['/products/import', 16],
  ['/customer/print-files', 50],
])('POST %s', (path, megabytes) => {
  const tooLarge = { status: 413, data: { message: expect.stringContaining(` ${megabytes} MB`) } };

  /** The form never ends, so an answer shows that the server did not wait for the rest. */
  async function startSending(bytes: number, headers = {}) {
    const form = new PassThrough();
    form.write(Buffer.concat([formStart('big'), Buffer.alloc(bytes)]));
    const api = await senderTo(path);
    const answer = await api.post(path, form, {
      headers: { ...formHeaders, ...headers },
      maxRedirects: 0,
    });
    answer.request.destroy();
    return answer;
  }

  test('refuses a file one byte past its limit, and names the limit', async () => {
    const file = Buffer.alloc(megabytes * MEGABYTE + 1);

    expect(await upload(await senderTo(path), path, file)).toMatchObject(tooLarge);
  });

  test('refuses a stated length past its limit before the file is sent', async () => {
    expect(await startSending(10, { 'content-length': 1024 * MEGABYTE })).toMatchObject(tooLarge);
  });

  test('refuses a file of unstated length as soon as it passes the limit', async () => {
    expect(await startSending(megabytes * MEGABYTE + 1024)).toMatchObject(tooLarge);
  });

  test.each([
    ['no body', undefined, {}],
    ['JSON', { file: 'x' }, {}],
    ['a form with no boundary', 'x', { 'content-type': 'multipart/form-data' }],
    ['a form that is cut short', Buffer.concat([formStart('a'), Buffer.from('x')]), formHeaders],
  ])('asks for the file when sent %s', async (_kind, body, headers) => {
    const api = await senderTo(path);

    expect(await api.post(path, body, { headers })).toMatchObject({
      status: 422,
      data: { fields: { file: 'required' } },
    });
  });
});

test('an upload whose sender left before it was read is not waited for', async () => {
  const { api } = await pendingShop();
  const blocker = await db.startTransaction().execute();
  await sql`lock table sessions`.execute(blocker);
  const arrival = once(app.server, 'request');
  const sending = Promise.allSettled([upload(api, '/images', Buffer.alloc(10))]);
  const [{ socket }, response] = await arrival;
  await waitForBlockedQueries(db, 1);

  socket.destroy();
  await sending;
  await blocker.rollback().execute();

  await expect.poll(() => response.statusCode).toBe(422);
});

test.each(['/images', '/customer/print-files'])(
  'POST %s refuses a small image with enormous dimensions',
  async (path) => {
    expect(await upload(await senderTo(path), path, await pngClaiming(50_000))).toMatchObject({
      status: 422,
      data: { fields: { file: 'image_too_many_pixels' } },
    });
  },
);

test.each([
  [1024 * MEGABYTE, 'sheet_too_heavy'],
  [1024, 'sheet_damaged'],
])('a workbook that unpacks to a gigabyte and claims %i bytes is %s', async (claimed, code) => {
  const workbook = workbookThatUnpacksToAGigabyte(claimed);

  const answer = await upload((await pendingShop()).api, '/products/import', workbook);

  expect(answer.data.code).toBe(code);
});

test('a workbook that spans 800 million cells is judged by the two that are filled', async () => {
  const answer = await upload(
    (await pendingShop()).api,
    '/products/import',
    await workbookWithFarApartCells(),
  );

  expect(answer.data.code).toBe('sheet_no_headings');
});

test('a PDF that unpacks to a gigabyte is refused', async () => {
  expect(
    await upload(customer, '/customer/print-files', pdfThatUnpacksToAGigabyte()),
  ).toMatchObject({
    status: 413,
    data: { code: 'file_too_heavy' },
  });
});

test('a sound PDF is counted after the worker was stopped over another', async () => {
  await upload(customer, '/customer/print-files', pdfThatUnpacksToAGigabyte());

  expect(await ok(upload(customer, '/customer/print-files', await aPdf(3)))).toMatchObject({
    pages: 3,
  });
});

describe('the file worker', () => {
  async function pdfOnDisk(pages: number) {
    const path = join(filesFolder, randomUUID());
    await writeFile(path, await aPdf(pages, { ownerPassword: 'teacher' }));
    return path;
  }

  test("lets another request be answered while it counts a large PDF's pages", async () => {
    const counting = context.fileWorker.run('countPdfPages', await pdfOnDisk(2_000));

    const first = await Promise.race([counting, anyone.get('/health')]);

    expect(first).toMatchObject({ status: 200 });
    await counting;
  });

  test('lets a photo pass the PDFs that are waiting', async () => {
    const path = await pdfOnDisk(1);
    const counts = Array.from({ length: 3 }, () => context.fileWorker.run('countPdfPages', path));
    const photo = context.fileWorker.run('renderPhoto', { path, shape: 'square' });

    const first = await Promise.race([photo.then(() => 'the photo'), counts[1]]);

    expect(first).toBe('the photo');
    await Promise.all(counts);
  });

  test('turns a file away with 429 while 32 are waiting', async () => {
    const path = await pdfOnDisk(1);
    const count = () => context.fileWorker.run('countPdfPages', path);
    const waiting = Array.from({ length: 32 }, count);

    await expect(count()).rejects.toMatchObject({ status: 429 });
    await Promise.all(waiting);
  });
});
