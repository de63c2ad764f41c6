import { afterEach, expect, jest, test } from '@jest/globals';
import { ANSWER_HEADER } from '@warraq/domain/api';
import { fetch } from 'expo/fetch';
import { File, Paths } from 'expo-file-system';
import assert from 'node:assert';

import type { Download } from './device';
import { download, downloadsFolder, findDownload } from './downloads';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
const nativeFetch = jest.mocked<(url: string, options: object) => Promise<unknown>>(fetch);

const PDF = 'application/pdf';
const scan = { url: 'https://warraq.example/print-files/1', fileName: 'scan.pdf', mimeType: PDF };

/** Four bytes in two pieces, unless told otherwise. */
function reply({ status = 200, type = PDF, pieces = ['%P', 'DF'], isFromWarraq = true } = {}) {
  return {
    status,
    ok: status === 200,
    headers: new Headers({
      'content-type': type,
      'content-length': '4',
      ...(isFromWarraq && { [ANSWER_HEADER]: '1' }),
    }),
    json: async () => JSON.parse(pieces.join('')),
    body: new ReadableStream({
      start(body) {
        pieces.forEach((piece) => body.enqueue(Buffer.from(piece)));
        body.close();
      },
    }),
  };
}

function ask(details: Partial<Download> = {}, answer = reply()) {
  nativeFetch.mockResolvedValueOnce(answer);
  return download({ ...scan, token: 'secret', onProgress() {}, ...details });
}

async function downloaded(details?: Partial<Download>) {
  const file = await ask(details);
  assert('uri' in file);
  return file;
}

afterEach(() => {
  if (downloadsFolder().exists) downloadsFolder().delete();
});

test.each([
  ['ملزمة الفيزياء [1] #2.pdf', 'ملزمة الفيزياء 1 2.pdf'],
  ['../x.pdf', 'x.pdf'],
])('%s is saved whole under a safe name', async (fileName, storedName) => {
  const { uri } = await downloaded({ fileName });

  expect(uri).toBe(encodeURI(`${Paths.cache.uri}downloads/_print_files_1/${storedName}`));
  expect(new File(uri).textSync()).toBe('%PDF');
});

test('a download carries the session and the signal that ends it', async () => {
  const { signal } = new AbortController();
  await ask({ token: 'abc', signal });
  expect(nativeFetch).toHaveBeenLastCalledWith(scan.url, {
    headers: { Authorization: 'Bearer abc' },
    signal,
  });
});

test('a download reports its progress as the bytes arrive', async () => {
  const onProgress = jest.fn();
  await ask({ onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a file can be downloaded again', async () => {
  const first = await downloaded();
  expect(await ask()).toEqual(first);
});

test('two customers’ files of one name do not replace each other', async () => {
  const first = await downloaded({ url: 'https://warraq.example/print-files/1' });
  const second = await downloaded({ url: 'https://warraq.example/print-files/2' });
  expect(second.uri).not.toBe(first.uri);
});

test('a refusal gives its status and its body', async () => {
  const refusal = reply({
    status: 404,
    type: 'application/json',
    pieces: ['{"code":"not_found"}'],
  });
  expect(await ask({}, refusal)).toEqual({
    refusedWith: 404,
    isFromWarraq: true,
    body: { code: 'not_found' },
  });
});

test('a Wi-Fi portal’s page is not taken for the file', async () => {
  const portal = reply({ type: 'text/html', pieces: ['<h1>Sign in</h1>'], isFromWarraq: false });
  expect(await ask({}, portal)).toEqual({ refusedWith: 200, isFromWarraq: false, body: null });
});

test('a downloaded file is found again', async () => {
  const file = await downloaded();
  expect(findDownload(scan)).toEqual(file);
});

test('a file that the system has purged is not found', async () => {
  new File((await downloaded()).uri).delete();
  expect(findDownload(scan)).toBeNull();
});

test('a download that was cut short leaves nothing to find', async () => {
  await expect(ask({}, reply({ pieces: ['%P'] }))).rejects.toThrow('cut short');
  expect(findDownload(scan)).toBeNull();
});
