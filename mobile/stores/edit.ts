import type {
  BulkProductChanges,
  NewProduct,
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
  | { action: 'createMany'; items: (NewProduct & { id: string })[] }
  | { action: 'change'; id: string; changes: ProductChanges }
  | { action: 'changeMany'; ids: string[]; changes: Omit<BulkProductChanges, 'ids'> }
  | { action: 'setPrices'; items: { id: string; price: number }[] }
  | { action: 'photo'; id: string; photo: string }
  | { action: 'delete'; id: string }
  | { action: 'deleteMany'; ids: string[] }
);

/** Sending an edit twice does what sending it once does. Edits are stored on disk as they are. */
export type Edit = ShopEdit | SectionEdit | ProductEdit;
