import type { Order, OrderStatus } from '@warraq/domain/order';

export const activeFilters = ['all', 'toPrepare', 'ready', 'onTheWay'] as const;
export type ActiveFilter = (typeof activeFilters)[number];

const filterOf: Partial<Record<OrderStatus, ActiveFilter>> = {
  accepted: 'toPrepare',
  preparing: 'toPrepare',
  ready: 'ready',
  out_for_delivery: 'onTheWay',
};

export function passing(orders: readonly Order[], filter: ActiveFilter): readonly Order[] {
  return filter === 'all' ? orders : orders.filter(({ status }) => filterOf[status] === filter);
}
