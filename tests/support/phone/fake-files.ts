import { randomUUID } from 'node:crypto';

import { ANSWER_HEADER } from '@warraq/domain/api';
import type { Files, LocalFile, Photos } from '@warraq/mobile/device/device';
import { safeFileName } from '@warraq/mobile/device/safe-file-name';
import axios from 'axios';

export function createFakePhotos() {
  const camera = {
    /** What the next pick gives: a JPEG's bytes, or the seller's refusal. */
    next: 'cancelled' as Uint8Array | 'cancelled' | 'denied',
    /** A photo that was taken while the system had ended the app. */
    pending: null as Uint8Array | null,
    kept: new Map<string, Uint8Array>(),
    /** Puts a photo on the phone as a pick does, and gives its name. */
    keep(jpeg: Uint8Array) {
      const name = `${randomUUID()}.jpg`;
      camera.kept.set(name, jpeg);
      return name;
    },
  };
  const photos: Photos = {
    pick: async () =>
      typeof camera.next === 'string' ? camera.next : { name: camera.keep(camera.next) },
    async recover() {
      const name = camera.pending && camera.keep(camera.pending);
      camera.pending = null;
      return name;
    },
    uriOf: (name) => `file:///photos/${name}`,
    async uploadPart(name) {
      const jpeg = camera.kept.get(name);
      return jpeg ? new File([Buffer.from(jpeg)], name, { type: 'image/jpeg' }) : null;
    },
    list: () => [...camera.kept.keys()],
    remove: (name) => void camera.kept.delete(name),
  };
  return { camera, photos };
}

export function createFakeFiles() {
  const documents = {
    /** What the next spreadsheet pick gives. */
    next: 'cancelled' as { name: string; bytes: Uint8Array } | 'cancelled',
    /** By their uri. Clearing it plays the system purging its cache. */
    downloaded: new Map<string, Buffer>(),
    shared: [] as (LocalFile | { html: string; fileName: string } | { text: string })[],
    printed: [] as ({ uri: string } | { html: string })[],
  };
  const filesByUrl = new Map<string, LocalFile>();
  const files: Files = {
    async download({ url, token, fileName, mimeType, signal, onProgress }) {
      const { status, headers, data } = await axios.get(url, {
        headers: { Authorization: `Bearer ${token}` },
        responseType: 'arraybuffer',
        validateStatus: null,
        signal,
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      const type = String(headers['content-type']);
      const isFromWarraq = ANSWER_HEADER in headers;
      if (status !== 200 || !isFromWarraq) {
        return {
          refusedWith: status,
          isFromWarraq,
          body: type.includes('json') ? JSON.parse(data) : null,
        };
      }
      const file = { uri: `file:///downloads/${safeFileName(fileName, mimeType)}`, mimeType };
      documents.downloaded.set(file.uri, data);
      filesByUrl.set(url, file);
      return file;
    },
    findDownload({ url }) {
      const file = filesByUrl.get(url);
      return file && documents.downloaded.has(file.uri) ? file : null;
    },
    share: async (file) => void documents.shared.push(file),
    shareText: async (text) => void documents.shared.push({ text }),
    shareAsPdf: async (html, fileName) => void documents.shared.push({ html, fileName }),
    print: async (document) => void documents.printed.push(document),
    async pickSpreadsheet() {
      if (documents.next === 'cancelled') return 'cancelled';
      const { name, bytes } = documents.next;
      return { name, size: bytes.length, part: new File([Buffer.from(bytes)], name) };
    },
    clearDownloads: () => documents.downloaded.clear(),
  };
  return { documents, files };
}
