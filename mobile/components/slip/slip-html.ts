import { formatAmount } from '@warraq/domain/amount';
import type { Order, OrderItem } from '@warraq/domain/order';
import { lineTotal } from '@warraq/domain/order';

import { describeCourse } from '../../i18n/describe-course';
import { describePrintOptions } from '../../i18n/describe-print-options';
import type { Locale } from '../../i18n/locales';
import { customerHtml, slipPage, typed } from './slip-page';
import type { Letterhead } from './slip-page';

function detailsOf(item: OrderItem, { t, format, language }: Locale): string {
  const details = [
    item.printJob ? describePrintOptions(item.printJob, t) : describeCourse(item, language),
    item.author && typed(item.author),
    !item.printJob && format.money(item.unitPrice),
    item.qty < item.orderedQty && t('orders.ordered', { quantity: item.orderedQty }),
    item.qty === 0 && t('orders.notSupplied'),
  ];
  return details.filter(Boolean).join(' · ');
}

function lineHtml(item: OrderItem, locale: Locale): string {
  const name = item.qty === 0 ? `<s>${typed(item.name)}</s>` : typed(item.name);
  return `<tr>
    <td class="quantity">${item.qty}</td>
    <td>${name}<small>${detailsOf(item, locale)}</small></td>
    <td class="amount">${formatAmount(lineTotal(item))}</td>
  </tr>`;
}

function noteHtml({ customerNote }: Order, { t }: Locale): string {
  if (!customerNote) return '';
  return `<p class="note"><small>${t('orders.customerNote')}</small>${typed(customerNote)}</p>`;
}

/** The page that goes in an order's bag. */
export function slipHtml(order: Order, shop: Letterhead, locale: Locale): string {
  const { t, format } = locale;
  const title = t('orders.numbered', { number: format.orderNumber(order.number) });
  const body = `${noteHtml(order, locale)}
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
  ${customerHtml(order, locale)}
  <footer><small>${t('orders.slip.thanks')}</small></footer>`;
  return slipPage({ title, at: order.createdAt, body }, shop, locale);
}
