import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '@warraq/domain/api';
import type { Delivery } from '@warraq/domain/delivery';
import type { Product } from '@warraq/domain/menu';
import { segmentOf } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';

import { byId } from '../by-id';
import { sortByName } from '../menu/product-list';

export type Version1Row =
  | { queryKey: QueryKey; data: unknown }
  | { piece: Product[] }
  | { pieceCount: number; syncCursor: string };

function upgradeProduct(product: Product): Product {
  return { ...product, subject: null, author: null };
}

// Revision 0 gives way to whatever the server says next.
function upgradeOrder(order: Order): Order {
  return {
    ...order,
    revision: 0,
    items: order.items.map((item) => ({
      ...item,
      orderedQty: item.qty,
      subject: null,
      author: null,
    })),
    customerNote: null,
    itemsChangedAt: null,
    cancelRequest: null,
    endedAt: segmentOf[order.status] === 'done' ? order.updatedAt : null,
  };
}

function upgradeDelivery(delivery: Delivery): Delivery {
  return {
    ...delivery,
    revision: 0,
    addedFee: 0,
    outsideNumber: null,
    bookingProblem: null,
    cashCollected: null,
    endReason: null,
  };
}

function listedIn<Item extends { id: string }>(queryClient: QueryClient, list: string): Item[] {
  const items = queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [list] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
  return [...byId(items).values()];
}

/** Opens the shop, menu, orders and deliveries that release 1.0 saved, with today's fields. */
export function restoreVersion1(queryClient: QueryClient, rows: Version1Row[]): void {
  if (rows.length === 0) return;
  const pieces = rows.flatMap((row) => ('piece' in row ? [row.piece] : []));
  for (const row of rows) {
    if ('queryKey' in row) queryClient.setQueryData(row.queryKey, row.data);
    if ('pieceCount' in row && row.pieceCount === pieces.length) {
      const items = sortByName(pieces.flat().map(upgradeProduct));
      queryClient.setQueryData(['products'], { items, syncCursor: row.syncCursor });
    }
  }
  const orders = listedIn<Order>(queryClient, 'orderList').map(upgradeOrder);
  const deliveries = listedIn<Delivery>(queryClient, 'deliveryList').map(upgradeDelivery);
  queryClient.setQueryData(['orders', 'held'], { items: orders });
  queryClient.setQueryData(['deliveries', 'held'], { items: deliveries });
}
