import { formatAmount } from '@warraq/domain/amount';
import type { Delivery } from '@warraq/domain/delivery';
import { outsideOrderFields } from '@warraq/domain/delivery-request';
import type { OutsideOrder } from '@warraq/domain/delivery-request';
import { recordOf } from '@warraq/domain/fields';
import { readPastedPin } from '@warraq/domain/pasted-pin';
import { formatPhone } from '@warraq/domain/phone';
import type { Pin } from '@warraq/domain/pin';
import { cleanText } from '@warraq/domain/text';
import { string } from 'yup';
import type { InferType } from 'yup';

import type { CheckedForm } from '../../hooks/ui/useCheckedForm';

type TextFieldName = Exclude<keyof OutsideOrder, keyof Pin | 'addFee'> | 'mapLink';

/** An outside order as its form holds it. */
type OutsideOrderDraft = Record<TextFieldName, string> & Record<keyof Pin, number | null>;

export type OutsideOrderForm = CheckedForm<OutsideOrderDraft, InferType<typeof draftSchema>>;

/** A link that cannot be read stops the form: the pin may be some other place. */
const mapLinkField = string().test('readable', (link = '', { createError }) => {
  const reading = readPastedPin(link);
  return cleanText(link) === '' || typeof reading !== 'string' || createError({ message: reading });
});

export const draftSchema = recordOf({ ...outsideOrderFields, mapLink: mapLinkField });

/** No pin and no amount are filled in: a default for either could be sent unnoticed. */
export const blankDraft: OutsideOrderDraft = {
  customerPhone: '',
  customerName: '',
  cashToCollect: '',
  addressText: '',
  lat: null,
  lng: null,
  mapLink: '',
  note: '',
};

export function draftFrom(delivery: Delivery): OutsideOrderDraft {
  const { customerName, addressText, lat, lng } = delivery;
  const customerPhone = formatPhone(delivery.customerPhone);
  const sameCustomer = { ...blankDraft, customerName, customerPhone, addressText, lat, lng };
  // After a delivered parcel comes a new one, with its own cash.
  if (delivery.status === 'delivered') return sameCustomer;
  return {
    ...sameCustomer,
    cashToCollect: formatAmount(delivery.cashToCollect - delivery.addedFee),
    note: delivery.note ?? '',
  };
}

export function placePin({ setValue }: OutsideOrderForm, pin: Pin | null): void {
  // The latitude goes last, since the whole pin is checked on it.
  setValue('lng', pin?.lng ?? null, { shouldDirty: true });
  setValue('lat', pin?.lat ?? null, { shouldDirty: true, shouldValidate: true });
}
