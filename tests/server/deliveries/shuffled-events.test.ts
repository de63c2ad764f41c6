import type { Happening } from '@warraq/dev-server/courier/company';
import { deliveryStatuses } from '@warraq/domain/delivery';
import type { Delivery, DeliveryStatus } from '@warraq/domain/delivery';
import type { Order } from '@warraq/domain/order';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { orderWithDriver, reload } from '../../support/deliveries';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, setClock, clock, courier } = await serverForThisFile();

const orderWhile: Record<DeliveryStatus, Pick<Order, 'status' | 'deliveryMode'>> = {
  requested: { status: 'ready', deliveryMode: 'driver' },
  assigned: { status: 'ready', deliveryMode: 'driver' },
  picked_up: { status: 'out_for_delivery', deliveryMode: 'driver' },
  delivered: { status: 'delivered', deliveryMode: 'driver' },
  cancelled: { status: 'ready', deliveryMode: 'none' },
  failed: { status: 'ready', deliveryMode: 'none' },
};

const haider: Happening = { status: 'assigned', driverName: 'Haider' };
const mustafa: Happening = { status: 'assigned', driverName: 'Mustafa' };

const trips: Happening[][] = [
  [haider, { status: 'picked_up' }, { status: 'delivered' }],
  [haider, mustafa, { status: 'picked_up' }, { status: 'delivered' }],
  [haider, mustafa, { status: 'picked_up' }, { status: 'failed' }],
  [haider, mustafa, { status: 'cancelled' }],
  [haider, { status: 'failed' }],
];

/** What really happened, and which of its events arrive: in any order, any number of times or never. */
const tripAndArrivals = fc
  .constantFrom(...trips)
  .chain((trip) =>
    fc.tuple(fc.constant(trip), fc.array(fc.nat(trip.length - 1), { maxLength: 8 })),
  );

async function expectAgreement(seller: Seller, order: Order, delivery: Delivery) {
  const { status, events } = await reload(seller, delivery);
  const steps = events.map((event) => event.status);
  const departures = (await seller.statusHistory(order.id)).filter(
    (step) => step === 'out_for_delivery',
  );

  expect(await seller.getOrder(order.id)).toMatchObject(orderWhile[status]);
  expect(steps).toEqual(deliveryStatuses.filter((step) => steps.includes(step)));
  // A pickup that is heard of only after a failure never sent the order out.
  expect(departures.length).toBeLessThanOrEqual(steps.includes('picked_up') ? 1 : 0);
}

test('delivery and order end consistent, however events are shuffled, repeated and dropped', async () => {
  courier.company.mode = 'manual';
  const seller = await openShop();

  await fc.assert(
    fc.asyncProperty(tripAndArrivals, async ([trip, arrivals]) => {
      const { order, delivery } = await orderWithDriver(seller);
      const events = trip.map((happening) => courier.company.record(delivery.id, happening));

      const taken = await Promise.all(arrivals.map((index) => courier.send(events[index])));
      expect(taken).not.toContain(false);
      await expectAgreement(seller, order, delivery);

      await setClock(addMinutes(clock.now(), 3));
      await expectAgreement(seller, order, delivery);
      expect((await reload(seller, delivery)).status).toBe(trip.at(-1)?.status);
    }),
    { seed: 4, numRuns: 25 },
  );
}, 120_000);
