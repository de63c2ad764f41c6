import type { OptimisticProduct, OptimisticSection } from '../edits/optimistic';

export interface Menu {
  sections: OptimisticSection[];
  products: OptimisticProduct[];
}
