import type { InferType } from 'yup';

import { cashField, choiceField, recordOf, wholeNumberField } from './fields';
import type { Field } from './fields';
import { limits } from './limits';
import { roundPrice } from './round-price';

export const priceMoves = ['raise', 'lower', 'set'] as const;
const priceUnits = ['percent', 'dinars'] as const;

function amountField([move, unit]: unknown[]): Field<number> {
  if (move === 'set') return wholeNumberField(limits.price, 'price_out_of_range');
  if (unit === 'dinars') return cashField;
  if (move === 'lower') return wholeNumberField({ min: 0, max: 99 }, 'reduction_too_large');
  return wholeNumberField(limits.percentage, 'percentage_out_of_range');
}

/** One change to many prices. Setting a price takes dinars, whatever the unit. */
export const priceChangeSchema = recordOf({
  move: choiceField(priceMoves),
  unit: choiceField(priceUnits),
  amount: cashField.when(['move', 'unit'], amountField),
});
export type PriceChange = InferType<typeof priceChangeSchema>;

export function changedPrice(price: number, { move, unit, amount }: PriceChange): number {
  if (move === 'set') return roundPrice(amount);
  const dinars = unit === 'percent' ? (price * amount) / 100 : amount;
  return roundPrice(move === 'raise' ? price + dinars : price - dinars);
}
