import type { Section } from '@warraq/domain/menu';
import { randomUUID } from 'node:crypto';

import type { OptimisticProduct } from '@warraq/mobile/services/edits/optimistic';

export function section(id: string): Section {
  return { id, shopId: 'shop', nameAr: id, nameEn: null, sortOrder: 0 };
}

export function product(details: Partial<OptimisticProduct> = {}): OptimisticProduct {
  return {
    id: randomUUID(),
    shopId: 'shop',
    sectionId: 'notebooks',
    name: 'A4 notebook',
    author: null,
    price: 1_500,
    imageUrl: null,
    description: null,
    kind: details.stage ? 'notes' : 'stationery',
    stage: 'none',
    grade: null,
    branch: null,
    subject: null,
    soldOut: false,
    hidden: false,
    updatedAt: '2027-01-07T09:00:00.000Z',
    ...details,
  };
}
