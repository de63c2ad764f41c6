import { useQuery } from '@tanstack/react-query';
import type { Section } from '@warraq/domain/menu';

import { useServices } from '../contexts/services';
import { productsQuery, sectionsQuery } from '../services/cache/shop-queries';
import { applyProductEdits, applySectionEdits } from '../services/edits/optimistic';
import type { OptimisticProduct } from '../services/edits/optimistic';
import type { Menu } from '../services/menu/menu';
import type { ServerRecord } from './records';
import { useShownEdits } from './useEdits';

interface MenuQuery {
  /** Undefined until both the sections and the products are known. */
  menu: Menu | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

function useSections(): ServerRecord<Section[]> {
  const edits = useShownEdits('sections');
  const { data, error, refetch } = useQuery(sectionsQuery(useServices()));
  return { data: data && applySectionEdits(data, edits), error, refetch };
}

/** The array, and each product in it, stays the same object until it changes. */
export function useProducts(): ServerRecord<OptimisticProduct[]> {
  const edits = useShownEdits('products');
  const query = productsQuery(useServices());
  const { data, error, refetch } = useQuery({ ...query, select: ({ items }) => items });
  return { data: data && applyProductEdits(data, edits), error, refetch };
}

export function useMenu(): MenuQuery {
  const { data: sections, error: sectionsError, refetch: refetchSections } = useSections();
  const { data: products, error: productsError, refetch: refetchProducts } = useProducts();
  return {
    menu: sections && products && { sections, products },
    error: sectionsError ?? productsError,
    refresh: () => Promise.all([refetchSections(), refetchProducts()]),
  };
}
