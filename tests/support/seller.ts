import { randomUUID } from 'node:crypto';

import { devKeys } from '@warraq/dev-server/keys';
import type { Product, Section } from '@warraq/domain/menu';
import type { NewProduct, NewSection } from '@warraq/domain/menu-changes';
import type { ShopNotification } from '@warraq/domain/notification';
import type { Order, OrderStatus } from '@warraq/domain/order';
import type { Shop, ShopStatus, SignedIn } from '@warraq/domain/shop';
import type { ShopChanges } from '@warraq/domain/shop-changes';
import type { OrderRequest } from '@warraq/server/orders/order-request';

import { caller, ok } from './caller';

export type Seller = ReturnType<typeof sellerOf>;

const sellersPath: OrderStatus[] = [
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'delivered',
];

/** A signed-in shop, with builders for what happens to it. Each builder throws if it is refused. */
export function sellerOf(url: string, { token, shop }: SignedIn) {
  const api = caller(url, token);
  const customer = caller(url, devKeys.customer);
  const backOffice = caller(url, devKeys.admin);

  function updateShop(changes: ShopChanges) {
    return ok(api.put<Shop>('/shop', changes));
  }

  function review(status: ShopStatus, reason?: string) {
    return ok(backOffice.post<Shop>(`/admin/shops/${shop.id}/review`, { status, reason }));
  }

  function addSection(names: NewSection = { nameAr: 'Notebooks' }) {
    return ok(api.put<Section>(`/sections/${randomUUID()}`, names));
  }

  async function firstSection(): Promise<Section> {
    return (await ok(api.get('/sections'))).items[0] ?? addSection();
  }

  async function addProduct(details: Partial<NewProduct> = {}) {
    const sectionId = details.sectionId ?? (await firstSection()).id;
    const product = {
      name: 'A4 notebook',
      price: 1_500,
      kind: 'stationery',
      sectionId,
      ...details,
    };
    return ok(api.put<Product>(`/products/${randomUUID()}`, product));
  }

  /** The body of a customer's order: by default for one of a new product. */
  async function orderRequest(details: Partial<OrderRequest> = {}): Promise<OrderRequest> {
    return {
      id: randomUUID(),
      shopId: shop.id,
      customerName: 'Zainab Ali',
      customerPhone: '0770 000 0142',
      addressText: 'Karrada, near Kahramana Square',
      lat: 33.3062,
      lng: 44.4252,
      deliveryFee: 3_000,
      ...details,
      items: details.items ?? [{ productId: (await addProduct()).id, qty: 1 }],
    };
  }

  async function placeOrder(details?: Partial<OrderRequest>) {
    return ok(customer.post<Order>('/customer/orders', await orderRequest(details)));
  }

  /** Makes the seller's moves until the order has the status. Past ready, the seller delivers it. */
  async function takeTo(order: Order, status: OrderStatus) {
    let moved = order;
    for (const to of sellersPath.slice(
      sellersPath.indexOf(order.status) + 1,
      sellersPath.indexOf(status) + 1,
    )) {
      moved = await ok(api.post<Order>(`/orders/${order.id}/transition`, { to }));
    }
    return moved;
  }

  async function orderIn(status: OrderStatus, details?: Partial<OrderRequest>) {
    return takeTo(await placeOrder(details), status);
  }

  function getOrder(id: string) {
    return ok(api.get<Order>(`/orders/${id}`));
  }

  /** The statuses in the customer's events. */
  async function statusHistory(orderId: string): Promise<OrderStatus[]> {
    const { statusEvents } = await ok(customer.get(`/customer/orders/${orderId}`));
    return statusEvents.map(({ status }: { status: OrderStatus }) => status);
  }

  /** Newest first. */
  async function notifications(): Promise<ShopNotification[]> {
    return (await ok(api.get('/notifications'))).items;
  }

  return {
    token,
    shop,
    api,
    updateShop,
    review,
    addSection,
    addProduct,
    orderRequest,
    placeOrder,
    takeTo,
    orderIn,
    getOrder,
    statusHistory,
    notifications,
  };
}
