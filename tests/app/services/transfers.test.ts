import { postFile } from '@warraq/mobile/services/api/upload';
import { untilStalled } from '@warraq/mobile/services/api/until-stalled';
import { isCancel } from 'axios';
import { afterEach, expect, test, vi } from 'vitest';

import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, pendingShop } = await serverForThisFile();

afterEach(() => void vi.useRealTimers());

const stopTheClock = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

async function startStuckDownload(signal?: AbortSignal) {
  const app = await runServices(url, await pendingShop());
  const stuck = app.network.holdRequest('GET /print-files');
  stopTheClock();
  const file = { path: '/print-files/1', fileName: 'scan', mimeType: 'application/pdf' };
  const failure = app.services
    .download({ ...file, signal, onProgress() {} })
    .catch((error) => error);
  await stuck.reached;
  return { app, failure };
}

/** The system takes all 939 KB at once, and the phone then hears nothing until the reply. */
async function startBufferedUpload() {
  const app = await runServices(url, await pendingShop());
  const link = app.network.holdRequest('POST /images');
  const photo = new File([Buffer.from(tinyJpeg), Buffer.alloc(939_000)], 'cover.jpg');
  stopTheClock();
  const result = postFile(app.services.http, '/images', photo).catch((error) => error);
  await link.reached;
  return { link, result };
}

test('a transfer that keeps moving is never ended', async () => {
  stopTheClock();

  const wasEnded = await untilStalled(undefined, async (signal, reportProgress) => {
    for (let piece = 0; piece < 1_000; piece += 1) {
      vi.advanceTimersByTime(29_000);
      reportProgress();
    }
    return signal.aborted;
  });

  expect(wasEnded).toBe(false);
});

test('a download ends after 30 seconds without a byte', async () => {
  const { failure } = await startStuckDownload();

  vi.advanceTimersByTime(30_000);

  expect(await failure).toMatchObject({ code: 'no_answer' });
});

test('a cancelled download does not put the app offline', async () => {
  const seller = new AbortController();
  const { app, failure } = await startStuckDownload(seller.signal);

  seller.abort();

  expect(isCancel(await failure)).toBe(true);
  expect(app.services.connection.getState()).toBe('online');
});

test('an upload of 939 KB gets the time that 20 kbit/s needs', async () => {
  const { link, result } = await startBufferedUpload();

  vi.advanceTimersByTime((939_000 * 8) / 20);
  link.release();

  expect(await result).toEqual({ url: expect.stringMatching(/^\/images\//) });
});

test('an upload that is never answered ends', async () => {
  const { result } = await startBufferedUpload();

  vi.advanceTimersByTime(10 * 60_000);

  expect(await result).toMatchObject({ code: 'no_answer' });
});
