import type { Delivery } from '@warraq/domain/delivery';

import { keepNumbersInOrder } from '../../i18n/left-to-right';
import type { Locale } from '../../i18n/locales';
import { hasCode } from '../../services/api/request-error';

const explainedCodes = [
  'courier_refused',
  'courier_unreachable',
  'cancel_refused',
  'cancel_unanswered',
  'too_late_to_cancel',
] as const;

export function explainDeliveryFailure({ t, explain }: Locale, error: unknown): string {
  const code = explainedCodes.find((known) => hasCode(error, known));
  return code ? t(`deliveries.failures.${code}`) : explain(error);
}

type Numbered = Pick<Delivery, 'orderNumber' | 'outsideNumber'>;

/** "Order #1042", or "Outside order 18" for one taken outside the platform. */
export function orderName({ t, format }: Locale, { orderNumber, outsideNumber }: Numbered): string {
  if (orderNumber === null) return t('deliveries.outsideOrder', { number: outsideNumber ?? '' });
  return t('orders.numbered', { number: format.orderNumber(orderNumber) });
}

/** "#1042" or "Outside 18". */
export function shortOrderName(
  { t, format }: Locale,
  { orderNumber, outsideNumber }: Numbered,
): string {
  if (orderNumber === null) return t('deliveries.outside', { number: outsideNumber ?? '' });
  return format.orderNumber(orderNumber);
}

/** Why a delivery ended undelivered, if that is known. */
export function reasonFor({ t }: Locale, { endReason, bookingProblem }: Delivery): string | null {
  return endReason ?? (bookingProblem && t(`deliveries.problems.${bookingProblem}`));
}

/** What the seller sends the customer: who is coming, and what to have ready. */
export function messageForCustomer(
  { t, format }: Locale,
  delivery: Delivery,
  shop: string,
): string {
  const { driverName, driverPhone, cashToCollect } = delivery;
  const lines = [
    t('deliveries.tell.intro', { shop }),
    driverName && t('deliveries.tell.driver', { name: driverName }),
    driverPhone && t('deliveries.tell.phone', { phone: format.phone(driverPhone) }),
    cashToCollect > 0
      ? t('deliveries.tell.cash', { cash: format.money(cashToCollect) })
      : t('deliveries.nothingToPay'),
  ];
  return keepNumbersInOrder(lines.filter(Boolean).join('\n'));
}
