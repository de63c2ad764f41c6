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

/** "Order #1042", or "Outside order" for one taken outside the platform. */
export function orderName({ t, format }: Locale, orderNumber: number | null): string {
  if (orderNumber === null) return t('deliveries.outsideOrder');
  return t('orders.numbered', { number: format.orderNumber(orderNumber) });
}
