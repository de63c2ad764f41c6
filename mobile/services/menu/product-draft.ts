import type { Course, ProductKind } from '@warraq/domain/school';

/** What the product editor's fields hold. */
export interface ProductDraft extends Course {
  name: string;
  author: string;
  price: string;
  sectionId: string | null;
  kind: ProductKind;
  description: string;
  hidden: boolean;
  imageUrl: string | null;
  /** A photo that is still only on this phone. It takes the place of `imageUrl`. */
  photo: string | null;
}
