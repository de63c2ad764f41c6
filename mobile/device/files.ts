import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files, LocalFile } from './device';
import { download, downloadsFolder, findDownload } from './downloads';
import { print } from './print';
import { safeFileName } from './safe-file-name';

const PDF = 'application/pdf';

const SPREADSHEET_TYPES = [
  WORKBOOK_TYPE,
  'application/vnd.ms-excel',
  'application/vnd.ms-excel.sheet.macroEnabled.12',
  'application/vnd.oasis.opendocument.spreadsheet',
  // Android's file managers and chat apps label a .csv, .tsv or .txt in any of these ways.
  'application/csv',
  'application/octet-stream',
  'text/*',
];

/** Where expo-print leaves the PDFs that it makes. */
const printedFolder = (): Directory => new Directory(Paths.cache, 'Print');

export function createFiles(): Files {
  let lastSheet: Promise<unknown> = Promise.resolve();

  /** The system shows one share sheet at a time, so each waits for the last to close. */
  function share({ uri, mimeType }: LocalFile): Promise<void> {
    const sheet = lastSheet.then(() => shareAsync(uri, { mimeType }));
    lastSheet = Promise.allSettled([sheet]);
    return sheet;
  }

  return {
    download,
    findDownload,
    print,
    share,

    async shareText(message) {
      await Share.share({ message });
    },

    async shareAsPdf(html, fileName) {
      // Expo Go lets no other module touch expo-print's own file, so it is written anew.
      const { base64 = '' } = await printToFileAsync({ html, base64: true });
      const named = new File(printedFolder(), safeFileName(fileName, PDF));
      named.create({ intermediates: true, overwrite: true });
      named.write(base64, { encoding: 'base64' });
      await share({ uri: named.uri, mimeType: PDF });
    },

    async pickSpreadsheet() {
      const picked = await getDocumentAsync({ type: SPREADSHEET_TYPES });
      if (!picked.assets?.[0]) return 'cancelled';
      const { uri, name, mimeType } = picked.assets[0];
      const type = mimeType ?? 'application/octet-stream';
      return { name, size: new File(uri).size, part: { uri, name, type } };
    },

    clearDownloads() {
      for (const folder of [downloadsFolder(), printedFolder()]) {
        if (folder.exists) folder.delete();
      }
    },
  };
}
