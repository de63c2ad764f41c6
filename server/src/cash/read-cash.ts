import { baghdadDay, baghdadInstant, shiftDay } from '@warraq/domain/baghdad-time';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import { cashFigures } from '@warraq/domain/cash';
import type { CashDay, CashFigures, CashRow } from '@warraq/domain/cash';
import { sql } from 'kysely';

import type { Database } from '../database/connect';

/** The cash that counts for a delivery, as `cashOf` in the domain says. */
export const driverCash = sql<number>`coalesce("cashCollected", "cashToCollect")`;

/** What was delivered from `firstDay` to `lastDay`, by the seller or by drivers. */
async function listDelivered(
  db: Database,
  shopId: string,
  firstDay: BaghdadDay,
  lastDay: BaghdadDay,
): Promise<CashRow[]> {
  const deliveredThen = sql`
    "shopId" = ${shopId} and status = 'delivered'
    and "endedAt" >= ${baghdadInstant(firstDay)}
    and "endedAt" < ${baghdadInstant(shiftDay(lastDay, 1))}`;
  const { rows } = await sql<CashRow>`
    select id as "orderId", number as "orderNumber", null::integer as "outsideNumber",
      null::uuid as "deliveryId", "customerName",
      subtotal as sales, total as cash, 0 as "driverFee", "endedAt" as "deliveredAt"
    from orders where ${deliveredThen} and "deliveryMode" = 'self'
    union all
    select "orderId", "orderNumber", "outsideNumber", id, "customerName",
      coalesce((select subtotal from orders where orders.id = deliveries."orderId"), 0),
      ${driverCash}, fee, "endedAt"
    from deliveries where ${deliveredThen}
    order by "deliveredAt" desc, "orderNumber" desc
  `.execute(db);
  return rows;
}

export async function readCashDay(db: Database, shopId: string, day: BaghdadDay): Promise<CashDay> {
  const rows = await listDelivered(db, shopId, day, day);
  return { ...cashFigures(day, rows), rows };
}

export async function readCashWeek(
  db: Database,
  shopId: string,
  lastDay: BaghdadDay,
): Promise<CashFigures[]> {
  const firstDay = shiftDay(lastDay, -6);
  const week = new Map<BaghdadDay, CashRow[]>(
    Array.from({ length: 7 }, (_, offset) => [shiftDay(firstDay, offset), []]),
  );
  for (const row of await listDelivered(db, shopId, firstDay, lastDay))
    week.get(baghdadDay(row.deliveredAt))?.push(row);
  return Array.from(week, ([day, rows]) => cashFigures(day, rows));
}
