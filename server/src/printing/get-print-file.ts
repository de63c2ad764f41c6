import type { PrintJob } from '@warraq/domain/printing';

import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';

/** A file belongs to a shop only through an order that the shop got. */
export function getPrintFile(
  db: Database,
  { id, shopId }: OwnId,
): Promise<Pick<PrintJob, 'fileName' | 'mimeType'>> {
  return db
    .selectFrom('print_files')
    .innerJoin('order_print_files', 'order_print_files.fileId', 'print_files.id')
    .innerJoin('orders', 'orders.id', 'order_print_files.orderId')
    .select(['fileName', 'mimeType'])
    .where('print_files.id', '=', id)
    .where('orders.shopId', '=', shopId)
    .limit(1)
    .executeTakeFirstOrThrow(() => notFound('file'));
}
