// What the seller may do to an order when something is missing.
import type { InferType } from 'yup';

import type { FieldErrorCode } from './field-errors';
import { listOf, recordOf, wholeNumberField } from './fields';
import { limits } from './limits';
import { billFor, itemCount, segmentOf } from './order';
import type { Bill, Order } from './order';

const lineChangeSchema = recordOf({
  index: wholeNumberField({ min: 0, max: limits.linesPerOrder - 1 }, 'invalid'),
  qty: wholeNumberField({ min: 0, max: Number.MAX_SAFE_INTEGER }, 'invalid'),
});
export type LineChange = InferType<typeof lineChangeSchema>;

/** The body of `PATCH /orders/:id/items`. */
export const lineChangesSchema = recordOf({
  lines: listOf(lineChangeSchema, limits.linesPerOrder, 'too_many_lines').min(1, 'required'),
});

/** Until a delivery starts. From then on, someone is collecting the total. */
export function canChangeLines({ status, deliveryMode }: Order): boolean {
  return segmentOf[status] !== 'done' && deliveryMode === 'none';
}

export function changedBill({ items, deliveryFee }: Bill, changes: LineChange[]): Bill {
  const quantities = new Map(changes.map(({ index, qty }) => [index, qty]));
  return billFor(
    items.map((item, index) => ({ ...item, qty: quantities.get(index) ?? item.qty })),
    deliveryFee,
  );
}

export function lineChangesError(bill: Bill, changes: LineChange[]): FieldErrorCode | null {
  if (new Set(changes.map(({ index }) => index)).size < changes.length) return 'invalid';
  for (const { index, qty } of changes) {
    const item = bill.items[index];
    if (!item) return 'invalid';
    if (qty > item.orderedQty) return 'more_than_ordered';
  }
  return itemCount(changedBill(bill, changes)) === 0 ? 'nothing_left' : null;
}

/** What the customer agreed to, before any line was lowered. */
export function orderedTotal({ items, deliveryFee }: Bill): number {
  return items.reduce(
    (sum, { orderedQty, unitPrice }) => sum + orderedQty * unitPrice,
    deliveryFee,
  );
}
