import type { Page } from '@warraq/domain/api';
import type { AxiosInstance } from 'axios';

import { ok } from './caller';

/** Follows a list's cursor to its end, and returns the items of each page. */
export async function everyPage<Item>(api: AxiosInstance, path: string, params: object) {
  const pages: Item[][] = [];
  let cursor: Page<Item>['nextCursor'] = null;
  do {
    const page: Page<Item> = await ok(api.get(path, { params: { ...params, cursor } }));
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}
