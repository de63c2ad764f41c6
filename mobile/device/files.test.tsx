import { beforeEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import assert from 'node:assert';

import type { Download } from './device';
import { createFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
const nativeDownload = jest.spyOn(File, 'downloadFileAsync');

const PDF = 'application/pdf';
const aPdf = { uri: 'file:///a.pdf', mimeType: PDF };

function download(details: Partial<Download> = {}) {
  const url = 'https://warraq.example/print-files/1';
  const request = { url, token: 'secret', fileName: 'scan.pdf', mimeType: PDF, onProgress() {} };
  return createFiles().download({ ...request, ...details });
}

async function downloaded(details?: Partial<Download>) {
  const file = await download(details);
  assert('uri' in file);
  return file;
}

function inCache(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  jest.clearAllMocks();
  createFiles().clearDownloads();
});

test.each([
  ['ملزمة الفيزياء [1] #2.pdf', 'ملزمة الفيزياء 1 2.pdf'],
  ['../x.pdf', 'x.pdf'],
])('%s downloads safely and opens the share sheet', async (fileName, storedName) => {
  await createFiles().share(await downloaded({ fileName }));

  const uri = encodeURI(`${Paths.cache.uri}downloads/_print_files_1/${storedName}`);
  expect(new File(uri).exists).toBe(true);
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: PDF });
});

test('a download carries the session', async () => {
  await download({ token: 'abc' });
  expect(nativeDownload.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer abc' });
});

test('a download reports its progress up to the whole', async () => {
  const onProgress = jest.fn();
  await download({ onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a file can be downloaded again', async () => {
  const first = await downloaded();
  expect(await download()).toEqual(first);
});

test('two customers’ files of one name do not replace each other', async () => {
  const first = await downloaded({ url: 'https://warraq.example/print-files/1' });
  const second = await downloaded({ url: 'https://warraq.example/print-files/2' });
  expect(second.uri).not.toBe(first.uri);
});

test.each([
  ['Android', 'Unable to download a file: response has status: 401'],
  ['iOS', 'Unable to download a file: response has status 401'],
])('a refusal as %s words it gives its status', async (_system, message) => {
  nativeDownload.mockRejectedValueOnce(new Error(message));
  expect(await download()).toEqual({ refusedWith: 401 });
});

test('a download that gets no answer rejects', async () => {
  nativeDownload.mockRejectedValueOnce(new Error('timeout'));
  await expect(download()).rejects.toThrow('timeout');
});

test('clearing the downloads removes customers’ files', async () => {
  const { uri } = await downloaded();
  createFiles().clearDownloads();
  expect(new File(uri).exists).toBe(false);
});

test('a second share sheet waits for the first to close', async () => {
  const events: string[] = [];
  async function sheet() {
    events.push('open');
    await new Promise(setImmediate);
    events.push('close');
  }
  jest.mocked(shareAsync).mockImplementationOnce(sheet).mockImplementationOnce(sheet);
  const files = createFiles();

  await Promise.all([files.share(aPdf), files.share(aPdf)]);

  expect(events).toEqual(['open', 'close', 'open', 'close']);
});

test('a share sheet that fails does not block the next', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no app'));
  const files = createFiles();

  const outcomes = await Promise.allSettled([files.share(aPdf), files.share(aPdf)]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('closing the print dialog on iOS is not a failure', async () => {
  const closed = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(closed);
  await expect(createFiles().print({ html: '<p>Slip</p>' })).resolves.toBeUndefined();
});

test('any other printing failure is passed on', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('no printer'));
  await expect(createFiles().print(aPdf)).rejects.toThrow('no printer');
});

test('a page is shared as a PDF under the given name', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: inCache('8f2c.pdf', 'slip'), numberOfPages: 1 });

  await createFiles().shareAsPdf('<p>Slip</p>', 'Order #1042');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Order%201042\.pdf$/), {
    mimeType: PDF,
  });
});

test('a picked spreadsheet is ready to upload even when the phone gives no size or type', async () => {
  const asset = { uri: inCache('menu.csv', 'name,price'), name: 'menu.csv' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

  expect(await createFiles().pickSpreadsheet()).toEqual({
    name: 'menu.csv',
    size: 10,
    part: { ...asset, type: 'application/octet-stream' },
  });
});

test('closing the file picker is reported as cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createFiles().pickSpreadsheet()).toBe('cancelled');
});
