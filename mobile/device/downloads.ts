import { ANSWER_HEADER } from '@warraq/domain/api';
import { fetch } from 'expo/fetch';
import { Directory, File, Paths } from 'expo-file-system';

import type { Download, Files, RemoteFile } from './device';
import { safeFileName } from './safe-file-name';

export const downloadsFolder = (): Directory => new Directory(Paths.cache, 'downloads');

/** Each source has a folder of its own, since two customers may both send "scan.pdf". */
function placeOf({ url, fileName, mimeType }: RemoteFile): File {
  const folder = new URL(url).pathname.replace(/\W/g, '_');
  return new File(downloadsFolder(), folder, safeFileName(fileName, mimeType));
}

async function saveBody(
  { headers, body }: Awaited<ReturnType<typeof fetch>>,
  file: File,
  onProgress: Download['onProgress'],
): Promise<void> {
  const size = Number(headers.get('content-length'));
  let saved = 0;

  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  const disk = new WritableStream<Uint8Array>({
    write(bytes) {
      handle.writeBytes(bytes);
      saved += bytes.length;
      onProgress(size ? saved / size : 0);
    },
  });
  try {
    await body?.pipeTo(disk);
  } finally {
    handle.close();
  }
  // On Android, a link that breaks just after the headers ends the body with no error.
  if (saved < size) throw new Error('The download was cut short.');
}

// expo-file-system's own download shows neither the reply's headers nor a refusal's body.
export const download: Files['download'] = async ({ token, signal, onProgress, ...file }) => {
  const reply = await fetch(file.url, { headers: { Authorization: `Bearer ${token}` }, signal });
  const isFromWarraq = reply.headers.has(ANSWER_HEADER);
  if (!reply.ok || !isFromWarraq) {
    return { refusedWith: reply.status, isFromWarraq, body: await reply.json().catch(() => null) };
  }

  // Only a whole file gets its name, so that half of one is never found and printed.
  const whole = placeOf(file);
  const partial = new File(whole.parentDirectory, '.partial');
  await saveBody(reply, partial, onProgress);
  await partial.move(whole, { overwrite: true });
  return { uri: whole.uri, mimeType: file.mimeType };
};

export const findDownload: Files['findDownload'] = (file) => {
  const { exists, uri } = placeOf(file);
  return exists ? { uri, mimeType: file.mimeType } : null;
};
