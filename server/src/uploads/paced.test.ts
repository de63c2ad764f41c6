import { randomBytes } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { paced } from './paced';

const FULL_CHUNK = 64 * 1024;

function chunksOf(count: number, bytesEach = FULL_CHUNK) {
  return Array.from({ length: count }, () => randomBytes(bytesEach));
}

function pace(chunks: Buffer[]) {
  return paced(Readable.from(chunks), chunks.length * chunks[0].length);
}

/** Receives the uploads together, and gives their names in the order in which they ended. */
async function orderOfEnding(uploads: Record<string, Buffer[]>) {
  const names: string[] = [];
  await Promise.all(
    Object.entries(uploads).map(([name, chunks]) =>
      buffer(pace(chunks)).then(() => names.push(name)),
    ),
  );
  return names;
}

test('an upload stays whole', async () => {
  const chunks = chunksOf(3, 50_000);

  expect((await buffer(pace(chunks))).equals(Buffer.concat(chunks))).toBe(true);
});

test('a small upload passes large ones that began before it', async () => {
  const [first] = await orderOfEnding({
    a: chunksOf(9),
    b: chunksOf(9),
    c: chunksOf(9),
    photo: chunksOf(3),
  });

  expect(first).toBe('photo');
});

test('of many uploads, the first ends before any other has got far', async () => {
  const bytesRead = Array(8).fill(0);
  const uploads = bytesRead.map(async (_, upload) => {
    for await (const chunk of pace(chunksOf(20))) bytesRead[upload] += chunk.length;
  });

  await Promise.race(uploads);
  const [, runnerUp] = bytesRead.toSorted((a, b) => b - a);
  await Promise.all(uploads);

  expect(runnerUp).toBeLessThan(5 * FULL_CHUNK);
});

test('small packets share a turn, so that slow senders leave turns for others', async () => {
  const [first] = await orderOfEnding({ scan: chunksOf(5), slowPhoto: chunksOf(40, 1_400) });

  expect(first).toBe('slowPhoto');
});

test('a sender that has stalled holds up no other', async () => {
  const sender = new PassThrough();
  sender.write('a');
  void buffer(paced(sender, 2));

  expect(await orderOfEnding({ scan: chunksOf(3) })).toEqual(['scan']);
});
