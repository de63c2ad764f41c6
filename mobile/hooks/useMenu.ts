import type { Menu } from '../services/menu/menu';
import { useProducts } from './useProducts';
import { useSections } from './useSections';

interface MenuQuery {
  /** Undefined until both the sections and the products are known. */
  menu: Menu | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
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
