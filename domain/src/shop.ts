import type { Language } from './language';
import type { Pin } from './pin';
import type { PrintPrices } from './printing';

export const shopStatuses = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type ShopStatus = (typeof shopStatuses)[number];

export const weekdays: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

export interface OpeningHours {
  /** 0 is Sunday. */
  weekday: number;
  closed: boolean;
  opensAt: string;
  /** Earlier than `opensAt` means the next day. */
  closesAt: string;
}

export interface Shop extends Pin, PrintPrices {
  id: string;
  ownerUserId: string;
  name: string;
  phone: string;
  logoUrl: string | null;
  addressText: string;
  status: ShopStatus;
  /** Why the shop was rejected or suspended. */
  rejectReason: string | null;
  isOpen: boolean;
  /** When a timed pause ends. */
  pausedUntil: string | null;
  prepNote: string;
  printingEnabled: boolean;
  language: Language;
  /** Seven days, from Sunday. */
  hours: OpeningHours[];
  createdAt: string;
}

/** The answer to signing in, signing up and resetting a passcode. */
export interface SignedIn {
  token: string;
  shop: Shop;
}

export function awaitsApproval({ status }: Pick<Shop, 'status'>): boolean {
  return status === 'pending' || status === 'rejected';
}
