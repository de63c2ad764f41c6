import type { Pin } from './pin';
import type { PrintJob } from './printing';
import type { Course } from './school';

export const orderStatuses = [
  'new',
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'delivered',
  'rejected',
  'cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const rejectReasons = [
  'out_of_stock',
  'closing_soon',
  'too_busy',
  'cannot_print',
  'other',
] as const;
export type RejectReason = (typeof rejectReasons)[number];

export const cancelReasons = [
  'customer_unreachable',
  'customer_refused',
  'cannot_supply',
  'other',
] as const;
type CancelReason = (typeof cancelReasons)[number];

/** The seller asks the back office to end an order that cannot be finished. */
export interface CancelRequest {
  reason: CancelReason;
  note: string | null;
  at: string;
}

export type DeliveryMode = 'none' | 'driver' | 'self';

export const orderSegments = ['new', 'active', 'done'] as const;
export type OrderSegment = (typeof orderSegments)[number];

export const segmentOf: Record<OrderStatus, OrderSegment> = {
  new: 'new',
  accepted: 'active',
  preparing: 'active',
  ready: 'active',
  out_for_delivery: 'active',
  delivered: 'done',
  rejected: 'done',
  cancelled: 'done',
};

/** A product as it was when ordered, or a print job with a quantity of one. */
export interface OrderItem extends Course {
  productId: string | null;
  name: string;
  author: string | null;
  /** What the shop supplies. A line that it cannot supply at all keeps its place, at 0. */
  qty: number;
  orderedQty: number;
  unitPrice: number;
  printJob: PrintJob | null;
}

export interface Order extends Pin {
  id: string;
  shopId: string;
  number: number;
  source: 'platform';
  status: OrderStatus;
  rejectReason: RejectReason | null;
  rejectNote: string | null;
  cancelledBy: 'customer' | 'platform' | null;
  /** The back office's reason for cancelling. */
  cancelNote: string | null;
  cancelRequest: CancelRequest | null;
  items: OrderItem[];
  /** When the seller last changed a quantity. */
  itemsChangedAt: string | null;
  subtotal: number;
  deliveryFee: number;
  total: number;
  customerName: string;
  customerPhone: string;
  customerNote: string | null;
  addressText: string;
  deliveryMode: DeliveryMode;
  /** The latest driver delivery, kept after it fails or is cancelled so that the order can say so. */
  deliveryId: string | null;
  /** Rises with every change, so the later of two copies is known. */
  revision: number;
  createdAt: string;
  updatedAt: string;
  endedAt: string | null;
}

export function itemCount({ items }: Pick<Order, 'items'>): number {
  return items.reduce((count, { qty }) => count + qty, 0);
}

export function lineTotal({ qty, unitPrice }: OrderItem): number {
  return qty * unitPrice;
}

export type Bill = Pick<Order, 'items' | 'subtotal' | 'deliveryFee' | 'total'>;

export function billFor(items: OrderItem[], deliveryFee: number): Bill {
  const subtotal = items.reduce((sum, item) => sum + lineTotal(item), 0);
  return { items, subtotal, deliveryFee, total: subtotal + deliveryFee };
}
