import { availabilityOf } from '@warraq/domain/availability';
import type { Shop } from '@warraq/domain/shop';

import type { Context } from '../context';
import { notFound } from '../http/errors';
import { getShop } from './get-shop';

type PrivateField =
  'ownerUserId' | 'status' | 'rejectReason' | 'isOpen' | 'pausedUntil' | 'language' | 'createdAt';

/** A shop as customers see it. */
export interface ShopFront extends Omit<Shop, PrivateField> {
  acceptingOrders: boolean;
  nextOpensAt: string | null;
}

export function toShopFront(shop: Shop, now: Date): ShopFront {
  const availability = availabilityOf(shop, now);
  const opensAt = 'opensAt' in availability ? availability.opensAt : null;
  return {
    id: shop.id,
    name: shop.name,
    logoUrl: shop.logoUrl,
    phone: shop.phone,
    addressText: shop.addressText,
    lat: shop.lat,
    lng: shop.lng,
    prepNote: shop.prepNote,
    printingEnabled: shop.printingEnabled,
    printPriceBW: shop.printPriceBW,
    printPriceColor: shop.printPriceColor,
    bindingPrice: shop.bindingPrice,
    hours: shop.hours,
    acceptingOrders: availability.state === 'open',
    nextOpensAt: opensAt?.toISOString() ?? null,
  };
}

/** To customers, a shop that is not approved does not exist. */
export async function getApprovedShop({ db, now }: Context, shopId: string): Promise<Shop> {
  const shop = await getShop(db, shopId, now());
  if (shop.status !== 'approved') throw notFound('shop');
  return shop;
}
