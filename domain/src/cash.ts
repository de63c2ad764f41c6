import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { BaghdadDay } from './baghdad-time';

/** One delivered order, or one delivered outside order. */
export interface CashRow {
  orderId: string | null;
  orderNumber: number | null;
  outsideNumber: number | null;
  /** Null when the seller delivered it. */
  deliveryId: string | null;
  customerName: string;
  /** The order's subtotal. An outside order has none. */
  sales: number;
  /** Everything that the customer handed over. */
  cash: number;
  driverFee: number;
  deliveredAt: string;
}

/** `GET /cash/week?day=` lists these for the seven days that end on `day`, oldest first. */
export interface CashFigures {
  day: BaghdadDay;
  ordersDelivered: number;
  outsideOrdersDelivered: number;
  sales: number;
  sellerCash: number;
  driverCash: number;
  driverFees: number;
  /** What the delivery company owes the shop; below zero, the shop owes the company. */
  toSettle: number;
}

/** The answer to `GET /cash?day=`. Rows are newest first. */
export interface CashDay extends CashFigures {
  rows: CashRow[];
}

export function isDay(value: unknown): value is BaghdadDay {
  return typeof value === 'string' && /^2\d{3}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

function total(rows: readonly CashRow[], amount: 'sales' | 'cash' | 'driverFee'): number {
  return rows.reduce((sum, row) => sum + row[amount], 0);
}

export function cashFigures(day: BaghdadDay, rows: readonly CashRow[]): CashFigures {
  const byDriver = rows.filter((row) => row.deliveryId !== null);
  const bySeller = rows.filter((row) => row.deliveryId === null);
  const ordersDelivered = rows.filter((row) => row.orderId !== null).length;
  const driverCash = total(byDriver, 'cash');
  const driverFees = total(byDriver, 'driverFee');
  return {
    day,
    ordersDelivered,
    outsideOrdersDelivered: rows.length - ordersDelivered,
    sales: total(rows, 'sales'),
    sellerCash: total(bySeller, 'cash'),
    driverCash,
    driverFees,
    toSettle: driverCash - driverFees,
  };
}
