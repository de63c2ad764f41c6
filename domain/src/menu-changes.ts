import type { InferType, TestContext, ValidationError } from 'yup';

import type { FieldErrors } from './field-errors';
import {
  choiceField,
  flagField,
  idField,
  listOf,
  recordOf,
  textField,
  wholeNumberField,
} from './fields';
import { imageUrlField } from './image-url';
import { limits } from './limits';
import type { Product, Section } from './menu';
import {
  branches,
  fitSchoolDetails,
  gradesOf,
  hasBranches,
  needsStage,
  productKinds,
  stages,
} from './school';
import type { Course, ProductKind } from './school';
import { subjects } from './subjects';

/** The body of `PUT /sections/:id`. */
export const newSectionSchema = recordOf({
  nameAr: textField('name'),
  nameEn: textField('name').nullable().optional(),
});
export type NewSection = InferType<typeof newSectionSchema>;

/** The body of `PATCH /sections/:id`. */
export const sectionChangesSchema = newSectionSchema.partial();
export type SectionChanges = Partial<NewSection>;

/** The body of `PUT /sections`. */
export const sectionOrderSchema = recordOf({
  ids: listOf(idField, limits.sectionsPerShop, 'too_many_sections'),
});

/** Sections that `ids` leaves out, such as one just added on another phone, follow the rest. */
export function applySectionOrder(sections: readonly Section[], ids: readonly string[]): Section[] {
  const placeOf = ({ id }: Section): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...sections]
    .sort((first, second) => placeOf(first) - placeOf(second))
    .map((section, sortOrder) => ({ ...section, sortOrder }));
}

const kindField = choiceField(productKinds);
const stageField = choiceField(stages).transform((stage: unknown) => stage ?? 'none');

export const priceField = wholeNumberField(limits.price, 'price_out_of_range').test({
  name: 'step',
  message: 'price_not_multiple',
  skipAbsent: true,
  test: (price) => price % limits.price.step === 0,
});

export const gradeField = wholeNumberField({ min: 1, max: 6 }, 'grade_not_in_stage');

const productShape = {
  sectionId: idField,
  name: textField('name'),
  author: textField('name').nullable().optional(),
  price: priceField,
  kind: kindField,
  stage: stageField.optional(),
  grade: gradeField.nullable().optional(),
  branch: choiceField(branches).nullable().optional(),
  subject: choiceField(subjects).nullable().optional(),
  description: textField('description').nullable().optional(),
  imageUrl: imageUrlField.nullable().optional(),
  soldOut: flagField.optional(),
  hidden: flagField.optional(),
};
const productFields = recordOf(productShape);

/** What is wrong with a pairing of type, stage, grade, branch and subject; empty when it fits. */
export function schoolErrors(
  kind: ProductKind,
  { stage = 'none', grade, branch, subject }: Partial<Course>,
): FieldErrors {
  if (needsStage(kind) && stage === 'none') return { stage: 'stage_required' };
  if (!needsStage(kind) && stage !== 'none') return { stage: 'stage_not_allowed' };
  if (grade && !gradesOf[stage].includes(grade)) return { grade: 'grade_not_in_stage' };
  if (branch && !hasBranches(stage)) return { branch: 'branch_not_allowed' };
  if (subject && !needsStage(kind)) return { subject: 'subject_not_allowed' };
  return {};
}

function checkSchoolDetails(
  product: Partial<NewProduct> | undefined,
  { path, createError }: TestContext,
): true | ValidationError {
  // yup runs this even when a field is refused; that field then has its own error.
  if (!kindField.isValidSync(product?.kind) || !stageField.optional().isValidSync(product.stage))
    return true;
  const [error] = Object.entries(schoolErrors(product.kind, product));
  if (!error) return true;
  const [name, message] = error;
  return createError({ path: path ? `${path}.${name}` : name, message });
}

/** The body of `PUT /products/:id`, and the product editor's form. */
export const newProductSchema = productFields.test('school', checkSchoolDetails);
export type NewProduct = InferType<typeof productFields>;

function namesEachOnce(items: readonly ({ id?: string } | null | undefined)[]): boolean {
  const ids = items.flatMap((item) => item?.id ?? []);
  return new Set(ids).size === ids.length;
}

const eachOnce = { name: 'once', message: 'id_repeated', skipAbsent: true, test: namesEachOnce };

/** The body of `PUT /products`. */
export const newProductsSchema = recordOf({
  items: listOf(
    recordOf({ id: idField, ...productShape }).test('school', checkSchoolDetails),
    limits.productsPerRequest,
    'too_many_at_once',
  ).test(eachOnce),
});
export type NewProductWithId = NewProduct & { id: string };

/** The body of `PUT /products/prices`. */
export const newPricesSchema = recordOf({
  items: listOf(
    recordOf({ id: idField, price: priceField }),
    limits.productsPerShop,
    'too_many_products',
  ).test(eachOnce),
});
export type NewPrice = Pick<Product, 'id' | 'price'>;

const productIdsField = listOf(idField, limits.productsPerShop, 'too_many_products');

/** The body of `DELETE /products`. */
export const productIdsSchema = recordOf({ ids: productIdsField });

/** The body of `PATCH /products/:id`. */
export const productChangesSchema = productFields.partial();
export type ProductChanges = Partial<NewProduct>;

/** The body of `PATCH /products`: one change to several products. */
export const bulkProductChangesSchema = recordOf({
  ids: productIdsField,
  sectionId: idField.optional(),
  soldOut: flagField.optional(),
  hidden: flagField.optional(),
});
export type BulkProductChanges = InferType<typeof bulkProductChangesSchema>;

/** The product after the changes, for the server to store and for the app to show meanwhile. */
export function applyProductChanges(product: Product, changes: ProductChanges): Product {
  const changed = { ...product, ...changes };
  return { ...changed, ...fitSchoolDetails(changed.kind, changed) };
}
