import type {
  CancelRequest,
  DeliveryMode,
  Order,
  OrderItem,
  OrderSegment,
  OrderStatus,
  RejectReason,
} from '@warraq/domain/order';
import type { Pin } from '@warraq/domain/pin';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Synced, Time } from './columns';

export interface StatusEvent {
  status: OrderStatus;
  at: string;
}

interface OrdersTable extends Synced, Pin {
  id: string;
  number: number;
  source: Generated<Order['source']>;
  status: OrderStatus;
  segment: OrderSegment;
  /** In the order's own row, so that one statement writes a move and its event. */
  statusEvents: Json<StatusEvent[]>;
  rejectReason: RejectReason | null;
  rejectNote: string | null;
  cancelledBy: Order['cancelledBy'];
  cancelNote: string | null;
  cancelRequest: Json<CancelRequest> | null;
  /** The latest cancel request's place among those of all shops. */
  cancelRequestNumber: number | null;
  /** The id of the seller's tap that led to each status. */
  moveIds: Generated<Partial<Record<OrderStatus, string>>>;
  items: Json<OrderItem[]>;
  itemsChangedAt: Time | null;
  subtotal: number;
  deliveryFee: number;
  total: number;
  customerName: string;
  /** The customer's name as search compares it. */
  foldedName: string;
  customerPhone: string;
  customerNote: string | null;
  addressText: string;
  deliveryMode: Generated<DeliveryMode>;
  deliveryId: string | null;
  revision: GeneratedAlways<number>;
  createdAt: Time;
  updatedAt: Time;
  endedAt: Time | null;
}

export interface OrderTables {
  orders: OrdersTable;
  order_print_files: { orderId: string; fileId: string };
}
