import type { Order } from '@warraq/domain/order';
import type { Shop } from '@warraq/domain/shop';
import escapeHtml from 'escape-html';

import { keepNumbersInOrder } from '../../i18n/left-to-right';
import type { Locale } from '../../i18n/locales';
import { slipStyle } from './slip-style';

export type Letterhead = Pick<Shop, 'name' | 'addressText' | 'phone'>;

interface SlipContent {
  title: string;
  /** The time that stands beside the title. */
  at: string | Date;
  /** HTML, in which everything that someone typed has been through `typed`. */
  body: string;
}

/** What someone typed stays text, and keeps its own direction without turning its neighbours. */
export function typed(text: string): string {
  return `<bdi>${escapeHtml(keepNumbersInOrder(text))}</bdi>`;
}

export function customerHtml(
  customer: Pick<Order, 'customerName' | 'customerPhone' | 'addressText'>,
  { t, format }: Locale,
): string {
  return `<section class="customer">
    <small>${t('orders.slip.customer')}</small>
    <p class="row"><b>${typed(customer.customerName)}</b> <b>${format.phone(customer.customerPhone)}</b></p>
    <p>${typed(customer.addressText)}</p>
  </section>`;
}

/** A page under the shop's letterhead, to print or to share as a PDF. */
export function slipPage(
  { title, at, body }: SlipContent,
  shop: Letterhead,
  locale: Locale,
): string {
  const { format, language, direction } = locale;
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${slipStyle}</style>
</head>
<body>
  <header>
    <h1>${typed(shop.name)}</h1>
    <p>${typed(shop.addressText)}</p>
    <p>${format.phone(shop.phone)}</p>
  </header>
  <div class="order row">
    <h2>${title}</h2>
    <span>${format.date(at)} · ${format.time(at)}</span>
  </div>
  ${body}
</body>
</html>`;
}
