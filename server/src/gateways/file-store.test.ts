import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { afterAll, describe, expect, test } from 'vitest';

import type { FileStore } from './file-store';
import { createFolderFileStore } from './folder-file-store';
import { createS3FileStore } from './s3-file-store';

const folder = mkdtempSync(path.join(tmpdir(), 'warraq-files-'));
afterAll(() => rmSync(folder, { recursive: true }));

const stores = [{ name: 'folder', store: createFolderFileStore(folder) }];

// Given the address of an S3-compatible store with a bucket to spare, the contract runs on it too.
if (process.env.TEST_S3_ENDPOINT) {
  const store = createS3FileStore({
    endpoint: process.env.TEST_S3_ENDPOINT,
    region: process.env.TEST_S3_REGION ?? 'us-east-1',
    bucket: process.env.TEST_S3_BUCKET ?? 'warraq-test',
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
  });
  stores.push({ name: 'S3', store });
}

const newKey = () => `images/${randomUUID()}.jpg`;

async function read(store: FileStore, key: string) {
  const file = await store.get(key);
  return file && { size: file.size, bytes: await buffer(file.stream) };
}

describe.each(stores)('the $name file store', { timeout: 30_000 }, ({ store }) => {
  test('gives back the bytes that were put, with their size', async () => {
    const key = newKey();
    const bytes = randomBytes(100_000);

    await store.put(key, bytes);

    expect(await read(store, key)).toEqual({ size: 100_000, bytes });
  });

  test('takes a file from the disk', async () => {
    const key = newKey();
    const bytes = randomBytes(100_000);
    const upload = path.join(folder, randomUUID());
    writeFileSync(upload, bytes);

    await store.put(key, { path: upload });

    expect(await read(store, key)).toEqual({ size: 100_000, bytes });
  });

  test('gives null for a key that was never put', async () => {
    expect(await store.get(newKey())).toBeNull();
  });

  test('replaces a file when its key is put again', async () => {
    const key = newKey();
    await store.put(key, Buffer.from('the first file'));

    await store.put(key, Buffer.from('second'));

    expect(await read(store, key)).toEqual({ size: 6, bytes: Buffer.from('second') });
  });

  test('keeps one whole file when two are put under one key at once', async () => {
    const key = newKey();
    const versions = ['a'.repeat(900_000), 'b'.repeat(600_000)];

    await Promise.all(versions.map((text) => store.put(key, Buffer.from(text))));

    expect(versions).toContain((await read(store, key))?.bytes.toString());
  });

  test('no longer gives a file that was removed', async () => {
    const key = newKey();
    await store.put(key, Buffer.from('photo'));

    await store.remove(key);

    expect(await store.get(key)).toBeNull();
  });

  test('leaves other files alone when one is removed', async () => {
    const [kept, removed] = [newKey(), newKey()];
    await store.put(kept, Buffer.from('kept'));
    await store.put(removed, Buffer.from('removed'));

    await store.remove(removed);

    expect(await read(store, kept)).toMatchObject({ bytes: Buffer.from('kept') });
  });

  test('treats removing what is gone as success', async () => {
    await expect(store.remove(newKey())).resolves.toBeUndefined();
  });
});

test('the folder file store refuses a key that leads out of its folder', async () => {
  const store = createFolderFileStore(path.join(folder, 'inner'));

  await expect(store.put('../outside', Buffer.from('x'))).rejects.toThrow('stay in the folder');
});
