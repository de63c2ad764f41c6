import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { paced } from './paced';

/** Each letter arrives as a chunk. */
function receive(letters: string) {
  const chunks = [...letters].map((letter) => Buffer.from(letter));
  return text(paced(Readable.from(chunks), letters.length));
}

test('uploads that arrive together each stay whole', async () => {
  expect(await Promise.all(['physics', 'chemistry'].map(receive))).toEqual([
    'physics',
    'chemistry',
  ]);
});

test('a small upload passes large ones that began before it', async () => {
  const uploads = [...Array(4).fill('a long scanned book'), 'photo'].map(receive);

  expect(await Promise.race(uploads)).toBe('photo');
});

test('of many uploads, the first ends before the last has got far', async () => {
  const bytesRead = Array(8).fill(0);
  async function read(upload: number) {
    const chunks = paced(Readable.from(Array(20).fill(Buffer.of(0))), 20);
    for await (const chunk of chunks) bytesRead[upload] += chunk.length;
  }

  await Promise.race([...bytesRead.keys()].map(read));

  expect(Math.min(...bytesRead)).toBeLessThan(5);
});

test('a sender that has stalled holds up no other', async () => {
  const sender = new PassThrough();
  sender.write('a');
  void text(paced(sender, 2));

  expect(await receive('a longer file')).toBe('a longer file');
});
