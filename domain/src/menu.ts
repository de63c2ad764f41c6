import type { Page } from './api';
import type { Language } from './language';
import type { Course, ProductKind } from './school';

export interface Section {
  id: string;
  shopId: string;
  /** The section's one required name, in any script. */
  nameAr: string;
  nameEn: string | null;
  sortOrder: number;
}

export interface Product extends Course {
  id: string;
  shopId: string;
  sectionId: string;
  name: string;
  /** A teacher or an author. */
  author: string | null;
  price: number;
  imageUrl: string | null;
  description: string | null;
  kind: ProductKind;
  soldOut: boolean;
  hidden: boolean;
  updatedAt: string;
}

/** The answer to `GET /products`. */
export interface ProductList extends Page<Product> {
  /** The `since` of the first `GET /products/changes`. */
  syncCursor: string;
}

/** The answer to `GET /products/changes?since=`. A cursor too far back is 409 `cursor_expired`. */
export interface ProductDelta {
  items: Product[];
  deletedIds: string[];
  syncCursor: string;
}

export function sectionName(
  section: Pick<Section, 'nameAr' | 'nameEn'>,
  language: Language,
): string {
  return language === 'en' && section.nameEn ? section.nameEn : section.nameAr;
}

/** What a new product has in the details that its seller leaves out. */
export const PRODUCT_DEFAULTS = {
  stage: 'none',
  grade: null,
  branch: null,
  subject: null,
  author: null,
  description: null,
  soldOut: false,
  hidden: false,
} satisfies Partial<Product>;
