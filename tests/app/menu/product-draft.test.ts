import { randomUUID } from 'node:crypto';

import { newProductSchema } from '@warraq/domain/menu-changes';
import {
  changesSince,
  draftOf,
  firstDraft,
  nextDraft,
} from '@warraq/mobile/services/menu/product-draft';
import type { ProductDraft } from '@warraq/mobile/services/menu/product-draft';
import { describe, expect, it } from 'vitest';

import { product, section } from './records';

describe('a first draft', () => {
  const menu = { sections: [section('pens'), section('notebooks')], products: [] };

  it('starts in the section that it was opened from', () => {
    expect(firstDraft(menu, { sectionId: 'notebooks' }).sectionId).toBe('notebooks');
  });

  it('starts in the only section', () => {
    expect(firstDraft({ ...menu, sections: [section('pens')] }, {}).sectionId).toBe('pens');
  });

  it('leaves the choice among several sections to the seller', () => {
    expect(firstDraft(menu, {}).sectionId).toBeNull();
  });
});

it('keeps only the section, type and school details for the next product', () => {
  const school = { kind: 'notes', stage: 'preparatory', grade: 6, branch: 'literary' } as const;
  const saved = draftOf(product({ ...school, description: 'Part 1', waitingPhoto: 'cover.jpg' }));
  expect(nextDraft(saved)).toEqual({
    ...school,
    sectionId: 'notebooks',
    name: '',
    price: '',
    description: '',
    imageUrl: null,
    photo: null,
  });
});

describe('the changes to a product', () => {
  function changesAfter(details: Parameters<typeof product>[0], typed: Partial<ProductDraft>) {
    const opened = product({ sectionId: randomUUID(), ...details });
    const draft = { ...draftOf(opened), ...typed };
    return changesSince(opened, newProductSchema.validateSync(draft), draft.photo);
  }

  it('are none when nothing was touched', () => {
    expect(
      changesAfter({ price: 10_000_000, soldOut: true, waitingPhoto: 'cover.jpg' }, {}),
    ).toEqual({});
  });

  it('name only the field that changed', () => {
    expect(changesAfter({}, { price: '1750' })).toEqual({ price: 1_750 });
  });

  it('clear a description that was emptied', () => {
    expect(changesAfter({ description: 'Ruled' }, { description: ' ' })).toEqual({
      description: null,
    });
  });

  it('remove a photo that has not been sent yet', () => {
    expect(changesAfter({ waitingPhoto: 'cover.jpg' }, { photo: null })).toEqual({
      imageUrl: null,
    });
  });
});
