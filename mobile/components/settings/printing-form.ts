import { formatAmount } from '@warraq/domain/amount';
import { flagField, recordOf } from '@warraq/domain/fields';
import type { PrintPrices } from '@warraq/domain/printing';
import { bindingPriceField, pagePriceField } from '@warraq/domain/shop-changes';
import type { Control } from 'react-hook-form';
import type { InferType } from 'yup';

export const printingSchema = recordOf({
  printingEnabled: flagField,
  printPriceBW: pagePriceField,
  printPriceColor: pagePriceField,
  bindingPrice: bindingPriceField,
});

export type Printing = InferType<typeof printingSchema>;
type TypedPrinting = Record<keyof PrintPrices, string> & { printingEnabled: boolean };
export type PrintingControl = Control<TypedPrinting, unknown, Printing>;

export function typedPrinting(printing: Printing): TypedPrinting {
  return {
    printingEnabled: printing.printingEnabled,
    printPriceBW: formatAmount(printing.printPriceBW),
    printPriceColor: formatAmount(printing.printPriceColor),
    bindingPrice: printing.bindingPrice === null ? '' : formatAmount(printing.bindingPrice),
  };
}
