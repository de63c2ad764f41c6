import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { limits } from '@warraq/domain/limits';

export type PdfRefusal = 'file_damaged' | 'file_locked' | 'too_many_pages';

/** The parser forgives a file that stops halfway, but the shop's printer would not. */
function isCutShort(bytes: Buffer): boolean {
  return bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf('endobj');
}

export async function countPdfPages(bytes: Buffer): Promise<number | PdfRefusal> {
  if (isCutShort(bytes)) return 'file_damaged';
  try {
    const document = await PDFDocument.load(bytes, {
      // Opens a file that is locked only against editing.
      password: '',
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
    });
    const declared = document.catalog.Pages().Count().asNumber();
    if (declared > limits.pagesPerFile) return 'too_many_pages';
    // The price rests on this count, so the pages found must be the pages that a viewer announces.
    return declared > 0 && declared === document.getPageCount() ? declared : 'file_damaged';
  } catch (error) {
    // The library has no error class for a missing password.
    const needsPassword = error instanceof Error && /password/i.test(error.message);
    return needsPassword ? 'file_locked' : 'file_damaged';
  }
}
