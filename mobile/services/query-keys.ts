import type { QueryKey } from '@tanstack/react-query';
import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { OrderSegment } from '@warraq/domain/order';
import type { Change } from '@warraq/domain/sync';

export const queryKeys = {
  shop: ['shop'],
  sections: ['sections'],
  products: ['products'],
  counts: ['counts'],
  alertPermission: ['alertPermission'],
  orderList: (segment: OrderSegment): QueryKey => ['orderList', segment],
  orderSearch: (text: string): QueryKey => ['orderSearch', text],
  order: (id: string): QueryKey => ['order', id],
  deliveryList: ['deliveryList'],
  delivery: (id: string): QueryKey => ['delivery', id],
  notificationList: ['notificationList'],
  notification: (id: string): QueryKey => ['notification', id],
  cash: (day: BaghdadDay): QueryKey => ['cash', day],
};

/** The first part of every key. */
export type QueryName = keyof typeof queryKeys;

function every(name: QueryName): QueryKey {
  return [name];
}

/** The keys, or beginnings of keys, that a change makes stale. */
export function keysChangedBy(change: Change): QueryKey[] {
  switch (change.kind) {
    case 'order':
      return [queryKeys.order(change.id), every('orderList'), every('orderSearch'), every('cash')];
    case 'delivery':
      return [queryKeys.delivery(change.id), queryKeys.deliveryList, every('cash')];
    case 'notifications':
      return [queryKeys.notificationList, every('notification')];
    case 'everything':
      return [[]];
    default:
      return [queryKeys[change.kind]];
  }
}
