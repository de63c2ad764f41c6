import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@warraq/domain/menu';
import { useMemo } from 'react';

import { useServices } from '../contexts/services';
import { productsQuery, sectionsQuery } from '../services/cache/shop-queries';
import { applyProductEdits, applySectionEdits } from '../services/edits/optimistic';
import type { OptimisticProduct, OptimisticSection } from '../services/edits/optimistic';
import { memoize } from '../services/memoize';
import type { Menu } from '../services/menu/menu';
import { useShownEdits } from './useEdits';

interface MenuQuery {
  /** Undefined until both the sections and the products are known. */
  menu: Menu | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

function useSections(): UseQueryResult<OptimisticSection[]> {
  const services = useServices();
  const edits = useShownEdits('sections');
  return useQuery({
    ...sectionsQuery(services),
    select: (sections) => applySectionEdits(sections, edits),
  });
}

/** The array, and each product in it, stays the same object until it changes. */
export function useProducts(): UseQueryResult<OptimisticProduct[]> {
  const services = useServices();
  const edits = useShownEdits('products');
  const withEdits = useMemo(
    () => memoize((products: Product[]) => applyProductEdits(products, edits)),
    [edits],
  );
  return useQuery({ ...productsQuery(services), select: ({ items }) => withEdits(items) });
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
