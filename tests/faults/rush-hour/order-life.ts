import { randomUUID } from 'node:crypto';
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
  /** The total that the seller was last told. */
  total: number;
  deliveryId?: string;
  payment?: number;
}

interface Cast {
  seller: Seller;
  productId: string;
  customer: AxiosInstance;
  courier: CourierStandIn;
  random: Random;
}

const FATES = ['unanswered', 'race', 'rejected', 'self', 'self', 'driver', 'driver', 'driver'];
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

/** A reduction that comes between the quote and the booking calls for a new quote. */
async function book(seller: Seller, orderId: string) {
  const { quoteId } = await ok(insist(() => seller.api.post('/deliveries/quote', { orderId })));
  const answer = insist(() => seller.api.post('/deliveries', { quoteId }));
  return (await answer).data.code === 'quote_expired' ? book(seller, orderId) : ok(answer);
}

async function sendDriver({ seller, courier, random }: Cast, orderId: string) {
  const { id } = await book(seller, orderId);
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

async function recordPayment({ seller, random }: Cast) {
  const path = `/cash/payments/${randomUUID()}`;
  const amount = random.pick([-2_000, 5_000, 20_000]);
  await ok(insist(() => seller.api.put(path, { amount })));
  return amount;
}

/** Lives one order as its customer, seller and driver would, and returns what the servers acknowledged. */
export async function liveOneOrder(cast: Cast): Promise<Acknowledged> {
  const { seller, productId, customer, random } = cast;
  const request = await seller.orderRequest({ items: [{ productId, qty: 1 + random.below(3) }] });
  const orderId = request.id;
  const fate = random.pick(FATES);
  const { total } = await ok(insist(() => customer.post('/customer/orders', request)));
  const acknowledged: Acknowledged = { orderId, statuses: [], total };

  async function record(send: () => Promise<AxiosResponse>) {
    const { status, data } = await insist(send);
    if (status === 200) acknowledged.statuses.push(data.status);
    else if (fate !== 'race') throw new Error(`A move was refused as ${data.code}`);
  }
  async function move(...statuses: OrderStatus[]) {
    for (const to of statuses) {
      const transition = { to, reason: 'too_busy', moveId: randomUUID() };
      await record(() => seller.api.post(`/orders/${orderId}/transition`, transition));
    }
  }
  async function perhapsReduce() {
    if (!random.chance(0.3)) return;
    const lines = [{ index: 0, qty: 1 }];
    const { data } = await insist(() => seller.api.patch(`/orders/${orderId}/items`, { lines }));
    acknowledged.total = (data.current ?? data).total;
  }

  switch (fate) {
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
      await perhapsReduce();
      await move('accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered');
      break;
    case 'driver':
      await move('accepted', 'preparing', 'ready');
      [acknowledged.deliveryId] = await Promise.all([sendDriver(cast, orderId), perhapsReduce()]);
  }
  if (random.chance(0.1)) acknowledged.payment = await recordPayment(cast);
  return acknowledged;
}
