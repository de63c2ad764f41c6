import { open } from 'node:fs/promises';

import { PDFiumModule } from '@hyzyla/pdfium';
import { limits } from '@warraq/domain/limits';

export type PdfRefusal = 'file_damaged' | 'file_locked' | 'too_many_pages';

/** FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY. */
const LOCKED_ERRORS = [4, 5];
const NO_PASSWORD = 0;

// Chrome and Android show PDFs with PDFium too, so the count is the one that people see.
// This is PDFium's own interface: the package's classes would hold each file in memory twice.
const pdfium = await PDFiumModule({});
pdfium._FPDF_InitLibraryWithConfig({});

function pagesOf(document: number): number | PdfRefusal {
  const pages = pdfium._FPDF_GetPageCount(document);
  if (pages > limits.pagesPerFile) return 'too_many_pages';
  // The price rests on the count, and a file may announce pages that it lacks.
  const lastPage = pdfium._FPDF_LoadPage(document, pages - 1);
  if (!lastPage) return 'file_damaged';
  pdfium._FPDF_ClosePage(lastPage);
  return pages;
}

function countInMemory(address: number, size: number): number | PdfRefusal {
  const document = pdfium._FPDF_LoadMemDocument(address, size, NO_PASSWORD);
  if (!document) {
    return LOCKED_ERRORS.includes(pdfium._FPDF_GetLastError()) ? 'file_locked' : 'file_damaged';
  }
  const pages = pagesOf(document);
  pdfium._FPDF_CloseDocument(document);
  return pages;
}

export async function countPdfPages(path: string): Promise<number | PdfRefusal> {
  const file = await open(path);
  const { size } = await file.stat();
  const address = pdfium.wasmExports.malloc(size);
  try {
    await file.read(pdfium.HEAPU8, address, size, 0);
    return countInMemory(address, size);
  } finally {
    pdfium.wasmExports.free(address);
    await file.close();
  }
}
