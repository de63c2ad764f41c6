import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { ok } from '../support/caller';
import {
  pdfThatUnpacksToAGigabyte,
  pngClaiming,
  workbookThatUnpacksToAGigabyte,
} from '../support/hostile-files';
import { peakMemoryDuring } from '../support/peak-memory';
import { startPlatform } from '../support/platform';
import { aPdf, upload } from '../support/sample-files';
import type { Seller } from '../support/seller';

const platform = await startPlatform();
afterAll(platform.close);
const { pid, openShop, customer } = await platform.startServer();

const megabytes = (count: number) => Buffer.alloc(count * 1024 * 1024 + 1);
const sendPrintFile = (file: Uint8Array) => upload(customer, '/customer/print-files', file);

test.each<[string, number, (seller: Seller) => Promise<{ status: number }>]>([
  ['a JSON body over 1 MB', 413, ({ api }) => api.put('/shop', { name: 'x'.repeat(1024 * 1024) })],
  [
    'a name of 500,000 characters',
    422,
    ({ api }) => api.put('/shop', { name: 'م'.repeat(500_000) }),
  ],
  [
    'an order of 300,000 lines',
    422,
    () => customer.post('/customer/orders', { items: Array(300_000).fill({}) }),
  ],
  [
    'a change to 300,000 products',
    422,
    ({ api }) => api.patch('/products', { ids: Array(300_000).fill(1) }),
  ],
  ['a photo over 1 MB', 413, ({ api }) => upload(api, '/images', megabytes(1))],
  [
    'a small photo of enormous dimensions',
    422,
    async ({ api }) => upload(api, '/images', await pngClaiming(30_000)),
  ],
  ['a print file over 50 MB', 413, () => sendPrintFile(megabytes(50))],
  ['a PDF of 2,001 pages', 422, async () => sendPrintFile(await aPdf(2_001))],
  [
    'a PDF that unpacks to a gigabyte',
    413,
    async () => sendPrintFile(await pdfThatUnpacksToAGigabyte()),
  ],
  ['a spreadsheet over 16 MB', 413, ({ api }) => upload(api, '/products/import', megabytes(16))],
  [
    'a workbook that unpacks to a gigabyte',
    413,
    async ({ api }) => upload(api, '/products/import', await workbookThatUnpacksToAGigabyte()),
  ],
])('%s is refused with %i within 512 MB, file worker included', async (_, status, sendAs) => {
  const answer = sendAs(await openShop());

  const peak = await peakMemoryDuring(pid, answer);

  expect((await answer).status).toBe(status);
  expect(peak).toBeLessThan(512);
});

test('the export of a full menu with the longest texts imports', async () => {
  const seller = await openShop();
  const { shopId, sectionId } = await seller.addProduct();
  const letters = (count: number) => sql`
    (select string_agg(translate(md5(random()::text), '0123456789abcdef', 'ابتثجحخدذرزسشصضط'), '')
     from generate_series(0, ${count} / 32) where product > 0)::varchar(${sql.lit(count)})`;
  await sql`
    insert into products (id, "shopId", "sectionId", name, author, description, price, kind, "updatedAt")
    select gen_random_uuid(), ${shopId}, ${sectionId},
      ${letters(120)}, ${letters(120)}, ${letters(1_000)}, 500, 'other', now()
    from generate_series(1, 9999) as product
  `.execute(platform.db);
  const workbook = await ok(seller.api.get('/products/export', { responseType: 'arraybuffer' }));

  const report = await ok(upload(seller.api, '/products/import', workbook));

  expect(report).toMatchObject({ unchanged: 10_000, problemCount: 0 });
});
