import { beforeEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { downloadsFolder } from './downloads';
import { createFiles } from './files';

jest.mock('expo/fetch', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = 'application/pdf';
const aPdf = { uri: inCache('a.pdf', '%PDF'), mimeType: PDF };

function inCache(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

async function shareSlip(fileName: string) {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: '', base64: btoa('slip'), numberOfPages: 1 });
  await createFiles().shareAsPdf('<p>Slip</p>', fileName);
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

async function printPicture(name: string, size = { width: 400, height: 300 }) {
  const image = { ...size, saveAsync: async () => ({ base64: 'pixels' }), release() {} };
  const resize = jest.fn().mockReturnThis();
  jest
    .mocked<{ manipulate: (uri: string) => unknown }>(ImageManipulator)
    .manipulate.mockReturnValue({ resize, renderAsync: async () => image, release() {} });
  await createFiles().print({ uri: inCache(name, 'picture') });
  return { resize };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('clearing the downloads removes customers’ files and slips', async () => {
  const scan = new File(downloadsFolder(), 'scan.pdf');
  scan.create({ intermediates: true });
  const slip = await shareSlip('Order #1042');

  createFiles().clearDownloads();

  expect([scan.exists, slip.exists]).toEqual([false, false]);
});

test('plain text opens the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createFiles().shareText('Zainab, Karrada');
  expect(share).toHaveBeenCalledWith({ message: 'Zainab, Karrada' });
});

test('a PDF is printed as it is', async () => {
  await createFiles().print(aPdf);
  expect(printAsync).toHaveBeenCalledWith({ uri: aPdf.uri });
});

test('a file that the system has purged never reaches the printer', async () => {
  const printing = createFiles().print({ uri: `${Paths.cache.uri}purged.pdf` });
  await expect(printing).rejects.toThrow('no longer on this phone');
  expect(printAsync).not.toHaveBeenCalled();
});

test.each([
  ['photo.heic', 'jpeg'],
  ['logo.png', 'png'],
])('%s is printed on a page as a %s', async (name, format) => {
  await printPicture(name);
  const html = expect.stringContaining(`src="data:image/${format};base64,pixels"`);
  expect(printAsync).toHaveBeenCalledWith({ html });
});

test('a huge picture is printed at 300 dots an inch of A4', async () => {
  const { resize } = await printPicture('photo.jpg', { width: 6000, height: 8000 });
  expect(resize).toHaveBeenCalledWith({ width: 2631 });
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
  const slip = await shareSlip('Order #1042');
  expect([slip.name, slip.textSync()]).toEqual(['Order 1042.pdf', 'slip']);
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
