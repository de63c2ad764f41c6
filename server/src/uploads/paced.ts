import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

const BYTES_PER_TURN = 64 * 1024;

const turns = new PQueue({ concurrency: 1 });

/** Resolves as the turn begins, so that the same upload can ask in time for the next one. */
function nextTurn(priority: number): Promise<void> {
  return new Promise((begin) => {
    function turn(): Promise<void> {
      begin();
      return sleep(1);
    }
    void turns.add(turn, { priority });
  });
}

/**
 * A proxy hands over a buffered upload so fast that reading a few would hold up every other
 * request. So all uploads share one turn a millisecond, which is about 50 MB a second. The one
 * with the least left goes first: a photo passes a pile of PDFs, and few wait on disk at once.
 */
export async function* paced(
  chunks: AsyncIterable<Buffer>,
  expectedBytes: number,
): AsyncIterable<Buffer> {
  let received = 0;
  let allowed = 0;
  for await (const chunk of chunks) {
    received += chunk.length;
    while (allowed < received) {
      await nextTurn(allowed - expectedBytes);
      allowed += BYTES_PER_TURN;
    }
    yield chunk;
  }
}
