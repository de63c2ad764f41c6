import { formatAmount } from '@warraq/domain/amount';
import type { Order, OrderItem } from '@warraq/domain/order';
import { lineTotal } from '@warraq/domain/order';
import { schoolLabel } from '@warraq/domain/school-words';
import type { Shop } from '@warraq/domain/shop';
import escapeHtml from 'escape-html';

import { describePrintOptions } from '../../i18n/describe-print-options';
import type { Locale } from '../../i18n/locales';
import { slipStyle } from './slip-style';

type Letterhead = Pick<Shop, 'name' | 'addressText' | 'phone'>;

/** What someone typed stays text, and keeps its own direction without turning its neighbours. */
function typed(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function detailsOf(item: OrderItem, { t, format, language }: Locale): string {
  if (item.printJob) return describePrintOptions(item.printJob, t);
  const stage = schoolLabel(item, language);
  const price = format.money(item.unitPrice);
  return stage ? `${stage} · ${price}` : price;
}

function lineHtml(item: OrderItem, locale: Locale): string {
  return `<tr>
    <td class="quantity">${item.qty}</td>
    <td>${typed(item.name)}<small>${detailsOf(item, locale)}</small></td>
    <td class="amount">${formatAmount(lineTotal(item))}</td>
  </tr>`;
}

/** The page that is printed for the bag, or shared as a PDF. */
export function slipHtml(order: Order, shop: Letterhead, locale: Locale): string {
  const { t, format, language, direction } = locale;
  const title = t('orders.numbered', { number: format.orderNumber(order.number) });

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
    <span>${format.date(order.createdAt)} · ${format.time(order.createdAt)}</span>
  </div>
  <table>
    <thead>
      <tr>
        <th class="quantity">${t('orders.slip.quantity')}</th>
        <th>${t('orders.slip.item')}</th>
        <th class="amount">${t('orders.slip.amount')}</th>
      </tr>
    </thead>
    <tbody>${order.items.map((item) => lineHtml(item, locale)).join('')}</tbody>
  </table>
  <section class="totals">
    <p class="row">${t('orders.subtotal')} <span>${format.money(order.subtotal)}</span></p>
    <p class="row">${t('orders.deliveryFee')} <span>${format.money(order.deliveryFee)}</span></p>
    <p class="total row">${t('orders.total')} <span>${format.money(order.total)}</span></p>
  </section>
  <section class="customer">
    <small>${t('orders.slip.customer')}</small>
    <p class="row"><b>${typed(order.customerName)}</b> <b>${format.phone(order.customerPhone)}</b></p>
    <p>${typed(order.addressText)}</p>
  </section>
  <footer><small>${t('orders.slip.thanks')}</small></footer>
</body>
</html>`;
}
