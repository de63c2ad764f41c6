import { randomUUID } from 'node:crypto';

import { newProductSchema } from '@warraq/domain/menu-changes';
import {
  changesSince,
  draftOf,
  firstDraft,
  nextDraft,
} from '@warraq/mobile/components/product-editor/drafts';
import type { ProductDraft } from '@warraq/mobile/services/menu/product-draft';
import { describe, expect, test } from 'vitest';

import { product, section } from './records';

describe('a first draft', () => {
  const menu = { sections: [section('pens'), section('notebooks')], products: [] };

  test('starts in the section that it was opened from', () => {
    expect(firstDraft(menu, { sectionId: 'notebooks' }).sectionId).toBe('notebooks');
  });

  test('starts in the only section', () => {
    expect(firstDraft({ ...menu, sections: [section('pens')] }, {}).sectionId).toBe('pens');
  });

  test('leaves the choice among several sections to the seller', () => {
    expect(firstDraft(menu, {}).sectionId).toBeNull();
  });
});

test('it keeps only the section, type and school details for the next product', () => {
  const school = { kind: 'notes', stage: 'preparatory', grade: 6, branch: 'literary' } as const;
  const saved = draftOf(
    product({
      ...school,
      subject: 'history',
      author: 'Hadi',
      description: 'Part 1',
      waitingPhoto: 'cover.jpg',
    }),
  );
  expect(nextDraft(saved)).toEqual({
    ...school,
    sectionId: 'notebooks',
    name: '',
    author: '',
    subject: null,
    hidden: false,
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

  test('are none when nothing was touched', () => {
    expect(
      changesAfter({ price: 10_000_000, soldOut: true, waitingPhoto: 'cover.jpg' }, {}),
    ).toEqual({});
  });

  test('name only the field that changed', () => {
    expect(changesAfter({}, { price: '1750' })).toEqual({ price: 1_750 });
  });

  test('clear a description that was emptied', () => {
    expect(changesAfter({ description: 'Ruled' }, { description: ' ' })).toEqual({
      description: null,
    });
  });

  test('remove a photo that has not been sent yet', () => {
    expect(changesAfter({ waitingPhoto: 'cover.jpg' }, { photo: null })).toEqual({
      imageUrl: null,
    });
  });
});
