import { assert, integer, jsonValue, property } from 'fast-check';
import { expect, test } from 'vitest';

import { check } from './check';
import { newProductSchema, productChangesSchema } from './menu-changes';

const notebook = {
  sectionId: '019b9a2e-7c00-7000-8000-000000000001',
  name: 'Notebook',
  price: 1_500,
  kind: 'stationery',
};

function errorsOf(changes: object) {
  const checked = check(newProductSchema, { ...notebook, ...changes });
  return checked.ok ? {} : checked.fields;
}

test.each([
  [{ price: 0 }, { price: 'price_out_of_range' }],
  [{ price: 10_000_250 }, { price: 'price_out_of_range' }],
  [{ price: 1_600 }, { price: 'price_not_multiple' }],
  [{ price: '2 50' }, { price: 'amount_invalid' }],
  [{ name: ' \u200F ' }, { name: 'required' }],
  [{ name: 'م'.repeat(121) }, { name: 'name_too_long' }],
  [{ kind: 'notes' }, { stage: 'stage_required' }],
  [{ kind: 'book', stage: 'none' }, { stage: 'stage_required' }],
  [{ stage: 'primary' }, { stage: 'stage_not_allowed' }],
  [{ kind: 'book', stage: 'intermediate', grade: 4 }, { grade: 'grade_not_in_stage' }],
  [{ kind: 'book', stage: 'primary', branch: 'literary' }, { branch: 'branch_not_allowed' }],
  [{ subject: 'physics' }, { subject: 'subject_not_allowed' }],
  [{ kind: 'book', stage: 'primary', subject: 'magic' }, { subject: 'invalid' }],
  [{ author: 'م'.repeat(121) }, { author: 'name_too_long' }],
])('%j is refused with %j', (changes, errors) => {
  expect(errorsOf(changes)).toEqual(errors);
});

test('every wrong field is reported at once', () => {
  expect(errorsOf({ name: '', price: '', kind: 'notes' })).toEqual({
    name: 'required',
    price: 'required',
    stage: 'stage_required',
  });
});

test('a null stage is no stage', () => {
  expect(errorsOf({ stage: null })).toEqual({});
});

test('an emoji counts as one character', () => {
  expect(errorsOf({ name: '📚'.repeat(120) })).toEqual({});
});

test('every multiple of 250 up to ten million is a price', () => {
  assert(
    property(
      integer({ min: 1, max: 40_000 }),
      (steps) => check(newProductSchema, { ...notebook, price: steps * 250 }).ok,
    ),
    { seed: 1 },
  );
});

test('unknown keys are dropped, even one named constructor', () => {
  expect(
    check(productChangesSchema, { hidden: true, shopId: 'mine', constructor: 1 }),
  ).toStrictEqual({ ok: true, value: { hidden: true } });
});

test('no JSON value in a field makes the check throw', () => {
  assert(
    property(jsonValue(), (value) => {
      expect(() =>
        errorsOf({ name: value, price: value, kind: value, stage: value, grade: value }),
      ).not.toThrow();
    }),
    { seed: 1 },
  );
});
