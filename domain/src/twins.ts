// Twins are two products of one name that a customer could not tell apart.
import type { Product } from './menu';
import { foldName } from './text';

/** These tell two products of one name apart, in the product editor and in an import alike. */
export const tellingFields = ['kind', 'stage', 'grade', 'branch', 'author'] as const;

export type TellingDetails = Partial<Pick<Product, (typeof tellingFields)[number]>>;

/** Empty for a detail that says nothing, as the type Other does. */
export function foldDetail(value: string | number | null = null): string {
  return value === null || value === 'none' || value === 'other' ? '' : foldName(String(value));
}

/** The same for twins. */
export function twinKey(product: TellingDetails & Pick<Product, 'name'>): string {
  const details = tellingFields.map((name) => foldDetail(product[name]));
  return [foldName(product.name), ...details].join('\n');
}
