import { limits } from './limits';

/** The nearest price that a product may have. A half rounds up. */
export function roundPrice(price: number): number {
  const { min, max, step } = limits.price;
  return Math.min(max, Math.max(min, Math.round(price / step) * step));
}
