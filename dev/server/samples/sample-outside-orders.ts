import { randomUUID } from 'node:crypto';

import { baghdadDay, baghdadInstant } from '@warraq/domain/baghdad-time';
import type { Language } from '@warraq/domain/language';
import type { Shop } from '@warraq/domain/shop';
import { recordPayment } from '@warraq/server/cash/payments';
import { readStatement } from '@warraq/server/cash/read-balance';
import type { Context } from '@warraq/server/context';
import { bookDelivery } from '@warraq/server/deliveries/book-delivery';
import { quoteDelivery } from '@warraq/server/deliveries/quote-delivery';
import { recordReports } from '@warraq/server/deliveries/record-reports';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import type { BuiltDevServer } from '../dev-server';
import { sampleCustomer } from './customers';

const parcels = [
  { daysAgo: 5, cashToCollect: 22_000, end: 'delivered' },
  { daysAgo: 2, cashToCollect: 9_250, end: 'failed' },
  { daysAgo: 1, cashToCollect: 15_000, end: 'delivered' },
] as const;

const MINUTES_A_STEP = 12;

const wording: Record<Language, Record<'reason' | 'note', string>> = {
  ar: { reason: 'لم يردّ الزبون', note: 'وصل 418' },
  en: { reason: 'No answer at the door', note: 'Receipt 418' },
};

function asOf(context: Context, moment: Date): Context {
  return { ...context, now: () => moment };
}

/** Three parcels for the shop's own customers, whom the form then suggests. */
export async function addSampleOutsideOrders(
  { context, courier }: BuiltDevServer,
  shop: Shop,
): Promise<void> {
  for (const [turn, { daysAgo, cashToCollect, end }] of parcels.entries()) {
    const then = asOf(context, subDays(context.now(), daysAgo));
    const order = { ...sampleCustomer(turn, shop.language), cashToCollect };
    const { quoteId } = await quoteDelivery(then, shop.id, order);
    const { id } = await bookDelivery(then, shop.id, quoteId);

    for (const [step, status] of (['assigned', 'picked_up', end] as const).entries()) {
      const reason = status === 'failed' ? wording[shop.language].reason : null;
      const at = addMinutes(then.now(), (step + 1) * MINUTES_A_STEP);
      const event = courier.company.record(id, { status, reason }, at);
      await recordReports(context, id, [event], { sellerKnows: status });
    }
  }
}

/** The company settled up three days ago, first thing in the morning. */
export async function addSamplePayment(context: Context, shop: Shop): Promise<void> {
  const day = baghdadDay(subDays(context.now(), 3));
  const { openingBalance } = await readStatement(context.db, shop.id, { from: day, to: day });
  await recordPayment(
    asOf(context, baghdadInstant(day, '08:30')),
    { id: randomUUID(), shopId: shop.id },
    { amount: openingBalance, note: wording[shop.language].note },
  );
}
