import { randomUUID } from 'node:crypto';

import { thumbnailUrl } from '@warraq/domain/image-url';
import { addHours } from 'date-fns/addHours';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { upload } from '../support/sample-files';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { pendingShop, openShop, anyone, customer, setClock } = await serverForThisFile();

function aPicture(width = 800, height = 600, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function addImage(seller: Seller, picture = aPicture().jpeg(), query = ''): Promise<string> {
  return (await ok(upload(seller.api, `/images${query}`, await picture.toBuffer()))).url;
}

const fetchImage = (url: string) => anyone.get<Buffer>(url, { responseType: 'arraybuffer' });
const storedImage = async (url: string) => sharp(await ok(fetchImage(url)));
const metadataOf = async (url: string) => (await storedImage(url)).metadata();

async function statusesOf(url: string) {
  return [(await fetchImage(url)).status, (await fetchImage(thumbnailUrl(url))).status];
}

describe('an uploaded photo', () => {
  test('of 4000×3000 with EXIF rotation 6 ends upright at 1200×1600', async () => {
    const sideways = aPicture(4000, 3000).withMetadata({ orientation: 6 }).jpeg();

    const url = await addImage(await pendingShop(), sideways);

    expect(await metadataOf(url)).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  });

  test('loses its metadata', async () => {
    const tagged = aPicture().withExif({ IFD3: { GPSLatitude: '33/1 18/1 0/1' } });

    const url = await addImage(await pendingShop(), tagged.jpeg());

    expect(await metadataOf(url)).not.toHaveProperty('exif');
  });

  test('is never enlarged', async () => {
    const url = await addImage(await pendingShop(), aPicture(300, 200).png());

    expect(await metadataOf(url)).toMatchObject({ width: 300, height: 200 });
  });

  test('is white where it was transparent', async () => {
    const url = await addImage(await pendingShop(), aPicture(1, 1, 'transparent').png());

    expect([...(await (await storedImage(url)).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  test('stays within 1 MB however grainy it is', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 90 } as const;
    const grainy = sharp({
      create: { width: 1600, height: 1600, channels: 3, background: 'grey', noise },
    });

    const url = await addImage(await pendingShop(), grainy.jpeg({ quality: 35 }));

    expect((await ok(fetchImage(url))).length).toBeLessThanOrEqual(1024 * 1024);
  });

  test('is cropped square for a logo', async () => {
    const url = await addImage(await pendingShop(), aPicture(900, 600).jpeg(), '?shape=square');

    expect(await metadataOf(url)).toMatchObject({ width: 600, height: 600 });
  });

  test('reaches customers as the logo', async () => {
    const seller = await openShop();
    const logoUrl = await addImage(seller);

    await seller.updateShop({ logoUrl });

    expect(await ok(customer.get(`/customer/shops/${seller.shop.id}`))).toMatchObject({ logoUrl });
  });

  test('has a thumbnail for lists', async () => {
    const url = await addImage(await pendingShop(), aPicture(1600, 1200).jpeg());

    expect(await metadataOf(thumbnailUrl(url))).toMatchObject({ width: 320, height: 240 });
  });

  test('can be fetched by anyone and cached for good', async () => {
    const url = await addImage(await pendingShop());

    expect((await fetchImage(url)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });
});

test.each([
  ['text', Buffer.from('not a photo')],
  ['an SVG drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', (await aPicture().jpeg().toBuffer()).subarray(0, 1500)],
])('%s is refused as unreadable', async (_kind, bytes) => {
  const seller = await pendingShop();

  expect(await upload(seller.api, '/images', bytes, 'photo.jpg')).toMatchObject({
    status: 422,
    data: { fields: { file: 'image_unreadable' } },
  });
});

test.each([randomUUID(), '..%2Fprint-files%2Fx'])(
  'a path that names no image is 404',
  async (id) => {
    expect(await statusesOf(`/images/${id}.jpg`)).toEqual([404, 404]);
  },
);

describe('the purge', () => {
  const hoursPass = (hours: number) => setClock(addHours(new Date(), hours));

  test('keeps an unused photo for a day, since its edit may be waiting on the phone', async () => {
    const url = await addImage(await pendingShop());

    await hoursPass(23);

    expect(await statusesOf(url)).toEqual([200, 200]);
  });

  test('removes a photo that its product no longer uses, with its thumbnail', async () => {
    const seller = await pendingShop();
    const url = await addImage(seller);
    const product = await seller.addProduct({ imageUrl: url });
    await ok(seller.api.patch(`/products/${product.id}`, { imageUrl: null }));

    await hoursPass(25);

    expect(await statusesOf(url)).toEqual([404, 404]);
  });

  test.each([
    ['loses it', (api, id) => api.patch(`/products/${id}`, { imageUrl: null })],
    ['is deleted', (api, id) => api.delete(`/products/${id}`)],
  ])('removes a photo that it once kept, when its product %s', async (_, letGo) => {
    const seller = await pendingShop();
    const url = await addImage(seller);
    const product = await seller.addProduct({ imageUrl: url });
    await hoursPass(25);
    await ok(letGo(seller.api, product.id));

    await hoursPass(26);

    expect(await statusesOf(url)).toEqual([404, 404]);
  });

  test('removes a logo that it once kept, when the shop drops it', async () => {
    const seller = await pendingShop();
    const url = await addImage(seller);
    await seller.updateShop({ logoUrl: url });
    await hoursPass(25);
    await seller.updateShop({ logoUrl: null });

    await hoursPass(26);

    expect(await statusesOf(url)).toEqual([404, 404]);
  });

  test("keeps a product's photo", async () => {
    const seller = await pendingShop();
    const url = await addImage(seller);
    await seller.addProduct({ imageUrl: url });

    await hoursPass(25);

    expect(await statusesOf(url)).toEqual([200, 200]);
  });

  test('keeps a logo', async () => {
    const seller = await pendingShop();
    const url = await addImage(seller);
    await seller.updateShop({ logoUrl: url });

    await hoursPass(25);

    expect(await statusesOf(url)).toEqual([200, 200]);
  });

  test("removes a deleted account's photos at once", async () => {
    const seller = await pendingShop();
    const url = await addImage(seller);
    await seller.addProduct({ imageUrl: url });

    await ok(seller.api.delete('/account', { data: { passcode: seller.passcode } }));

    expect(await statusesOf(url)).toEqual([404, 404]);
  });
});
