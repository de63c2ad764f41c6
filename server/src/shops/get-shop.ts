import { isSwitchOn } from '@warraq/domain/availability';
import type { Shop } from '@warraq/domain/shop';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connect';
import type { Tables } from '../database/tables/tables';
import { notFound } from '../http/errors';

export function selectShops(db: Database): SelectQueryBuilder<Tables, 'shops', Shop> {
  return db
    .selectFrom('shops')
    .select([
      'id',
      'ownerUserId',
      'name',
      'phone',
      'logoUrl',
      'lat',
      'lng',
      'addressText',
      'status',
      'rejectReason',
      'isOpen',
      'pausedUntil',
      'prepNote',
      'printingEnabled',
      'printPriceBW',
      'printPriceColor',
      'bindingPrice',
      'language',
      'hours',
      'createdAt',
    ])
    .where('deletedAt', 'is', null);
}

/** A timed pause that has run out reads as the switch being on. */
export function asOf(shop: Shop, now: Date): Shop {
  return isSwitchOn(shop, now) ? { ...shop, isOpen: true, pausedUntil: null } : shop;
}

export async function getShop(db: Database, id: string, now: Date): Promise<Shop> {
  const query = selectShops(db).where('id', '=', id);
  return asOf(await query.executeTakeFirstOrThrow(() => notFound('shop')), now);
}

/** To avoid deadlocks, take locks in this order: the phone, the shop, the order, the delivery. */
export async function lockShop(trx: Database, id: string, now: Date): Promise<Shop> {
  const query = selectShops(trx).where('id', '=', id).forNoKeyUpdate();
  return asOf(await query.executeTakeFirstOrThrow(() => notFound('shop')), now);
}
