import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Product } from '@warraq/domain/menu';
import type { Shop } from '@warraq/domain/shop';
import type { Context } from '@warraq/server/context';
import { addImage } from '@warraq/server/images/add-image';
import { createProduct } from '@warraq/server/menu/create-products';
import { createSection } from '@warraq/server/menu/create-section';
import { addPrintFile } from '@warraq/server/printing/add-print-file';
import type { Upload } from '@warraq/server/uploads/receive-upload';

import { catalogue } from './catalogue';
import { drawCover } from './covers';
import type { Cover } from './covers';
import { samplePdf } from './sample-pdf';

/** The server takes uploads as files on disk. */
async function asUpload<Result>(
  bytes: Buffer,
  file: Pick<Upload, 'name' | 'type'>,
  add: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'warraq-sample-'));
  const path = join(folder, file.name);
  await writeFile(path, bytes);
  return add({ ...file, path, size: bytes.length }).finally(() => rm(folder, { recursive: true }));
}

async function addCover(context: Context, shopId: string, cover: Cover): Promise<string> {
  const { url } = await asUpload(
    await drawCover(cover),
    { name: 'cover.png', type: 'image/png' },
    (upload) => addImage(context, upload, { shopId, shape: 'square' }),
  );
  return url;
}

export async function addSamplePrintFile(context: Context): Promise<string> {
  const { fileId } = await asUpload(
    await samplePdf(12),
    { name: 'Chapter 3.pdf', type: 'application/pdf' },
    (upload) => addPrintFile(context, upload),
  );
  return fileId;
}

export async function addSampleMenu(
  context: Context,
  { id: shopId, language }: Shop,
): Promise<Product[]> {
  const added: Product[] = [];
  for (const { kind, products, ...names } of catalogue) {
    const section = await createSection(
      context,
      { id: randomUUID(), shopId },
      { nameAr: names.ar, nameEn: names.en },
    );
    for (const { ar, en, author, cover, ...details } of products) {
      const imageUrl = cover && (await addCover(context, shopId, cover));
      const product = {
        ...details,
        name: { ar, en }[language],
        author: author?.[language],
        kind,
        imageUrl,
        sectionId: section.id,
      };
      added.push(await createProduct(context, { id: randomUUID(), shopId }, product));
    }
  }
  return added;
}
