import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { ok } from '../../support/caller';
import type { Platform } from '../../support/platform';
import { seededRandom } from '../../support/seeded-random';
import type { Seller } from '../../support/seller';
import { openCounter } from './counter';
import { startLossyBalancer } from './lossy-balancer';
import { liveOneOrder } from './order-life';
import type { Acknowledged } from './order-life';
import { createSaboteur } from './saboteur';

const SHOPS = 8;
const ORDERS_AT_ONCE = 24;
const ORDERS_PER_FAULT = 25;
const LOST_REPLIES = 0.02;
const SETTLING_SECONDS = 90;

/** Gives up quietly: the tests then say what is wrong. */
async function waitUntil(isSettled: () => Promise<boolean>) {
  for (let second = 0; second < SETTLING_SECONDS && !(await isSettled()); second += 1)
    await sleep(1_000);
}

/** Brings forward the look-ups that the servers would make within two minutes. */
async function settleDeliveries({ db }: Platform) {
  await db.updateTable('delivery_checks').set({ dueAt: new Date() }).execute();
  await waitUntil(
    async () => (await db.selectFrom('delivery_checks').selectAll().execute()).length === 0,
  );
}

async function balanceOf({ shop, api }: Seller) {
  return { shopId: shop.id, balance: (await ok(api.get('/cash/balance'))).balance };
}

/** Works through the orders on two servers while things break, then lets everything settle by itself. */
export async function runRushHour(platform: Platform, orderCount: number, seed: string) {
  const { courier, db } = platform;
  const servers = await Promise.all([platform.startServer(), platform.startServer()]);
  const balancer = await startLossyBalancer(
    servers.map(({ url }) => Number(new URL(url).port)),
    seededRandom(`${seed} network`),
  );
  const world = platform.worldAt(balancer.url);
  const counters = await Promise.all(Array.from({ length: SHOPS }, () => openCounter(world)));
  const causeFault = createSaboteur(platform, servers, seededRandom(`${seed} faults`));
  const acknowledged: Acknowledged[] = [];
  // The workers share this iterator, so each turn is taken once.
  const turns = Array(orderCount).keys();

  async function takeTurns() {
    for (const turn of turns) {
      const random = seededRandom(`${seed} order ${turn}`);
      const counter = random.pick(counters);
      if (turn % ORDERS_PER_FAULT === ORDERS_PER_FAULT - 1) await causeFault();
      if (random.chance(0.3)) counter.editMenu(random);
      acknowledged.push(
        await liveOneOrder({ ...counter, customer: world.customer, courier, random }),
      );
    }
  }

  async function readViews() {
    return Promise.all(
      counters.map(async ({ onPhone, onServer, typedPrices }) => ({
        server: await onServer(),
        phone: onPhone(),
        typedPrices,
      })),
    );
  }

  try {
    courier.sendEventsTo(balancer.url);
    balancer.losses.probability = LOST_REPLIES;
    await Promise.all(Array.from({ length: ORDERS_AT_ONCE }, takeTurns));
    balancer.losses.probability = 0;

    await settleDeliveries(platform);
    await waitUntil(async () =>
      (await readViews()).every(({ phone, server }) => isDeepStrictEqual(phone, server)),
    );
    return {
      acknowledged,
      views: await readViews(),
      crashedServers: servers.filter((server) => server.hasCrashed()),
      orders: await db.selectFrom('orders').selectAll().execute(),
      deliveries: await db.selectFrom('deliveries').selectAll().execute(),
      notifications: await db.selectFrom('notifications').selectAll().execute(),
      balances: await Promise.all(counters.map(({ seller }) => balanceOf(seller))),
      drivers: courier.company.bookings(),
    };
  } finally {
    await Promise.all(counters.map((counter) => counter.close()));
    balancer.close();
  }
}
