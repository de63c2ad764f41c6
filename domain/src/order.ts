import type { Pin } from './pin';
import type { PrintJob } from './printing';
import type { SchoolDetails } from './school';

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
export interface OrderItem extends SchoolDetails {
  productId: string | null;
  name: string;
  qty: number;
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
  items: OrderItem[];
  subtotal: number;
  deliveryFee: number;
  total: number;
  customerName: string;
  customerPhone: string;
  addressText: string;
  deliveryMode: DeliveryMode;
  /** The latest driver delivery, kept after it fails or is cancelled so that the order can say so. */
  deliveryId: string | null;
  /** Rises with every change, so the later of two copies is known. */
  revision: number;
  createdAt: string;
  updatedAt: string;
}

export function itemCount({ items }: Pick<Order, 'items'>): number {
  return items.reduce((count, { qty }) => count + qty, 0);
}

export function lineTotal({ qty, unitPrice }: OrderItem): number {
  return qty * unitPrice;
}
