import { limits } from '@warraq/domain/limits';
import { sectionName } from '@warraq/domain/menu';
import type {
  BulkProductChanges,
  NewPrice,
  NewProduct,
  NewSection,
  ProductChanges,
  SectionChanges,
} from '@warraq/domain/menu-changes';
import type { ShopChanges } from '@warraq/domain/shop-changes';

import type { Edit, NotificationEdit, SwitchChanges } from '../../stores/edit';
import { isWaiting } from '../../stores/edit-queue';
import { cached, productsQuery, sectionsQuery } from '../cache/shop-queries';
import type { Dependencies } from '../dependencies';
import { applyProductEdits, applySectionEdits, shownEdits } from './optimistic';
import { groupByCreation, replaces } from './related-edits';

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
  queuePrices: (prices: NewPrice[]) => void;
  queueBulkProductDeletion: (ids: string[]) => void;
  queueRead: (read: Pick<NotificationEdit, 'which' | 'unread'>) => void;
}

export function createEditActions(deps: Dependencies): EditActions {
  const { device, session, preferences, queue } = deps;

  function subjectOf(edit: Edit, earlier: Edit[]): string | null {
    if (!('id' in edit)) return null;
    if (edit.resource === 'products') {
      if (edit.action === 'create') return edit.product.name;
      const products = applyProductEdits(cached(deps, productsQuery)?.items ?? [], earlier);
      return products.find(({ id }) => id === edit.id)?.name ?? null;
    }
    const edits = edit.action === 'create' ? [edit] : earlier;
    const sections = cached(deps, sectionsQuery) ?? [];
    const section = applySectionEdits(sections, edits).find(({ id }) => id === edit.id);
    return section ? sectionName(section, preferences.getState().language) : null;
  }

  function add(edit: Edit): void {
    const shopId = session.getState().account?.shop.id;
    const changesNothing = 'changes' in edit && Object.keys(edit.changes).length === 0;
    if (!shopId || changesNothing) return;
    const subject = subjectOf(edit, shownEdits(queue.getState().entries, shopId));
    queue
      .getState()
      .removeWhere((old) => old.shopId === shopId && isWaiting(old) && replaces(edit, old.edit));
    queue.getState().add({ shopId, edit, subject });
  }

  function groupIds(ids: string[]): string[][] {
    return groupByCreation(ids, (id) => id, queue.getState().entries);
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
    queueProductChanges(id, { sectionId, ...changes }) {
      // A move goes apart, so that a deleted section refuses nothing else.
      if (sectionId) add({ resource: 'products', action: 'change', id, changes: { sectionId } });
      add({ resource: 'products', action: 'change', id, changes });
    },
    queueProductPhoto: (id, photo) => add({ resource: 'products', action: 'photo', id, photo }),
    queueBulkProductChanges({ ids: all, ...changes }) {
      for (const ids of groupIds(all))
        add({ resource: 'products', action: 'changeMany', ids, changes });
    },
    queueProductDeletion: (id) => add({ resource: 'products', action: 'delete', id }),
    queueNewProducts(products) {
      const all = products.map((product) => ({ ...product, id: device.newId() }));
      for (let start = 0; start < all.length; start += limits.productsPerRequest) {
        const items = all.slice(start, start + limits.productsPerRequest);
        add({ resource: 'products', action: 'createMany', items });
      }
      return all.map(({ id }) => id);
    },
    queuePrices(prices) {
      const all = prices.map(({ id, price }) => ({ id, price }));
      for (const items of groupByCreation(all, ({ id }) => id, queue.getState().entries)) {
        add({ resource: 'products', action: 'setPrices', items });
      }
    },
    queueBulkProductDeletion(all) {
      for (const ids of groupIds(all)) add({ resource: 'products', action: 'deleteMany', ids });
    },

    queueRead: (read) => add({ resource: 'notifications', action: 'read', ...read }),
  };
}
