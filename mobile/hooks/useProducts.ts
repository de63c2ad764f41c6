import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@warraq/domain/menu';
import { useMemo } from 'react';

import { useServices } from '../contexts/services';
import { productsQuery } from '../services/cache/shop-queries';
import { showProducts } from '../services/edits/shown';
import type { ShownProduct } from '../services/edits/shown';
import { remember } from '../services/remember';
import { useWaitingEdits } from './useEdits';

/** The array, and each product in it, stays the same object until it changes. */
export function useProducts(): UseQueryResult<ShownProduct[]> {
  const services = useServices();
  const edits = useWaitingEdits('products');
  const show = useMemo(
    () => remember((pieces: Product[][]) => showProducts(pieces, edits)),
    [edits],
  );
  return useQuery({ ...productsQuery(services), select: ({ pieces }) => show(pieces) });
}
