import { PDFDocument } from '@cantoo/pdf-lib';

export async function samplePdf(pages: number): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (let page = 1; page <= pages; page += 1) {
    document.addPage().drawText(`Chapter 3, page ${page}`, { x: 72, y: 750 });
  }
  return Buffer.from(await document.save());
}
