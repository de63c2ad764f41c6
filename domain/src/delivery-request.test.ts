import { expect, test } from 'vitest';

import { check } from './check';
import { quoteRequestSchema } from './delivery-request';

const outsideOrder = {
  customerPhone: '+9647701234567',
  addressText: 'الكرادة',
  lat: 33.3,
  lng: 44.42,
  cashToCollect: 15_000,
};

test('an outside order is read as people type it', () => {
  const typed = { ...outsideOrder, customerPhone: '٠٧٧٠ ١٢٣ ٤٥٦٧', cashToCollect: '١٥٬٠٠٠' };

  expect(check(quoteRequestSchema, typed)).toEqual({ ok: true, value: outsideOrder });
});

test('an outside order may have nothing to collect', () => {
  expect(check(quoteRequestSchema, { ...outsideOrder, cashToCollect: 0 }).ok).toBe(true);
});

test('an outside order needs a phone, an address and a pin', () => {
  expect(check(quoteRequestSchema, { cashToCollect: 0 })).toEqual({
    ok: false,
    fields: {
      customerPhone: 'required',
      addressText: 'required',
      lat: 'pin_required',
      lng: 'pin_required',
    },
  });
});

test("a platform order's destination and amount cannot be overridden", () => {
  const orderId = '0b9f6c1e-5d0a-4a53-9d55-0f3f6f1c2a77';

  expect(check(quoteRequestSchema, { orderId, ...outsideOrder })).toEqual({
    ok: true,
    value: { orderId },
  });
});
