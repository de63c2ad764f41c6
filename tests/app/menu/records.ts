import { randomUUID } from 'node:crypto';

import type { ShownProduct, ShownSection } from '@warraq/mobile/services/edits/shown';

export function section(id: string): ShownSection {
  return { id, shopId: 'shop', nameAr: id, nameEn: null, sortOrder: 0 };
}

export function product(details: Partial<ShownProduct> = {}): ShownProduct {
  return {
    id: randomUUID(),
    shopId: 'shop',
    sectionId: 'notebooks',
    name: 'A4 notebook',
    price: 1_500,
    imageUrl: null,
    description: null,
    kind: details.stage ? 'notes' : 'stationery',
    stage: 'none',
    grade: null,
    branch: null,
    soldOut: false,
    hidden: false,
    updatedAt: '2027-01-07T09:00:00.000Z',
    ...details,
  };
}
