import { randomUUID } from 'node:crypto';

import type { ReportedStatus } from '@warraq/domain/delivery-progress';
import type { Language } from '@warraq/domain/language';
import type { Product } from '@warraq/domain/menu';
import type { Order, OrderStatus } from '@warraq/domain/order';
import type { Shop } from '@warraq/domain/shop';
import { bookDelivery } from '@warraq/server/deliveries/book-delivery';
import { quoteDelivery } from '@warraq/server/deliveries/quote-delivery';
import { recordReports } from '@warraq/server/deliveries/record-reports';
import { markNotifications } from '@warraq/server/notifications/mark-notifications';
import { cancelOrder } from '@warraq/server/orders/cancel-order';
import { setCancelRequest } from '@warraq/server/orders/cancel-requests';
import { changeLines } from '@warraq/server/orders/change-lines';
import type { OrderRequest } from '@warraq/server/orders/order-request';
import { placeOrder } from '@warraq/server/orders/place-order';
import { transitionOrder } from '@warraq/server/orders/transition-order';
import { addMinutes } from 'date-fns/addMinutes';

import type { BuiltDevServer } from '../dev-server';
import { sampleCustomer } from './customers';
import { nearestOpenInstant } from './sample-hours';
import { addSamplePrintFile } from './sample-menu';

interface Story {
  minutesAgo: number;
  seller?: OrderStatus[];
  driver?: ReportedStatus[];
  cancelled?: true;
  printing?: true;
  /** A long list with a note. */
  schoolList?: true;
  firstLineMissing?: true;
  refusedAtTheDoor?: true;
}

const DAY = 24 * 60;
const untilReady: OrderStatus[] = ['accepted', 'preparing', 'ready'];
const bySeller: Partial<Story> = { seller: [...untilReady, 'out_for_delivery', 'delivered'] };
const byDriver: Partial<Story> = {
  seller: untilReady,
  driver: ['assigned', 'picked_up', 'delivered'],
};

const pastWeek = [6, 6, 5, 4, 4, 4, 3, 3, 2, 1, 1, 1].map((daysAgo, turn): Story => ({
  ...(turn % 2 === 0 ? byDriver : bySeller),
  minutesAgo: daysAgo * DAY + 300 - turn * 20,
}));

const rush = Array.from({ length: 12 }, (_, turn): Story => ({
  minutesAgo: 28 - turn,
  seller: untilReady.slice(0, 3 - Math.floor(turn / 4)),
}));

const stories: Story[] = [
  ...pastWeek,
  { minutesAgo: 260, ...byDriver },
  { minutesAgo: 220, seller: ['rejected'] },
  { minutesAgo: 190, ...bySeller, printing: true },
  { minutesAgo: 150, cancelled: true },
  { minutesAgo: 120, ...byDriver },
  { minutesAgo: 70, seller: untilReady, driver: ['assigned', 'picked_up', 'failed'] },
  { minutesAgo: 65, seller: ['accepted', 'preparing'], schoolList: true },
  { minutesAgo: 60, seller: [...untilReady, 'out_for_delivery'], refusedAtTheDoor: true },
  { minutesAgo: 55, seller: [...untilReady, 'out_for_delivery'] },
  { minutesAgo: 40, seller: untilReady, schoolList: true, firstLineMissing: true },
  { minutesAgo: 30, seller: untilReady, driver: ['assigned'] },
  ...rush,
  { minutesAgo: 15, seller: ['accepted', 'preparing'], printing: true },
  { minutesAgo: 10, seller: ['accepted'] },
  { minutesAgo: 4, printing: true },
  { minutesAgo: 3, schoolList: true },
  { minutesAgo: 2 },
  { minutesAgo: 1 },
  { minutesAgo: 0 },
];

const MINUTES_A_STEP = 4;
const UNREAD_MINUTES = 5;
const SCHOOL_LIST_LINES = 15;

const schoolListNotes: Record<Language, string> = {
  ar: 'الأغلفة زرقاء وليست حمراء رجاءً.',
  en: 'Blue covers please, not red.',
};

/** A school list, or one to three products that differ from one order to the next. */
function sampleLines(menu: Product[], story: Story, turn: number): OrderRequest['items'] {
  const onSale = menu.filter(({ soldOut, hidden }) => !soldOut && !hidden);
  const first = (turn * 5) % onSale.length;
  const products = story.schoolList
    ? onSale.slice(0, SCHOOL_LIST_LINES)
    : onSale.slice(first, first + 1 + (turn % 3));
  return products.map(({ id, kind }) => ({ productId: id, qty: kind === 'stationery' ? 3 : 1 }));
}

async function playOut(
  { context, clock, courier }: BuiltDevServer,
  { id, shopId }: Order,
  story: Story,
): Promise<void> {
  function letTimePass(): void {
    clock.stoppedAt = addMinutes(clock.now(), MINUTES_A_STEP);
  }

  if (story.cancelled) await cancelOrder(context, id, { by: 'customer', note: null });
  if (story.firstLineMissing) await changeLines(context, { id, shopId }, [{ index: 0, qty: 0 }]);
  for (const to of story.seller ?? []) {
    letTimePass();
    await transitionOrder(context, { id, shopId }, { to, reason: 'out_of_stock' });
  }
  if (story.refusedAtTheDoor)
    await setCancelRequest(context, { id, shopId }, { reason: 'customer_refused' });
  if (!story.driver) return;
  const { quoteId } = await quoteDelivery(context, shopId, { orderId: id });
  const delivery = await bookDelivery(context, shopId, quoteId);
  for (const status of story.driver) {
    letTimePass();
    await recordReports(context, delivery.id, [courier.company.record(delivery.id, { status })]);
  }
}

/** Winds the clock back and lives through a week, ending in a rush with an order in every state. */
export async function addSampleOrders(
  server: BuiltDevServer,
  shop: Shop,
  menu: Product[],
): Promise<void> {
  const { context, clock, courier } = server;
  const before = { now: clock.now(), stoppedAt: clock.stoppedAt, mode: courier.company.mode };
  const printJob = {
    fileId: await addSamplePrintFile(context),
    color: false,
    copies: 2,
    binding: false,
  };
  courier.company.mode = 'manual';

  for (const [turn, story] of stories.entries()) {
    clock.stoppedAt = nearestOpenInstant(addMinutes(before.now, -story.minutesAgo));
    const order = await placeOrder(context, {
      id: randomUUID(),
      shopId: shop.id,
      ...sampleCustomer(turn, shop.language),
      customerNote: story.schoolList && schoolListNotes[shop.language],
      deliveryFee: 3_000,
      items: [...sampleLines(menu, story, turn), ...(story.printing ? [{ printJob }] : [])],
    });
    await playOut(server, order, story);
    if (story.minutesAgo > UNREAD_MINUTES)
      await markNotifications(context, { shopId: shop.id }, true);
  }

  clock.stoppedAt = before.stoppedAt;
  courier.company.mode = before.mode;
}
