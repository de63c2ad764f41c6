import type { Availability } from '@warraq/domain/availability';
import { baghdadDay, shiftDay } from '@warraq/domain/baghdad-time';
import type { Shop } from '@warraq/domain/shop';

import type { Locale } from '../../i18n/locales';
import type { MessageKey } from '../../i18n/translate';
import type { Tone } from '../../theme/tokens';

/** "Open" and " until 9:00 PM": one sentence, whose first word is coloured. */
interface OpenState {
  word: string;
  rest: string;
  tone: Tone;
}

/** Until approval the switch only says what will happen then. */
export function switchLabel({ status }: Pick<Shop, 'status'>): MessageKey {
  return status === 'approved' ? 'shop.switch.label' : 'shop.switch.labelUnapproved';
}

export function isTomorrow(instant: Date, now: Date): boolean {
  return baghdadDay(instant) === shiftDay(baghdadDay(now), 1);
}

function nameOpening(opensAt: Date, now: Date, { t, format }: Locale): string {
  // This line may wrap, but not between a time and its AM.
  const time = format.time(opensAt).replace(' ', '\u00A0');
  if (baghdadDay(opensAt) === baghdadDay(now)) return time;
  if (isTomorrow(opensAt, now)) return t('shop.switch.tomorrowAt', { time });
  return `${format.day(opensAt, now)} ${time}`;
}

export function describeOpenState(
  availability: Availability,
  isUnsent: boolean,
  now: Date,
  locale: Locale,
): OpenState {
  const { t, format } = locale;
  const { state } = availability;
  const word = t(`shop.switch.${state}`);

  if (state === 'unapproved') return { word, rest: '', tone: 'grey' };
  if (isUnsent) {
    return state === 'paused'
      ? { word: t('shop.switch.pausing'), rest: '', tone: 'amber' }
      : { word: t('shop.switch.opening'), rest: '', tone: 'amber' };
  }
  if (state === 'open') {
    const when = format.time(availability.closesAt);
    return { word, rest: t('shop.switch.until', { when }), tone: 'green' };
  }

  const when = availability.opensAt && nameOpening(availability.opensAt, now, locale);
  return state === 'paused'
    ? { word, rest: when ? t('shop.switch.reopens', { when }) : '', tone: 'amber' }
    : { word, rest: when ? t('shop.switch.opens', { when }) : '', tone: 'red' };
}
