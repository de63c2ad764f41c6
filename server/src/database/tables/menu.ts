import type { Section } from '@warraq/domain/menu';
import type { Branch, ProductKind, Stage } from '@warraq/domain/school';
import type { Subject } from '@warraq/domain/subjects';
import type { Generated } from 'kysely';

import type { Synced, Time } from './columns';

export type MenuTable = 'sections' | 'products';

interface ProductsTable extends Synced {
  id: string;
  sectionId: string;
  name: string;
  author: string | null;
  price: number;
  imageUrl: string | null;
  description: string | null;
  kind: ProductKind;
  stage: Generated<Stage>;
  grade: number | null;
  branch: Branch | null;
  subject: Subject | null;
  soldOut: Generated<boolean>;
  hidden: Generated<boolean>;
  updatedAt: Time;
}

export interface MenuTables {
  sections: Section & Synced;
  products: ProductsTable;
  menu_deletions: Synced & { id: string; kind: MenuTable };
}
