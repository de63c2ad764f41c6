import type { Files } from '@warraq/mobile/device/device';
import { safeFileName } from '@warraq/mobile/device/safe-file-name';

import { chooseFile } from './choose-file';

const downloadNames = new Map<string, string>();

const print: Files['print'] = (page) => {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true });
  if ('html' in page) frame.srcdoc = page.html;
  else frame.src = page.uri;

  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
};

/** The browser's Save plays the share sheet, and its print dialog also makes PDFs. */
export const files: Files = {
  async download({ url, token, fileName, mimeType, onProgress }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) return { refusedWith: response.status };

    const uri = URL.createObjectURL(await response.blob());
    downloadNames.set(uri, safeFileName(fileName, mimeType));
    onProgress(1);
    return { uri, mimeType };
  },

  share({ uri }) {
    const link = { href: uri, download: downloadNames.get(uri) };
    Object.assign(document.createElement('a'), link).click();
    return Promise.resolve();
  },

  print,

  shareAsPdf: (html) => print({ html }),

  async pickSpreadsheet() {
    const file = await chooseFile('.xlsx,.csv');
    return file ? { name: file.name, size: file.size, part: file } : 'cancelled';
  },

  clearDownloads() {
    for (const uri of downloadNames.keys()) URL.revokeObjectURL(uri);
    downloadNames.clear();
  },
};
