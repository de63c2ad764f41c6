import { ANSWER_HEADER } from '@warraq/domain/api';
import type { Files, LocalFile } from '@warraq/mobile/device/device';
import { safeFileName } from '@warraq/mobile/device/safe-file-name';

import { chooseFile } from './choose-file';

/** By the address that they came from. A reload forgets them, as if the system had purged them. */
const downloads = new Map<string, LocalFile & { name: string }>();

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
  async download({ url, token, fileName, mimeType, signal, onProgress }) {
    const reply = await fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal });
    const isFromWarraq = reply.headers.has(ANSWER_HEADER);
    if (!reply.ok || !isFromWarraq) {
      return {
        refusedWith: reply.status,
        isFromWarraq,
        body: await reply.json().catch(() => null),
      };
    }

    const size = Number(reply.headers.get('content-length')) || Infinity;
    let content = new Blob();
    const write = (bytes: Uint8Array<ArrayBuffer>): void => {
      content = new Blob([content, bytes], { type: mimeType });
      onProgress(content.size / size);
    };
    await reply.body?.pipeTo(new WritableStream({ write }));

    const uri = URL.createObjectURL(content);
    downloads.set(url, { uri, mimeType, name: safeFileName(fileName, mimeType) });
    return { uri, mimeType };
  },

  findDownload: ({ url }) => downloads.get(url) ?? null,

  share({ uri }) {
    const file = [...downloads.values()].find((download) => download.uri === uri);
    Object.assign(document.createElement('a'), { href: uri, download: file?.name }).click();
    return Promise.resolve();
  },

  shareText(text) {
    console.info('A phone would share this text:', text);
    return Promise.resolve();
  },

  print,

  shareAsPdf: (html) => print({ html }),

  async pickSpreadsheet() {
    const file = await chooseFile('.xlsx,.xlsm,.xls,.ods,.csv,.tsv,.txt');
    return file ? { name: file.name, size: file.size, part: file } : 'cancelled';
  },

  clearDownloads() {
    for (const { uri } of downloads.values()) URL.revokeObjectURL(uri);
    downloads.clear();
  },
};
