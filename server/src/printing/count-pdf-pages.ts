import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { PDFiumDocument } from '@hyzyla/pdfium';
import { limits } from '@warraq/domain/limits';

export type PdfRefusal = 'file_damaged' | 'file_locked' | 'too_many_pages';

// Chrome and Android show PDFs with PDFium too, so the count is the one that people see.
const pdfium = await PDFiumLibrary.init();

function pagesOf(document: PDFiumDocument): number | PdfRefusal {
  const pages = document.getPageCount();
  if (pages > limits.pagesPerFile) return 'too_many_pages';
  // The price rests on the count, and a file may announce pages that it lacks.
  const hasLastPage = document.getPage(pages - 1).getOriginalSize().originalWidth > 0;
  return hasLastPage ? pages : 'file_damaged';
}

export async function countPdfPages(bytes: Buffer): Promise<number | PdfRefusal> {
  let document: PDFiumDocument | undefined;
  try {
    document = await pdfium.loadDocument(bytes);
    return pagesOf(document);
  } catch (error) {
    // The library has no error class for a missing password.
    const isLocked = error instanceof Error && /password|security/i.test(error.message);
    return isLocked ? 'file_locked' : 'file_damaged';
  } finally {
    document?.destroy();
  }
}
