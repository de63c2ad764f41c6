import type { OrderItem } from '@warraq/domain/order';
import { sql } from 'kysely';

import type { Database } from '../database/connect';

const noPlace = { addressText: '', lat: 0, lng: 0 };
const noCustomer = { ...noPlace, customerName: '', foldedName: '', customerPhone: '' };

/** Customers often name a file after themselves. */
function withoutFileName(item: OrderItem): OrderItem {
  return item.printJob ? { ...item, name: '', printJob: { ...item.printJob, fileName: '' } } : item;
}

async function anonymiseOrders(trx: Database, shopId: string): Promise<void> {
  await trx
    .updateTable('orders')
    .set({
      ...noCustomer,
      rejectNote: null,
      cancelNote: null,
      customerNote: null,
      cancelRequest: null,
    })
    .where('shopId', '=', shopId)
    .execute();
  const withPrintJobs = await trx
    .selectFrom('orders')
    .select(['id', 'items'])
    .where('shopId', '=', shopId)
    .where(sql<boolean>`jsonb_path_exists(items::jsonb, '$[*].printJob.fileName')`)
    .execute();
  for (const { id, items } of withPrintJobs) {
    await trx
      .updateTable('orders')
      .set({ items: JSON.stringify(items.map(withoutFileName)) })
      .where('id', '=', id)
      .execute();
  }
}

/** Leaves only what accounting needs: what was sold, for how much, and when. */
export async function anonymiseShop(trx: Database, shopId: string, now: Date): Promise<void> {
  await anonymiseOrders(trx, shopId);
  await trx
    .updateTable('deliveries')
    .set({ ...noCustomer, note: null, endReason: null, driverName: null, driverPhone: null })
    .where('shopId', '=', shopId)
    .execute();
  await trx.updateTable('cash_payments').set({ note: null }).where('shopId', '=', shopId).execute();
  for (const table of [
    'quotes',
    'notifications',
    'products',
    'sections',
    'menu_deletions',
  ] as const) {
    await trx.deleteFrom(table).where('shopId', '=', shopId).execute();
  }
  await trx
    .updateTable('shops')
    .set({
      ...noPlace,
      name: '',
      phone: '',
      prepNote: '',
      logoUrl: null,
      rejectReason: null,
      isOpen: false,
      deletedAt: now,
    })
    .where('id', '=', shopId)
    .execute();
}
