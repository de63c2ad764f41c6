// Only the edit queue sends these requests.
import type { AxiosRequestConfig } from 'axios';

import type { Edit, NotificationEdit, ProductEdit, SectionEdit } from '../../stores/edit';
import { asTransfer } from './transfer';

/** A photo is uploaded first, and is then sent as a change of its record. */
export type WithoutPhotos<AnyEdit> = Exclude<AnyEdit, { action: 'photo' }>;

function sectionRequest(edit: SectionEdit): AxiosRequestConfig {
  switch (edit.action) {
    case 'create':
      return { method: 'put', url: `/sections/${edit.id}`, data: edit.section };
    case 'change':
      return { method: 'patch', url: `/sections/${edit.id}`, data: edit.changes };
    case 'order':
      return { method: 'put', url: '/sections', data: { ids: edit.ids } };
    case 'delete':
      return { method: 'delete', url: `/sections/${edit.id}` };
  }
}

function productRequest(edit: WithoutPhotos<ProductEdit>): AxiosRequestConfig {
  const many = { ...asTransfer, url: '/products' };
  switch (edit.action) {
    case 'create':
      return { method: 'put', url: `/products/${edit.id}`, data: edit.product };
    case 'change':
      return { method: 'patch', url: `/products/${edit.id}`, data: edit.changes };
    case 'delete':
      return { method: 'delete', url: `/products/${edit.id}` };
    case 'createMany':
      return { ...many, method: 'put', data: { items: edit.items } };
    case 'changeMany':
      return { ...many, method: 'patch', data: { ids: edit.ids, ...edit.changes } };
    case 'setPrices':
      return { ...many, method: 'put', url: '/products/prices', data: { items: edit.items } };
    case 'deleteMany':
      return { ...many, method: 'delete', data: { ids: edit.ids } };
  }
}

function notificationRequest({ which: { id, ...many } }: NotificationEdit): AxiosRequestConfig {
  const url = id ? `/notifications/${encodeURIComponent(id)}` : '/notifications';
  // The reply is a page of the list, which nothing here reads.
  return { method: 'put', url, data: { read: true, ...many }, params: { limit: 1 } };
}

export function requestFor(edit: WithoutPhotos<Edit>): AxiosRequestConfig {
  switch (edit.resource) {
    case 'shop':
      return { method: 'put', url: '/shop', data: edit.changes };
    case 'sections':
      return sectionRequest(edit);
    case 'products':
      return productRequest(edit);
    case 'notifications':
      return notificationRequest(edit);
  }
}
