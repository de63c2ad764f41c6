import { ref } from 'yup';
import type { InferType } from 'yup';

import { imageUrlField } from './image-url';
import {
  choiceField,
  flagField,
  instantField,
  listOf,
  patternField,
  phoneField,
  pinFields,
  recordOf,
  textField,
  wholeNumberField,
} from './fields';
import { languages } from './language';
import { limits } from './limits';
import { weekdays } from './shop';
import type { Shop } from './shop';

const timeField = patternField(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');

export const pagePriceField = wholeNumberField(limits.pagePrice, 'page_price_out_of_range');

/** Null means that the shop does not bind. */
export const bindingPriceField = wholeNumberField(
  limits.bindingPrice,
  'binding_price_out_of_range',
).nullable();

const blankAsEmpty = (text: unknown): unknown => (text === null ? '' : text);

export const shopAddressField = textField('address').transform(blankAsEmpty);
const prepNoteField = textField('note').transform(blankAsEmpty);

/** A day's changes: whether it is closed, its two times, or all three. */
export const dayChangesSchema = recordOf({
  weekday: choiceField(weekdays),
  closed: flagField.optional(),
  opensAt: timeField.optional(),
  closesAt: timeField.optional().test('with-opening', 'hours_equal', (closesAt, context) => {
    const opensAt = context.resolve(ref<string | undefined>('opensAt'));
    if (opensAt && closesAt) return opensAt !== closesAt;
    return opensAt === closesAt || context.createError({ message: 'required' });
  }),
});
export type DayChanges = InferType<typeof dayChangesSchema>;

const hoursChangesField = listOf(dayChangesSchema, weekdays.length, 'invalid').test({
  name: 'each-day-once',
  message: 'day_repeated',
  skipAbsent: true,
  // yup runs this before it has refused a day that is null.
  test: (days: (DayChanges | null)[]) =>
    new Set(days.map((day) => day?.weekday)).size === days.length,
});

/** The body of `PUT /shop`: only the fields, and the days, that changed. */
export const shopChangesSchema = recordOf({
  name: textField('name').optional(),
  phone: phoneField.optional(),
  logoUrl: imageUrlField.nullable().optional(),
  lat: pinFields.lat.optional(),
  lng: pinFields.lng.optional(),
  addressText: shopAddressField.optional(),
  isOpen: flagField.optional(),
  pausedUntil: instantField.nullable().optional(),
  prepNote: prepNoteField.optional(),
  printingEnabled: flagField.optional(),
  printPriceBW: pagePriceField.optional(),
  printPriceColor: pagePriceField.optional(),
  bindingPrice: bindingPriceField.optional(),
  language: choiceField(languages).optional(),
  hours: hoursChangesField.optional(),
});

export type ShopChanges = InferType<typeof shopChangesSchema>;

/** Moving the switch ends a timed pause, and giving a pause an end turns the switch off. */
function switchAfter(
  shop: Shop,
  { isOpen, pausedUntil }: ShopChanges,
): Pick<Shop, 'isOpen' | 'pausedUntil'> {
  if (isOpen) return { isOpen, pausedUntil: null };
  if (pausedUntil) return { isOpen: false, pausedUntil: new Date(pausedUntil).toISOString() };
  const untouched = isOpen === undefined && pausedUntil === undefined;
  return { isOpen: isOpen ?? shop.isOpen, pausedUntil: untouched ? shop.pausedUntil : null };
}

/** The shop after the changes, for the server to store and for the app to show meanwhile. */
export function applyShopChanges(shop: Shop, changes: ShopChanges): Shop {
  const hours = shop.hours.map((day) => ({
    ...day,
    ...changes.hours?.find(({ weekday }) => weekday === day.weekday),
  }));
  return { ...shop, ...changes, ...switchAfter(shop, changes), hours };
}
