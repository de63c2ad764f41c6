import { formatAmount } from '@warraq/domain/amount';
import { check } from '@warraq/domain/check';
import { printPrice } from '@warraq/domain/printing';
import { bindingPriceField, pagePriceField } from '@warraq/domain/shop-changes';

export const exampleJob = { pages: 12, copies: 2 };

export interface WorkedSum {
  /** 12 × 2 × 100 + 1,000 */
  working: string;
  total: number;
}

/** The example at the prices being typed, or null while one of them would be refused. */
export function workExample(typedPagePrice: string, typedBindingPrice: string): WorkedSum | null {
  const page = check(pagePriceField, typedPagePrice);
  const binding = check(bindingPriceField, typedBindingPrice);
  if (!page.ok || !binding.ok) return null;

  const printing = `${exampleJob.pages} × ${exampleJob.copies} × ${formatAmount(page.value)}`;
  return {
    working: binding.value === null ? printing : `${printing} + ${formatAmount(binding.value)}`,
    total: printPrice(
      { printPriceBW: page.value, printPriceColor: page.value, bindingPrice: binding.value },
      { ...exampleJob, color: false, binding: binding.value !== null },
    ),
  };
}
