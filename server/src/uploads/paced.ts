import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

const turns = new PQueue({ concurrency: 1 });

/**
 * A proxy hands over a buffered upload so fast that reading a few would hold up every other
 * request. So all uploads share one chunk a millisecond, which is about 50 MB a second. The one
 * with the least left goes first: a photo passes a pile of PDFs, and few wait on disk at once.
 */
export async function* paced(
  chunks: AsyncIterable<Buffer>,
  expectedBytes: number,
): AsyncIterable<Buffer> {
  let bytesLeft = expectedBytes;
  for await (const chunk of chunks) {
    await turns.add(() => sleep(1), { priority: -bytesLeft });
    bytesLeft -= chunk.length;
    yield chunk;
  }
}
