import { sectionName } from '@warraq/domain/menu';
import type {
  BulkProductChanges,
  NewProduct,
  NewSection,
  ProductChanges,
  SectionChanges,
} from '@warraq/domain/menu-changes';
import type { ShopChanges } from '@warraq/domain/shop-changes';

import type { Edit, SwitchChanges } from '../../stores/edit';
import { waitingEdits } from '../../stores/edit-queue';
import { cached, productsQuery, sectionsQuery } from '../cache/shop-queries';
import type { Dependencies } from '../dependencies';
import { applyProductEdits, applySectionEdits } from './optimistic';

const PRODUCTS_PER_REQUEST = 200;

/** Each shows at once and is sent when it can be. Those that create return the new id. */
export interface EditActions {
  queueSwitch: (changes: SwitchChanges) => void;
  queueShopChanges: (changes: Omit<ShopChanges, keyof SwitchChanges>) => void;
  queueLogo: (photo: string) => void;
  queueNewSection: (section: NewSection) => string;
  queueSectionChanges: (id: string, changes: SectionChanges) => void;
  queueSectionOrder: (ids: string[]) => void;
  queueSectionDeletion: (id: string) => void;
  queueNewProduct: (product: NewProduct) => string;
  queueProductChanges: (id: string, changes: ProductChanges) => void;
  queueProductPhoto: (id: string, photo: string) => void;
  queueBulkProductChanges: (changes: BulkProductChanges) => void;
  queueProductDeletion: (id: string) => void;
  queueNewProducts: (products: NewProduct[]) => string[];
  queuePrices: (items: { id: string; price: number }[]) => void;
  queueBulkProductDeletion: (ids: string[]) => void;
}

export function createEditActions(deps: Dependencies): EditActions {
  const { device, session, preferences, queue } = deps;

  function subjectOf(edit: Edit, earlier: Edit[]): string | null {
    if (!('id' in edit)) return null;
    const edits = edit.action === 'create' ? [edit] : earlier;
    if (edit.resource === 'products') {
      const products = applyProductEdits(cached(deps, productsQuery)?.items ?? [], edits);
      return products.find(({ id }) => id === edit.id)?.name ?? null;
    }
    const sections = cached(deps, sectionsQuery) ?? [];
    const section = applySectionEdits(sections, edits).find(({ id }) => id === edit.id);
    return section ? sectionName(section, preferences.getState().language) : null;
  }

  function add(edit: Edit): void {
    const shopId = session.getState().account?.shop.id;
    const changesNothing = 'changes' in edit && Object.keys(edit.changes).length === 0;
    if (!shopId || changesNothing) return;
    if (edit.action === 'switch') {
      // Replaying earlier flips would open a paused shop for a moment.
      queue.getState().removeWhere((old) => old.shopId === shopId && old.edit.action === 'switch');
    }
    const subject = subjectOf(edit, waitingEdits(queue.getState(), shopId));
    queue.getState().add({ shopId, edit, subject });
  }

  return {
    queueSwitch: (changes) => add({ resource: 'shop', action: 'switch', changes }),
    queueShopChanges: (changes) => add({ resource: 'shop', action: 'change', changes }),
    queueLogo: (photo) => add({ resource: 'shop', action: 'photo', photo }),

    queueNewSection(section) {
      const id = device.newId();
      add({ resource: 'sections', action: 'create', id, section });
      return id;
    },
    queueSectionChanges: (id, changes) =>
      add({ resource: 'sections', action: 'change', id, changes }),
    queueSectionOrder: (ids) => add({ resource: 'sections', action: 'order', ids }),
    queueSectionDeletion: (id) => add({ resource: 'sections', action: 'delete', id }),

    queueNewProduct(product) {
      const id = device.newId();
      add({ resource: 'products', action: 'create', id, product });
      return id;
    },
    queueProductChanges: (id, changes) =>
      add({ resource: 'products', action: 'change', id, changes }),
    queueProductPhoto: (id, photo) => add({ resource: 'products', action: 'photo', id, photo }),
    queueBulkProductChanges: ({ ids, ...changes }) =>
      add({ resource: 'products', action: 'changeMany', ids, changes }),
    queueProductDeletion: (id) => add({ resource: 'products', action: 'delete', id }),
    queueNewProducts(products) {
      const all = products.map((product) => ({ ...product, id: device.newId() }));
      for (let start = 0; start < all.length; start += PRODUCTS_PER_REQUEST) {
        const items = all.slice(start, start + PRODUCTS_PER_REQUEST);
        add({ resource: 'products', action: 'createMany', items });
      }
      return all.map(({ id }) => id);
    },
    queuePrices: (items) =>
      add({
        resource: 'products',
        action: 'setPrices',
        items: items.map(({ id, price }) => ({ id, price })),
      }),
    queueBulkProductDeletion: (ids) => add({ resource: 'products', action: 'deleteMany', ids }),
  };
}
