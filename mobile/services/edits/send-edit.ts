import type { AxiosInstance } from 'axios';

import type { Edit, ProductEdit, SectionEdit } from '../../stores/edit';
import {
  changeProduct,
  changeProducts,
  createProduct,
  createProducts,
  deleteProduct,
  deleteProducts,
  setPrices,
} from '../api/products';
import { changeSection, createSection, deleteSection, orderSections } from '../api/sections';
import { changeShop } from '../api/shop';
import type { UploadPhoto } from './photos';

function sendSectionEdit(http: AxiosInstance, edit: SectionEdit): Promise<void> {
  switch (edit.action) {
    case 'create':
      return createSection(http, edit.id, edit.section);
    case 'change':
      return changeSection(http, edit.id, edit.changes);
    case 'order':
      return orderSections(http, edit.ids);
    case 'delete':
      return deleteSection(http, edit.id);
  }
}

async function sendProductEdit(
  http: AxiosInstance,
  edit: ProductEdit,
  upload: UploadPhoto,
): Promise<void> {
  switch (edit.action) {
    case 'create':
      return createProduct(http, edit.id, edit.product);
    case 'change':
      return changeProduct(http, edit.id, edit.changes);
    case 'changeMany':
      return changeProducts(http, { ids: edit.ids, ...edit.changes });
    case 'photo':
      return changeProduct(http, edit.id, { imageUrl: await upload(edit.photo, 'original') });
    case 'delete':
      return deleteProduct(http, edit.id);
    case 'createMany':
      return createProducts(http, edit.items);
    case 'setPrices':
      return setPrices(http, edit.items);
    case 'deleteMany':
      return deleteProducts(http, edit.ids);
  }
}

export async function sendEdit(
  http: AxiosInstance,
  edit: Edit,
  upload: UploadPhoto,
): Promise<void> {
  if (edit.resource === 'sections') return sendSectionEdit(http, edit);
  if (edit.resource === 'products') return sendProductEdit(http, edit, upload);
  if (edit.action === 'photo')
    return changeShop(http, { logoUrl: await upload(edit.photo, 'square') });
  return changeShop(http, edit.changes);
}
