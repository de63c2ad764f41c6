import { formatAmount } from '@warraq/domain/amount';
import type { Product } from '@warraq/domain/menu';
import type { Order } from '@warraq/domain/order';
import { segmentOf } from '@warraq/domain/order';

import { sampleCustomer } from '../../samples/customers';
import { backOffice, customer } from './api';
import { chosenShop } from './back-office';
import { onSubmit, productSelect, shopSelect, showOptions, showRows } from './dom';
import type { Action } from './dom';

const ORDERS_SHOWN = 8;
const placedOrderIds: string[] = [];

async function placeOrder(item: object, customerNote?: FormDataEntryValue | null): Promise<void> {
  const { data: order } = await customer.post<Order>('/orders', {
    id: crypto.randomUUID(),
    shopId: shopSelect.value,
    ...sampleCustomer(placedOrderIds.length, chosenShop()?.language ?? 'ar'),
    customerNote,
    deliveryFee: 3_000,
    items: [item],
  });
  placedOrderIds.unshift(order.id);
}

async function uploadPrintFile(chosen: FormDataEntryValue | null): Promise<string> {
  const file =
    chosen instanceof File && chosen.name
      ? chosen
      : new File([await (await fetch('/dev/sample.pdf')).blob()], 'Chapter 3.pdf');
  return (await customer.postForm<{ fileId: string }>('/print-files', { file })).data.fileId;
}

export function playCustomer(): void {
  onSubmit('order-form', (form) =>
    placeOrder(
      { productId: form.get('productId'), qty: form.get('qty') },
      form.get('customerNote'),
    ),
  );
  onSubmit('print-form', async (form) => {
    const fileId = await uploadPrintFile(form.get('file'));
    await placeOrder({
      printJob: {
        fileId,
        copies: form.get('copies'),
        color: form.has('color'),
        binding: form.has('binding'),
      },
    });
  });
}

export async function showMenu(): Promise<void> {
  const shop = chosenShop();
  const products =
    shop?.status === 'approved'
      ? (await customer.get<{ products: Product[] }>(`/shops/${shop.id}/menu`)).data.products
      : [];
  showOptions(
    productSelect,
    products.map(({ id, name, soldOut }) => ({ id, label: soldOut ? `${name} (sold out)` : name })),
  );
}

function cancellations(id: string): Record<string, Action> {
  return {
    'Cancel as customer': () => customer.post(`/orders/${id}/cancel`),
    'Cancel as back office': () =>
      backOffice.post(`/orders/${id}/cancel`, { note: 'The customer cannot be reached.' }),
  };
}

export async function showOrders(): Promise<void> {
  const answers = await Promise.all(
    placedOrderIds
      .slice(0, ORDERS_SHOWN)
      .map((id) => customer.get<Order & { statusEvents: { status: string }[] }>(`/orders/${id}`)),
  );
  showRows(
    'orders',
    answers.map(({ data: { id, number, total, status, statusEvents } }) => ({
      parts: [
        `#${number}`,
        `${formatAmount(total)} IQD`,
        statusEvents.map((event) => event.status).join(' → '),
      ],
      actions: segmentOf[status] === 'done' ? {} : cancellations(id),
    })),
  );
}
