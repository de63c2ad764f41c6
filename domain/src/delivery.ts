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

export interface DeliveryEvent {
  status: DeliveryStatus;
  at: string;
}

export interface Delivery extends Pin {
  id: string;
  shopId: string;
  orderId: string | null;
  orderNumber: number | null;
  externalRef: string;
  status: DeliveryStatus;
  /** True while we do not know whether the company took the booking. */
  confirming: boolean;
  customerName: string;
  customerPhone: string;
  addressText: string;
  cashToCollect: number;
  fee: number;
  driverName: string | null;
  driverPhone: string | null;
  note: string | null;
  events: DeliveryEvent[];
  createdAt: string;
}

export interface Quote {
  quoteId: string;
  fee: number;
  expiresAt: string;
  expiresInSeconds: number;
}
