import { formatAmount } from '@warraq/domain/amount';
import type { Delivery } from '@warraq/domain/delivery';
import type { OutsideOrder } from '@warraq/domain/delivery-request';
import { formatPhone } from '@warraq/domain/phone';
import type { Pin } from '@warraq/domain/pin';

/** An outside order as its form holds it. */
export type OutsideOrderDraft = Record<Exclude<keyof OutsideOrder, keyof Pin>, string> &
  Record<keyof Pin, number | null>;

/** No pin and no amount are filled in: a default for either could be sent unnoticed. */
export const blankDraft: OutsideOrderDraft = {
  customerName: '',
  customerPhone: '',
  addressText: '',
  lat: null,
  lng: null,
  cashToCollect: '',
  note: '',
};

export function draftFrom(delivery: Delivery): OutsideOrderDraft {
  const { customerName, addressText, lat, lng } = delivery;
  return {
    customerName,
    customerPhone: formatPhone(delivery.customerPhone),
    addressText,
    lat,
    lng,
    cashToCollect: formatAmount(delivery.cashToCollect),
    note: delivery.note ?? '',
  };
}
