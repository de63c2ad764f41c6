import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files, LocalFile } from './device';
import { safeFileName } from './safe-file-name';

const PDF = 'application/pdf';

// Android's file managers and chat apps label a CSV in any of these ways.
const SPREADSHEET_TYPES = [
  WORKBOOK_TYPE,
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

/** Each source has a folder of its own, since two customers may both send "scan.pdf". */
function destinationFor(source: string, fileName: string, mimeType: string): File {
  const folder = new Directory(downloads(), source.replace(/\W/g, '_'));
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, safeFileName(fileName, mimeType));
}

/** expo-file-system gives a refusal's status only in its message. */
function refusalStatus(error: unknown): number | null {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  return status ? Number(status) : null;
}

/** iOS rejects when the seller closes the print dialog. */
function isCancelledPrint(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createFiles(): Files {
  let lastSheet: Promise<unknown> = Promise.resolve();

  /** The system shows one share sheet at a time, so each waits for the last to close. */
  function share({ uri, mimeType }: LocalFile): Promise<void> {
    const sheet = lastSheet.then(() => shareAsync(uri, { mimeType }));
    lastSheet = Promise.allSettled([sheet]);
    return sheet;
  }

  return {
    share,

    async download({ url, token, fileName, mimeType, onProgress }) {
      const destination = destinationFor(new URL(url).pathname, fileName, mimeType);
      try {
        await File.downloadFileAsync(url, destination, {
          headers: { Authorization: `Bearer ${token}` },
          idempotent: true,
          onProgress({ bytesWritten, totalBytes }) {
            if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
          },
        });
        return { uri: destination.uri, mimeType };
      } catch (error) {
        const refusedWith = refusalStatus(error);
        if (refusedWith === null) throw error;
        return { refusedWith };
      }
    },

    async print(document) {
      try {
        await printAsync(document);
      } catch (error) {
        if (!isCancelledPrint(error)) throw error;
      }
    },

    async shareAsPdf(html, fileName) {
      const printed = await printToFileAsync({ html });
      const destination = destinationFor('printed', fileName, PDF);
      await new File(printed.uri).move(destination, { overwrite: true });
      await share({ uri: destination.uri, mimeType: PDF });
    },

    async pickSpreadsheet() {
      const picked = await getDocumentAsync({ type: SPREADSHEET_TYPES });
      if (!picked.assets?.[0]) return 'cancelled';
      const { uri, name, mimeType } = picked.assets[0];
      const type = mimeType ?? 'application/octet-stream';
      return { name, size: new File(uri).size, part: { uri, name, type } };
    },

    clearDownloads() {
      if (downloads().exists) downloads().delete();
    },
  };
}
