// Screens show what the server said with the waiting edits laid over it. So a refetch cannot hide
// an edit, and an edit is undone by leaving the queue.
import type { Product, Section } from '@warraq/domain/menu';
import { applyProductChanges, applySectionOrder } from '@warraq/domain/menu-changes';
import type { Shop } from '@warraq/domain/shop';
import { applyShopChanges } from '@warraq/domain/shop-changes';

import { remember } from '../remember';
import type { Edit, ProductEdit, SectionEdit, ShopEdit } from './edit';

interface Waiting {
  waiting?: true;
}

interface WaitingPhoto {
  /** The name of a photo that is still only on this phone. */
  waitingPhoto?: string;
}

export type ShownShop = Shop & WaitingPhoto;
export type ShownSection = Section & Waiting;
export type ShownProduct = Product & Waiting & WaitingPhoto;

// The server fills in `shopId` and `updatedAt`; no screen reads them.
const blankSection = { shopId: '', nameEn: null };
const blankProduct = {
  shopId: '',
  updatedAt: '',
  stage: 'none',
  grade: null,
  branch: null,
  description: null,
  imageUrl: null,
  soldOut: false,
  hidden: false,
} satisfies Partial<Product>;

function editShop(shop: ShownShop, edit: ShopEdit): ShownShop {
  if (edit.action === 'photo') return { ...shop, waitingPhoto: edit.photo };
  const waitingPhoto = 'logoUrl' in edit.changes ? undefined : shop.waitingPhoto;
  return { ...applyShopChanges(shop, edit.changes), waitingPhoto };
}

export function showShop(shop: Shop, edits: Edit[]): ShownShop {
  return edits.filter((edit) => edit.resource === 'shop').reduce(editShop, shop);
}

function editSections(sections: ShownSection[], edit: SectionEdit): ShownSection[] {
  switch (edit.action) {
    case 'create': {
      if (sections.some(({ id }) => id === edit.id)) return sections;
      const sortOrder = (sections.at(-1)?.sortOrder ?? -1) + 1;
      return [
        ...sections,
        { ...blankSection, ...edit.section, id: edit.id, sortOrder, waiting: true },
      ];
    }
    case 'change':
      return sections.map((section) =>
        section.id === edit.id ? { ...section, ...edit.changes, waiting: true } : section,
      );
    case 'order':
      return applySectionOrder(sections, edit.ids);
    case 'delete':
      return sections.filter(({ id }) => id !== edit.id);
  }
}

export function showSections(sections: Section[], edits: Edit[]): ShownSection[] {
  return edits.filter((edit) => edit.resource === 'sections').reduce(editSections, sections);
}

// Both are remembered, so that a waiting row keeps its object while other rows are edited.
const createdBy = remember(({ id, product }: ProductEdit & { action: 'create' }): Product => ({
  ...blankProduct,
  ...product,
  id,
}));

const editorFor = remember((edit: ProductEdit) =>
  remember((product: ShownProduct): ShownProduct | null => {
    switch (edit.action) {
      case 'create':
        return { ...product, waiting: true };
      case 'change':
      case 'changeMany': {
        const waitingPhoto = 'imageUrl' in edit.changes ? undefined : product.waitingPhoto;
        return { ...applyProductChanges(product, edit.changes), waitingPhoto, waiting: true };
      }
      case 'photo':
        return { ...product, waitingPhoto: edit.photo, waiting: true };
      case 'delete':
        return null;
    }
  }),
);

const productsById = remember(
  (pieces: Product[][]) => new Map(pieces.flat().map((product) => [product.id, product])),
);

/** Each product that an edit touches, as it will be; null once deleted. */
function editedProducts(pieces: Product[][], edits: Edit[]): Map<string, ShownProduct | null> {
  const edited = new Map<string, ShownProduct | null>();
  for (const edit of edits) {
    if (edit.resource !== 'products') continue;
    for (const id of 'ids' in edit ? edit.ids : [edit.id]) {
      const known = edited.has(id) ? edited.get(id) : productsById(pieces).get(id);
      const product = known ?? (edit.action === 'create' ? createdBy(edit) : null);
      if (product) edited.set(id, editorFor(edit)(product));
    }
  }
  return edited;
}

export function showProduct(pieces: Product[][], edits: Edit[], id: string): ShownProduct | null {
  const edited = editedProducts(pieces, edits);
  return (edited.has(id) ? edited.get(id) : productsById(pieces).get(id)) ?? null;
}

export function showProducts(pieces: Product[][], edits: Edit[]): ShownProduct[] {
  const edited = editedProducts(pieces, edits);
  const saved = pieces.flat();
  if (edited.size === 0) return saved;
  const created = [...edited].filter(([id]) => !productsById(pieces).has(id));
  return [
    ...saved.map((product) => (edited.has(product.id) ? edited.get(product.id) : product)),
    ...created.map(([, product]) => product),
  ].filter((product) => !!product);
}
