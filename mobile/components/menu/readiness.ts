import type { OptimisticShop } from '../../services/edits/optimistic';

export const readinessSteps = ['products', 'hours', 'logo', 'prepNote'] as const;
export type ReadinessStep = (typeof readinessSteps)[number];

type ShopFront = Pick<OptimisticShop, 'hours' | 'logoUrl' | 'waitingPhoto' | 'prepNote'>;

export function countOpenDays({ hours }: ShopFront): number {
  return hours.filter(({ closed }) => !closed).length;
}

export function finishedSteps(shop: ShopFront, productCount: number): ReadinessStep[] {
  const finished = {
    products: productCount > 0,
    hours: countOpenDays(shop) > 0,
    logo: shop.logoUrl !== null || shop.waitingPhoto !== undefined,
    prepNote: shop.prepNote !== '',
  };
  return readinessSteps.filter((step) => finished[step]);
}
