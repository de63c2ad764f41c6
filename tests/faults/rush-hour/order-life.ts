import { setTimeout as sleep } from 'node:timers/promises';

import type { CourierStandIn } from '@warraq/dev-server/courier/stand-in';
import type { OrderStatus } from '@warraq/domain/order';
import type { AxiosInstance, AxiosResponse } from 'axios';

import { ok } from '../../support/caller';
import type { Random } from '../../support/seeded-random';
import type { Seller } from '../../support/seller';

export interface Acknowledged {
  orderId: string;
  statuses: OrderStatus[];
  deliveryId?: string;
}

interface Cast {
  seller: Seller;
  productId: string;
  customer: AxiosInstance;
  courier: CourierStandIn;
  random: Random;
}

const MAX_TRIES = 300;
const RETRY_MS = 100;

/** Repeats a request that got no answer, or an answer that says to try again. A 500 ends the run. */
async function insist(request: () => Promise<AxiosResponse>) {
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const answer = await request().catch(() => null);
    if (answer?.status === 500) throw new Error(`${answer.config.url} answered 500`);
    if (answer && answer.status < 500) return answer;
    await sleep(RETRY_MS);
  }
  throw new Error('The platform did not come back');
}

async function sendDriver({ seller, courier, random }: Cast, orderId: string) {
  const { quoteId } = await ok(insist(() => seller.api.post('/deliveries/quote', { orderId })));
  const { id } = await ok(insist(() => seller.api.post('/deliveries', { quoteId })));
  if (courier.company.lookUp(id) === 'not_booked') return id;

  for (const status of [
    'assigned',
    'picked_up',
    random.chance(0.8) ? 'delivered' : 'failed',
  ] as const) {
    const event = courier.company.record(id, { status });
    const copies = random.pick([0, 1, 1, 1, 2]);
    await Promise.all(Array.from({ length: copies }, () => courier.send(event)));
  }
  return id;
}

/** Lives one order as its customer, seller and driver would, and returns what the servers acknowledged. */
export async function liveOneOrder(cast: Cast): Promise<Acknowledged> {
  const { seller, productId, customer, random } = cast;
  const request = await seller.orderRequest({ items: [{ productId, qty: 1 + random.below(3) }] });
  const orderId = request.id;
  const acknowledged: Acknowledged = { orderId, statuses: [] };

  async function record(send: () => Promise<AxiosResponse>) {
    const { status, data } = await insist(send);
    if (status === 200) acknowledged.statuses.push(data.status);
  }
  async function move(...statuses: OrderStatus[]) {
    for (const to of statuses)
      await record(() =>
        seller.api.post(`/orders/${orderId}/transition`, { to, reason: 'too_busy' }),
      );
  }

  await ok(insist(() => customer.post('/customer/orders', request)));
  switch (
    random.pick(['unanswered', 'race', 'rejected', 'self', 'self', 'driver', 'driver', 'driver'])
  ) {
    case 'race':
      await Promise.all([
        move('accepted'),
        record(() => customer.post(`/customer/orders/${orderId}/cancel`)),
      ]);
      break;
    case 'rejected':
      await move('rejected');
      break;
    case 'self':
      await move('accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered');
      break;
    case 'driver':
      await move('accepted', 'preparing', 'ready');
      acknowledged.deliveryId = await sendDriver(cast, orderId);
  }
  return acknowledged;
}
