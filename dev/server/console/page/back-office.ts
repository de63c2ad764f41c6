import type { Page } from '@warraq/domain/api';
import type { Order } from '@warraq/domain/order';
import { formatPhone } from '@warraq/domain/phone';
import type { Shop } from '@warraq/domain/shop';

import type { SentSms } from '../../sms-outbox';
import { backOffice, hooks } from './api';
import { onSubmit, shopSelect, showOptions, showRows } from './dom';

let shops: Shop[] = [];

export function chosenShop(): Shop | undefined {
  return shops.find(({ id }) => id === shopSelect.value);
}

export function playBackOffice(): void {
  onSubmit('review-form', (form) =>
    backOffice.post(`/shops/${shopSelect.value}/review`, Object.fromEntries(form)),
  );
  onSubmit('note-form', (form) =>
    backOffice.post('/notes', {
      title: form.get('title'),
      body: form.get('body'),
      shopId: form.get('to') === 'one' ? shopSelect.value : undefined,
    }),
  );
}

export async function showShops(): Promise<void> {
  shops = (await backOffice.get<Page<Shop>>('/shops?limit=100')).data.items;
  showOptions(
    shopSelect,
    shops.map(({ id, name, phone, status }) => ({
      id,
      label: `${formatPhone(phone)}, ${status}: ${name}`,
    })),
  );
}

export async function showCancelRequests(): Promise<void> {
  const { items } = (await backOffice.get<Page<Order>>('/cancel-requests')).data;
  showRows(
    'cancel-requests',
    items.map(({ id, shopId, number, cancelRequest }) => ({
      parts: [
        `#${number}`,
        shops.find((shop) => shop.id === shopId)?.name,
        cancelRequest?.reason,
        cancelRequest?.note,
      ].filter((part) => typeof part === 'string'),
      actions: {
        'Cancel the order': () =>
          backOffice.post(`/orders/${id}/cancel`, { note: 'Cancelled as the shop asked.' }),
      },
    })),
  );
}

export async function showSms(): Promise<void> {
  const { items } = (await hooks.get<{ items: SentSms[] }>('/sms')).data;
  showRows(
    'sms',
    items.map(({ phone, text }) => ({ parts: [formatPhone(phone), text] })),
  );
}
