import type { Page } from '@warraq/domain/api';
import { recordOf, wholeNumberField } from '@warraq/domain/fields';
import { limits } from '@warraq/domain/limits';

const DEFAULT_PAGE_SIZE = 50;

export interface Paging {
  cursor?: number | null;
  limit: number;
}

/** Spread into a query's schema. A cursor is the sequence number of the last record sent. */
export const pagingFields = {
  cursor: wholeNumberField({ min: 0, max: Number.MAX_SAFE_INTEGER }, 'invalid')
    .typeError('invalid')
    .nullable()
    .optional(),
  limit: wholeNumberField(limits.pageSize, 'page_size_out_of_range')
    .transform((limit: unknown) => limit ?? undefined)
    .default(DEFAULT_PAGE_SIZE),
};

export const pagingSchema = recordOf(pagingFields);

/** `rows` holds up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => number | string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? String(cursorOf(last)) : null };
}

/** A list that always comes whole, in the shape of the paged ones. */
export function onlyPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
