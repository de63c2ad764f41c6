import { spanOn } from '@warraq/domain/availability';
import { baghdadDay, shiftDay } from '@warraq/domain/baghdad-time';
import type { Shop } from '@warraq/domain/shop';

import type { Locale } from '../../i18n/locales';

export function describeHoursToday(
  { t, format }: Locale,
  { hours }: Pick<Shop, 'hours'>,
  now: Date,
): string {
  const today = baghdadDay(now);
  const lastNight = spanOn(hours, shiftDay(today, -1));
  const span = lastNight && now < lastNight.closesAt ? lastNight : spanOn(hours, today);
  if (!span) return t('profile.closedToday');
  return t('profile.hoursToday', {
    opens: format.time(span.opensAt),
    closes: format.time(span.closesAt),
  });
}

export function describePrinting({ t, format }: Locale, shop: Shop): string {
  if (!shop.printingEnabled) return t('profile.printingOff');
  const lowestPrice = Math.min(shop.printPriceBW, shop.printPriceColor);
  return t('profile.printingOn', { price: format.money(lowestPrice) });
}
