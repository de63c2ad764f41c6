import { check } from '@warraq/domain/check';
import { printPrice } from '@warraq/domain/printing';
import { bindingPriceField, pagePriceField } from '@warraq/domain/shop-changes';

export const exampleJob = { pages: 12, copies: 2 };

export interface ExamplePrices {
  page: number;
  unbound: number;
  /** Null without a usable binding price. */
  bound: number | null;
}

/** The example at the prices being typed, or null while the page price would be refused. */
export function priceExample(
  typedPagePrice: string,
  typedBindingPrice: string,
): ExamplePrices | null {
  const page = check(pagePriceField, typedPagePrice);
  if (!page.ok) return null;
  const binding = check(bindingPriceField, typedBindingPrice);
  const bindingPrice = binding.ok ? binding.value : null;

  const prices = { printPriceBW: page.value, printPriceColor: page.value, bindingPrice };
  const job = { ...exampleJob, color: false };
  return {
    page: page.value,
    unbound: printPrice(prices, { ...job, binding: false }),
    bound: bindingPrice === null ? null : printPrice(prices, { ...job, binding: true }),
  };
}
