import { expect, test } from 'vitest';

import { orderStatuses } from './order';
import { canMove } from './order-moves';

test.each([
  ['new', 'none', ['accepted', 'rejected']],
  ['accepted', 'none', ['preparing']],
  ['preparing', 'none', ['ready']],
  ['ready', 'none', ['out_for_delivery']],
  ['ready', 'driver', []],
  ['out_for_delivery', 'self', ['delivered']],
  ['out_for_delivery', 'driver', []],
  ['delivered', 'self', []],
  ['rejected', 'none', []],
  ['cancelled', 'none', []],
] as const)(
  'from %s with delivery mode %s the seller can reach %j',
  (status, deliveryMode, reachable) => {
    expect(orderStatuses.filter((to) => canMove({ status, deliveryMode }, 'seller', to))).toEqual(
      reachable,
    );
  },
);

test('a customer can cancel only a new order', () => {
  expect(
    orderStatuses.filter((status) =>
      canMove({ status, deliveryMode: 'none' }, 'customer', 'cancelled'),
    ),
  ).toEqual(['new']);
});
