import type { Language } from '@warraq/domain/language';
import { limits } from '@warraq/domain/limits';
import type { ImportReport } from '@warraq/domain/spreadsheet';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import type { AxiosInstance } from 'axios';

import type { UploadPart } from '../../device/device';
import { RequestError } from './request-error';
import { postFile } from './upload';

export interface SpreadsheetFile {
  name: string;
  size: number;
  part: UploadPart;
}

interface ImportOptions extends ImportChoices {
  dryRun: boolean;
  importId?: string;
  language: Language;
  onProgress: (fraction: number) => void;
}

export function exportPath(language: Language): string {
  return `/products/export?language=${language}`;
}

export async function importSpreadsheet(
  http: AxiosInstance,
  file: SpreadsheetFile,
  { onProgress, ...params }: ImportOptions,
): Promise<ImportReport> {
  // The server would say the same, but only after the seller had paid to send the file.
  if (file.size > limits.spreadsheetBytes) {
    throw new RequestError(413, { code: 'too_large', message: 'The spreadsheet is too large' });
  }
  return postFile(http, '/products/import', file.part, {
    params,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** Whether the import was saved. One that was not can no longer be. */
export async function settleImport(http: AxiosInstance, importId: string): Promise<boolean> {
  return (await http.post<{ saved: boolean }>('/products/import/settle', { importId })).data.saved;
}
