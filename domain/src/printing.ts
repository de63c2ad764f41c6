export interface PrintPrices {
  printPriceBW: number;
  printPriceColor: number;
  /** Null when the shop does not bind. */
  bindingPrice: number | null;
}

export interface PrintOptions {
  pages: number;
  color: boolean;
  copies: number;
  binding: boolean;
}

export const printFileTypes = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/webp',
] as const;
export type PrintFileType = (typeof printFileTypes)[number];

export interface PrintJob extends PrintOptions {
  fileUrl: string;
  fileName: string;
  mimeType: PrintFileType;
  price: number;
}

/** Binding is charged once a job, however many copies it has. */
export function printPrice(
  prices: PrintPrices,
  { pages, color, copies, binding }: PrintOptions,
): number {
  const pagePrice = color ? prices.printPriceColor : prices.printPriceBW;
  return pages * copies * pagePrice + (binding ? (prices.bindingPrice ?? 0) : 0);
}
