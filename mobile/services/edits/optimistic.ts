// Screens show what the server said with the waiting edits laid over it. So a refetch cannot hide
// an edit, and an edit is undone by leaving the queue.
import { PRODUCT_DEFAULTS } from '@warraq/domain/menu';
import type { Product, Section } from '@warraq/domain/menu';
import { applyProductChanges, applySectionOrder } from '@warraq/domain/menu-changes';
import type { Shop } from '@warraq/domain/shop';
import { applyShopChanges } from '@warraq/domain/shop-changes';
import { shallow } from 'zustand/shallow';

import type { Edit, ProductEdit, SectionEdit, ShopEdit } from '../../stores/edit';
import type { QueueEntry } from '../../stores/edit-queue';
import { byId } from '../by-id';
import { memoize } from '../memoize';
import { replaceProducts } from '../menu/product-list';

interface WaitingPhoto {
  /** The name of a photo that is still only on this phone. */
  waitingPhoto?: string;
}

export type OptimisticShop = Shop & WaitingPhoto;
export type OptimisticProduct = Product & WaitingPhoto;

// The server fills in `shopId` and `updatedAt`; no screen reads them.
const blankSection = { shopId: '', nameEn: null };
const blankProduct = {
  ...PRODUCT_DEFAULTS,
  shopId: '',
  updatedAt: '',
  imageUrl: null,
} satisfies Partial<Product>;

/** Those that wait, and those that the server has taken but the cache lacks. */
export function shownEdits(entries: readonly QueueEntry[], shopId?: string): Edit[] {
  return entries
    .filter((entry) => entry.shopId === shopId && !entry.refusal)
    .map(({ edit }) => edit);
}

function editShop(shop: OptimisticShop, edit: ShopEdit): OptimisticShop {
  if (edit.action === 'photo') return { ...shop, waitingPhoto: edit.photo };
  const waitingPhoto = 'logoUrl' in edit.changes ? undefined : shop.waitingPhoto;
  return { ...applyShopChanges(shop, edit.changes), waitingPhoto };
}

export function applyShopEdits(shop: Shop, edits: Edit[]): OptimisticShop {
  return edits.filter((edit) => edit.resource === 'shop').reduce(editShop, shop);
}

function editSections(sections: Section[], edit: SectionEdit): Section[] {
  switch (edit.action) {
    case 'create': {
      if (sections.some(({ id }) => id === edit.id)) return sections;
      const sortOrder = (sections.at(-1)?.sortOrder ?? -1) + 1;
      return [...sections, { ...blankSection, ...edit.section, id: edit.id, sortOrder }];
    }
    case 'change':
      return sections.map((section) =>
        section.id === edit.id ? { ...section, ...edit.changes } : section,
      );
    case 'order':
      return applySectionOrder(sections, edit.ids);
    case 'delete':
      return sections.filter(({ id }) => id !== edit.id);
  }
}

export function applySectionEdits(sections: Section[], edits: Edit[]): Section[] {
  return edits.filter((edit) => edit.resource === 'sections').reduce(editSections, sections);
}

type OneProductEdit = Extract<ProductEdit, { id: string }>;

/** An edit of many products, as the edit that it makes to each. */
const perProduct = memoize((edit: ProductEdit): OneProductEdit[] => {
  const { resource } = edit;
  switch (edit.action) {
    case 'createMany':
      return edit.items.map(({ id, ...product }) => ({ resource, action: 'create', id, product }));
    case 'changeMany':
      return edit.ids.map((id) => ({ resource, action: 'change', id, changes: edit.changes }));
    case 'setPrices':
      return edit.items.map(({ id, ...changes }) => ({ resource, action: 'change', id, changes }));
    case 'deleteMany':
      return edit.ids.map((id) => ({ resource, action: 'delete', id }));
    default:
      return [edit];
  }
});

function editProduct(
  product: OptimisticProduct | null,
  edit: OneProductEdit,
): OptimisticProduct | null {
  if (edit.action === 'create') return product ?? { ...blankProduct, ...edit.product, id: edit.id };
  if (!product) return null;
  switch (edit.action) {
    case 'change': {
      const changed = applyProductChanges(product, edit.changes);
      return 'imageUrl' in edit.changes ? { ...changed, waitingPhoto: undefined } : changed;
    }
    case 'photo':
      return { ...product, waitingPhoto: edit.photo };
    case 'delete':
      return null;
  }
}

function editsByProductId(edits: Edit[]): Map<string, OneProductEdit[]> {
  const grouped = new Map<string, OneProductEdit[]>();
  for (const edit of edits.filter((edit) => edit.resource === 'products').flatMap(perProduct)) {
    grouped.set(edit.id, [...(grouped.get(edit.id) ?? []), edit]);
  }
  return grouped;
}

const productsById = memoize(byId<Product>);

// A waiting row keeps its object while other rows are edited, so it is not drawn or folded again.
const lastEdited = new WeakMap<object, { edits: Edit[]; result: OptimisticProduct | null }>();

function editedProduct(saved: Product | null, edits: OneProductEdit[]): OptimisticProduct | null {
  const origin = saved ?? edits[0];
  if (!origin) return null;
  const last = lastEdited.get(origin);
  if (last && shallow(last.edits, edits)) return last.result;
  const result = edits.reduce(editProduct, saved);
  lastEdited.set(origin, { edits, result });
  return result;
}

export function applyProductEdits(products: Product[], edits: Edit[]): OptimisticProduct[] {
  const edited = new Map<string, OptimisticProduct | null>();
  for (const [id, ownEdits] of editsByProductId(edits)) {
    edited.set(id, editedProduct(productsById(products).get(id) ?? null, ownEdits));
  }
  return edited.size > 0 ? replaceProducts(products, edited) : products;
}
