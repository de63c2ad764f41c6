import {
  cashField,
  flagField,
  idField,
  listOf,
  phoneField,
  pinFields,
  recordOf,
  textField,
  wholeNumberField,
} from '@warraq/domain/fields';
import { limits } from '@warraq/domain/limits';
import { lazy } from 'yup';
import type { InferType } from 'yup';

const productLineSchema = recordOf({
  productId: idField,
  qty: wholeNumberField(limits.quantity, 'quantity_out_of_range'),
});

const printLineSchema = recordOf({
  printJob: recordOf({
    fileId: idField,
    color: flagField,
    copies: wholeNumberField(limits.copies, 'copies_out_of_range'),
    binding: flagField,
  }),
});

export type ProductLine = InferType<typeof productLineSchema>;
export type PrintLine = InferType<typeof printLineSchema>;

const lineSchema = lazy((line: unknown) =>
  typeof line === 'object' && line !== null && 'printJob' in line && line.printJob
    ? printLineSchema
    : productLineSchema,
);

/** The body of `POST /customer/orders`. It carries no prices: the server sets them. */
export const orderRequestSchema = recordOf({
  id: idField,
  shopId: idField,
  customerName: textField('name'),
  customerPhone: phoneField,
  customerNote: textField('note').nullable().optional(),
  addressText: textField('address'),
  ...pinFields,
  deliveryFee: cashField,
  expectedTotal: wholeNumberField({ min: 0, max: Number.MAX_SAFE_INTEGER }, 'invalid')
    .nullable()
    .optional(),
  items: listOf<ProductLine | PrintLine>(lineSchema, limits.linesPerOrder, 'too_many_lines').min(
    1,
    'required',
  ),
});

export type OrderRequest = InferType<typeof orderRequestSchema>;

export function printFileIds({ items }: OrderRequest): string[] {
  return [...new Set(items.flatMap((line) => ('printJob' in line ? [line.printJob.fileId] : [])))];
}
