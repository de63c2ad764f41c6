import { PDFDocument } from '@cantoo/pdf-lib';
import type { AxiosInstance } from 'axios';

import { ok } from './caller';
import type { Seller } from './seller';

const BOUNDARY = 'warraq-test-form';

export const formHeaders = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };

/** A form's opening, up to the first byte of its file. */
export function formStart(name: string) {
  return Buffer.from(
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`,
  );
}

/** Sends a file as the multipart field `file`. */
export function upload(
  api: AxiosInstance,
  path: string,
  content: Uint8Array | string,
  name = 'file',
) {
  const form = [formStart(name), Buffer.from(content), Buffer.from(`\r\n--${BOUNDARY}--\r\n`)];
  return api.post(path, Buffer.concat(form), { headers: formHeaders });
}

async function blankPages(pages: number) {
  const document = await PDFDocument.create();
  for (let page = 1; page <= pages; page += 1) document.addPage();
  return document;
}

/** A PDF with nothing compressed, as Latin-1 text that a test can tamper with. */
export async function aPlainPdf(pages: number) {
  const document = await blankPages(pages);
  return Buffer.from(await document.save({ useObjectStreams: false })).toString('latin1');
}

export async function aPdf(
  pages: number,
  passwords?: { ownerPassword: string; userPassword?: string },
) {
  const document = await blankPages(pages);
  if (passwords) document.encrypt(passwords);
  return Buffer.from(await document.save());
}

export interface PrintOrder {
  file?: Uint8Array;
  name?: string;
  color?: boolean;
  copies?: number;
  binding?: boolean;
}

/** Turns printing on at 100 a B/W page, 250 in colour and 1,000 for binding, and orders one job. */
export async function orderPrintJob(
  customer: AxiosInstance,
  seller: Seller,
  { file, name = 'Chapter 3.pdf', color = false, copies = 1, binding = false }: PrintOrder = {},
) {
  await seller.updateShop({
    printingEnabled: true,
    printPriceBW: 100,
    printPriceColor: 250,
    bindingPrice: 1_000,
  });
  const { fileId } = await ok(
    upload(customer, '/customer/print-files', file ?? (await aPdf(12)), name),
  );
  const items = [{ printJob: { fileId, color, copies, binding } }];
  const order = await seller.placeOrder({ items });
  return { order, items, fileId, fileUrl: String(order.items[0].printJob?.fileUrl) };
}
