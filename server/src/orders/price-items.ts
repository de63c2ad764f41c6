import type { Product } from '@warraq/domain/menu';
import type { OrderItem } from '@warraq/domain/order';
import { printPrice } from '@warraq/domain/printing';
import type { PrintJob } from '@warraq/domain/printing';

import type { Database } from '../database/connect';
import { conflict, invalid } from '../http/errors';
import { printFileIds } from './order-request';
import type { OrderRequest, PrintLine, ProductLine } from './order-request';
import type { ShopTerms } from './shop-terms';

const offerColumns = [
  'id',
  'name',
  'author',
  'price',
  'stage',
  'grade',
  'branch',
  'subject',
  'soldOut',
  'hidden',
] as const;

type Offer = Pick<Product, (typeof offerColumns)[number]>;
type PrintFile = Pick<PrintJob, 'fileName' | 'mimeType' | 'pages'> & { id: string };

function productItem({ productId, qty }: ProductLine, products: Offer[]): OrderItem {
  const product = products.find(({ id }) => id === productId);
  if (!product || product.hidden || product.soldOut) {
    throw conflict('product_unavailable', `Product ${productId} cannot be ordered now.`, {
      productId,
    });
  }
  const { name, author, price, stage, grade, branch, subject } = product;
  const course = { stage, grade, branch, subject };
  return {
    productId,
    name,
    author,
    qty,
    orderedQty: qty,
    unitPrice: price,
    ...course,
    printJob: null,
  };
}

function printItem(
  { printJob: { fileId, ...options } }: PrintLine,
  files: PrintFile[],
  shop: ShopTerms,
): OrderItem {
  if (!shop.printingEnabled) throw conflict('printing_unavailable', 'This shop does not print.');
  if (options.binding && shop.bindingPrice === null)
    throw conflict('printing_unavailable', 'This shop does not offer binding.');
  const file = files.find(({ id }) => id === fileId);
  if (!file) throw invalid({ items: 'file_missing' });

  const { fileName, mimeType, pages } = file;
  const price = printPrice(shop, { ...options, pages });
  const printJob = {
    fileUrl: `/print-files/${fileId}`,
    fileName,
    mimeType,
    pages,
    ...options,
    price,
  };
  return {
    productId: null,
    name: fileName,
    author: null,
    qty: 1,
    orderedQty: 1,
    unitPrice: price,
    stage: 'none',
    grade: null,
    branch: null,
    subject: null,
    printJob,
  };
}

async function findProducts(db: Database, { shopId, items }: OrderRequest): Promise<Offer[]> {
  const ids = items.flatMap((line) => ('productId' in line ? [line.productId] : []));
  if (ids.length === 0) return [];
  return db
    .selectFrom('products')
    .select(offerColumns)
    .where('shopId', '=', shopId)
    .where('id', 'in', ids)
    .execute();
}

async function findPrintFiles(db: Database, request: OrderRequest): Promise<PrintFile[]> {
  const ids = printFileIds(request);
  if (ids.length === 0) return [];
  return db
    .selectFrom('print_files')
    .select(['id', 'fileName', 'mimeType', 'pages'])
    .where('id', 'in', ids)
    .execute();
}

/** The order's lines at today's prices, which they then keep. */
export async function priceItems(
  db: Database,
  shop: ShopTerms,
  request: OrderRequest,
): Promise<OrderItem[]> {
  const products = await findProducts(db, request);
  const files = await findPrintFiles(db, request);
  return request.items.map((line) =>
    'printJob' in line ? printItem(line, files, shop) : productItem(line, products),
  );
}
