import type { Section } from '@warraq/domain/menu';

import type { OptimisticProduct } from '../edits/optimistic';

export interface Menu {
  sections: Section[];
  products: OptimisticProduct[];
}
