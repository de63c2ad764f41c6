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

/** The company refused the booking, or says that it has no record of it. */
export type BookingProblem = 'refused' | 'untraced';

export interface Delivery extends Pin {
  id: string;
  shopId: string;
  orderId: string | null;
  orderNumber: number | null;
  /** Counts a shop's outside orders from 1. Null for a platform order. */
  outsideNumber: number | null;
  /** The reference under which the company knows it, which is its id. */
  externalRef: string;
  status: DeliveryStatus;
  /** True while we do not know whether the company took the booking. */
  confirming: boolean;
  bookingProblem: BookingProblem | null;
  /** Empty when the seller gave no name for an outside order. */
  customerName: string;
  customerPhone: string;
  addressText: string;
  cashToCollect: number;
  /** What the driver took, if the company said. */
  cashCollected: number | null;
  fee: number;
  /** The part of `cashToCollect` that the seller added to cover the fee. */
  addedFee: number;
  driverName: string | null;
  driverPhone: string | null;
  note: string | null;
  /** The company's reason for a failure or a cancellation. */
  endReason: string | null;
  events: DeliveryEvent[];
  /** Rises with every change, so the later of two copies is known. */
  revision: number;
  createdAt: string;
}

export type Recipient = Pick<
  Delivery,
  'customerName' | 'customerPhone' | 'addressText' | 'lat' | 'lng'
>;

export interface Quote {
  quoteId: string;
  fee: number;
  cashToCollect: number;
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

export function wasPickedUp({ events }: Pick<Delivery, 'events'>): boolean {
  return events.some(({ status }) => status === 'picked_up');
}

/** A driver took the goods, and the company now has no record of the booking. */
export function needsSupport(delivery: Pick<Delivery, 'status' | 'bookingProblem'>): boolean {
  return delivery.bookingProblem === 'untraced' && isActiveDelivery(delivery);
}

/** The cash that counts: the company's word on it, or else what the driver was asked to take. */
export function cashOf(delivery: Pick<Delivery, 'cashCollected' | 'cashToCollect'>): number {
  return delivery.cashCollected ?? delivery.cashToCollect;
}

/** What the shop is left with. Below zero, the shop owes the company. */
export function cashAfterFee({
  cashToCollect,
  fee,
}: Pick<Delivery, 'cashToCollect' | 'fee'>): number {
  return cashToCollect - fee;
}
