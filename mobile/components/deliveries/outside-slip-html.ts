import type { Delivery } from '@warraq/domain/delivery';

import type { Locale } from '../../i18n/locales';
import { customerHtml, slipPage } from '../slip/slip-page';
import type { Letterhead } from '../slip/slip-page';
import { orderName } from './delivery-words';

/** The page that goes in an outside order's bag. The note is for the driver, so it stays off. */
export function outsideSlipHtml(delivery: Delivery, shop: Letterhead, locale: Locale): string {
  const { t, format } = locale;
  const { cashToCollect, createdAt } = delivery;
  const body = `<section class="totals">
    <p class="total row">${t('deliveries.money.cash')} <span>${format.money(cashToCollect)}</span></p>
  </section>
  ${customerHtml(delivery, locale)}
  <footer><small>${t(cashToCollect > 0 ? 'orders.slip.thanks' : 'deliveries.nothingToPay')}</small></footer>`;
  return slipPage({ title: orderName(locale, delivery), at: createdAt, body }, shop, locale);
}
