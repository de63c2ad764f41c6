import type { ReactNode } from 'react';

import type { OptimisticProduct } from '../../services/edits/optimistic';
import { Photo } from '../ui/Photo';
import { kindLooks, subjectLooks } from './product-looks';

interface ProductTileProps {
  /** A product, or as much of one as an order's line has kept. */
  product: Partial<Pick<OptimisticProduct, 'kind' | 'subject' | 'imageUrl' | 'waitingPhoto'>>;
  size: number;
}

/** A product's photo. Without one, the icon and tint of its subject, or else of its type. */
export function ProductTile({ product, size }: ProductTileProps): ReactNode {
  const { kind = 'other', subject, imageUrl = null, waitingPhoto } = product;
  const look = subject ? subjectLooks[subject] : kindLooks[kind];
  return <Photo thumbnail url={imageUrl} waitingPhoto={waitingPhoto} size={size} {...look} />;
}
