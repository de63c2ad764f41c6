import type {
  BulkProductChanges,
  NewPrice,
  NewProduct,
  NewProductWithId,
  NewSection,
  ProductChanges,
  SectionChanges,
} from '@warraq/domain/menu-changes';
import type { ShopChanges } from '@warraq/domain/shop-changes';

/** The whole state of the open switch, so the latest one makes earlier ones needless. */
export interface SwitchChanges {
  isOpen: boolean;
  pausedUntil?: string | null;
}

export type ShopEdit = { resource: 'shop' } & (
  | { action: 'switch'; changes: SwitchChanges }
  | { action: 'change'; changes: ShopChanges }
  | { action: 'photo'; photo: string }
);

export type SectionEdit = { resource: 'sections' } & (
  | { action: 'create'; id: string; section: NewSection }
  | { action: 'change'; id: string; changes: SectionChanges }
  | { action: 'order'; ids: string[] }
  | { action: 'delete'; id: string }
);

export type ProductEdit = { resource: 'products' } & (
  | { action: 'create'; id: string; product: NewProduct }
  | { action: 'createMany'; items: NewProductWithId[] }
  | { action: 'change'; id: string; changes: ProductChanges }
  | { action: 'changeMany'; ids: string[]; changes: Omit<BulkProductChanges, 'ids'> }
  | { action: 'setPrices'; items: NewPrice[] }
  | { action: 'photo'; id: string; photo: string }
  | { action: 'delete'; id: string }
  | { action: 'deleteMany'; ids: string[] }
);

export interface NotificationEdit {
  resource: 'notifications';
  action: 'read';
  /** One notification, those about an order or a delivery, or all; none newer than `upTo`. */
  which: { id?: string; refId?: string; upTo?: string };
  /** How many of them this phone was showing as unread. */
  unread: number;
}

/** An edit holds absolute values, and is stored on disk as it is. */
export type Edit = ShopEdit | SectionEdit | ProductEdit | NotificationEdit;

/** The sections or products that an edit makes, changes or deletes. */
export function idsOf(edit: Edit): string[] {
  if ('id' in edit) return [edit.id];
  if ('ids' in edit) return edit.ids;
  return 'items' in edit ? edit.items.map(({ id }) => id) : [];
}

/** The sections that an edit puts products in. */
export function targetSectionIds(edit: Edit): string[] {
  if (edit.resource !== 'products') return [];
  if (edit.action === 'create') return [edit.product.sectionId];
  if (edit.action === 'createMany') return edit.items.map(({ sectionId }) => sectionId);
  return 'changes' in edit && edit.changes.sectionId ? [edit.changes.sectionId] : [];
}

export function creates({ action }: Edit): boolean {
  return action === 'create' || action === 'createMany';
}

export function deletes({ action }: Edit): boolean {
  return action === 'delete' || action === 'deleteMany';
}
