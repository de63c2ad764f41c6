import type { Language } from '@warraq/domain/language';
import type { Pin } from '@warraq/domain/pin';
import type { OpeningHours, ShopStatus } from '@warraq/domain/shop';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Synced, Time } from './columns';

interface ShopsTable extends Pin, Pick<Synced, 'changedIn'> {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  ownerUserId: Generated<string>;
  name: string;
  phone: string;
  logoUrl: string | null;
  addressText: Generated<string>;
  status: Generated<ShopStatus>;
  rejectReason: string | null;
  isOpen: Generated<boolean>;
  pausedUntil: Time | null;
  prepNote: Generated<string>;
  printingEnabled: Generated<boolean>;
  printPriceBW: Generated<number>;
  printPriceColor: Generated<number>;
  bindingPrice: number | null;
  language: Language;
  hours: Json<OpeningHours[]>;
  /** Null until `indexHours` has seen the present hours. */
  openMinutes: string | null;
  lastOrderNumber: Generated<number>;
  createdAt: Time;
  /** A deleted shop stays, emptied, for as long as its anonymised orders do. */
  deletedAt: Time | null;
}

export interface ShopTables {
  shops: ShopsTable;
}
