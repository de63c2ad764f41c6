import type { ProductChanges } from '@warraq/domain/menu-changes';
import { expect, test } from 'vitest';

import type { Edit } from '../../stores/edit';
import type { QueueEntry } from '../../stores/edit-queue';
import { nextInLane } from './lanes';
import type { Lane } from './lanes';

/** `failures` is by each edit's place in the queue. */
function next(lane: Lane, edits: Edit[], failures = {}) {
  const waiting = edits.map((edit, place) => ({ id: String(place), edit }) as QueueEntry);
  return nextInLane(lane, waiting, { failures, busyIds: new Set() })?.edit;
}

function create(id: string, sectionId = 'pens'): Edit {
  const product = { name: id, price: 500, kind: 'other', sectionId } as const;
  return { resource: 'products', action: 'create', id, product };
}

function change(id: string, changes: ProductChanges): Edit {
  return { resource: 'products', action: 'change', id, changes };
}

const penPhoto: Edit = { resource: 'products', action: 'photo', id: 'pen', photo: 'pen.jpg' };

test('a product does not go back on sale before its new price has arrived', () => {
  expect(
    next('stock', [change('pen', { price: 750 }), change('pen', { soldOut: false })]),
  ).toBeUndefined();
});

test('Sold out does not wait for a new price', () => {
  const soldOut = change('pen', { soldOut: true });

  expect(next('stock', [change('pen', { price: 750 }), soldOut])).toBe(soldOut);
});

test('Sold out never passes an earlier In stock', () => {
  const edits = [{ price: 750 }, { soldOut: false }, { soldOut: true }];

  expect(
    next(
      'stock',
      edits.map((changes) => change('pen', changes)),
    ),
  ).toBeUndefined();
});

test('the open switch does not wait for other changes to the shop', () => {
  const note: Edit = { resource: 'shop', action: 'change', changes: { prepNote: 'Soon' } };
  const pause: Edit = { resource: 'shop', action: 'switch', changes: { isOpen: false } };

  expect(next('switch', [note, pause])).toBe(pause);
});

test('an edit that In stock waits for goes ahead of older ones', () => {
  const price = change('pen', { price: 750 });

  expect(next('rest', [create('ruler'), price, change('pen', { soldOut: false })])).toBe(price);
});

test('the logo goes ahead of older photos', () => {
  const logo: Edit = { resource: 'shop', action: 'photo', photo: 'logo.jpg' };

  expect(next('photos', [penPhoto, logo])).toBe(logo);
});

test('a photo waits for its product to be created', () => {
  expect(next('photos', [create('pen'), penPhoto])).toBeUndefined();
});

test('an edit keeps its place after one failure, and gives way after two', () => {
  const edits = [create('pen'), create('ruler')];

  expect(next('rest', edits, { 0: 1 })).toBe(edits[0]);
  expect(next('rest', edits, { 0: 2 })).toBe(edits[1]);
});

test('a product never passes its new section', () => {
  const section: Edit = {
    resource: 'sections',
    action: 'create',
    id: 'pens',
    section: { nameAr: 'Pens' },
  };

  expect(next('rest', [section, create('pen', 'pens')], { 0: 9 })).toBe(section);
});

test("a section's deletion never passes the edit that empties it", () => {
  const move = change('pen', { sectionId: 'sundries' });
  const deletion: Edit = { resource: 'sections', action: 'delete', id: 'pens' };

  expect(next('rest', [move, deletion], { 0: 9 })).toBe(move);
});
