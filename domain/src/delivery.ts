import type { Pin } from './pin';

export const deliveryStatuses = [
  'requested',
  'assigned',
  'picked_up',
  'delivered',
  'cancelled',
  'failed',
] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

const activeDeliveryStatuses: readonly DeliveryStatus[] = ['requested', 'assigned', 'picked_up'];

export const deliverySegments = ['active', 'done'] as const;
export type DeliverySegment = (typeof deliverySegments)[number];

export interface DeliveryEvent {
  status: DeliveryStatus;
  at: string;
}

export interface Delivery extends Pin {
  id: string;
  shopId: string;
  orderId: string | null;
  orderNumber: number | null;
  /** The reference under which the company knows it, which is its id. */
  externalRef: string;
  status: DeliveryStatus;
  /** True while we do not know whether the company took the booking. */
  confirming: boolean;
  /** Empty when the seller gave no name for an outside order. */
  customerName: string;
  customerPhone: string;
  addressText: string;
  cashToCollect: number;
  fee: number;
  driverName: string | null;
  driverPhone: string | null;
  note: string | null;
  events: DeliveryEvent[];
  /** Rises with every change, so the later of two copies is known. */
  revision: number;
  createdAt: string;
}

export interface Quote {
  quoteId: string;
  fee: number;
  expiresAt: string;
  expiresInSeconds: number;
  /** An unfinished delivery of this shop's to the same phone, which this one may repeat. */
  activeDeliveryId: string | null;
}

export function isActiveDelivery({ status }: Pick<Delivery, 'status'>): boolean {
  return activeDeliveryStatuses.includes(status);
}

export function canCancelDelivery({ status }: Pick<Delivery, 'status'>): boolean {
  return status === 'requested' || status === 'assigned';
}

export function endedUndelivered({ status }: Pick<Delivery, 'status'>): boolean {
  return status === 'cancelled' || status === 'failed';
}

/** What the shop is left with. Below zero, the shop owes the company. */
export function cashAfterFee({
  cashToCollect,
  fee,
}: Pick<Delivery, 'cashToCollect' | 'fee'>): number {
  return cashToCollect - fee;
}
