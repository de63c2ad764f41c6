import { check } from '@warraq/domain/check';
import type { Checked } from '@warraq/domain/check';
import type { FieldErrors } from '@warraq/domain/field-errors';
import { patternField, recordOf, textField } from '@warraq/domain/fields';
import type { Language } from '@warraq/domain/language';
import { priceField } from '@warraq/domain/menu-changes';
import type { NewProduct } from '@warraq/domain/menu-changes';
import { cleanLine, foldText } from '@warraq/domain/text';

import type { CatalogueEntry, Edition } from './catalogue-entries';

/** What the seller has typed and ticked. Rows go by their entry's key, so they outlast a change of grade. */
export interface CatalogueDraft extends Edition {
  priceForAll: string;
  rows: Record<string, RowDraft>;
}

export interface RowDraft {
  ticked: boolean;
  /** Blank takes the price for all. */
  price: string;
}

export const blankCatalogueDraft: CatalogueDraft = {
  priceForAll: '',
  author: '',
  year: '',
  rows: {},
};

export function rowOf({ rows }: CatalogueDraft, entry: CatalogueEntry): RowDraft {
  return rows[entry.key] ?? { ticked: entry.startsTicked, price: '' };
}

export function withRows(
  draft: CatalogueDraft,
  entries: CatalogueEntry[],
  changes: Partial<RowDraft>,
): CatalogueDraft {
  const rows = { ...draft.rows };
  for (const entry of entries) rows[entry.key] = { ...rowOf(draft, entry), ...changes };
  return { ...draft, rows };
}

export function hasTypedPrices({ priceForAll, rows }: CatalogueDraft): boolean {
  return priceForAll !== '' || Object.values(rows).some(({ price }) => price !== '');
}

const typedSchema = recordOf({
  price: priceField,
  author: textField('name').nullable().optional(),
  year: patternField(/^20\d\d$/, 'year_invalid', foldText)
    .nullable()
    .optional(),
});

/** The products for these entries. An error is under `priceForAll`, `author`, `year` or an entry's key. */
export function checkCatalogue(
  entries: CatalogueEntry[],
  draft: CatalogueDraft,
  language: Language,
): Checked<Omit<NewProduct, 'sectionId'>[]> {
  const ownPriceOf = (entry: CatalogueEntry): string => cleanLine(rowOf(draft, entry).price);
  const pricesEachRow = cleanLine(draft.priceForAll) === '' && entries.some(ownPriceOf);
  const products = [];
  const errors: FieldErrors = {};

  for (const entry of entries) {
    const ownPrice = ownPriceOf(entry);
    const edition =
      entry.details.kind === 'notes' ? { author: draft.author, year: draft.year } : {};
    const typed = check(typedSchema, { ...edition, price: ownPrice || draft.priceForAll });
    if (typed.ok) {
      const { year, ...fields } = typed.value;
      const name = year ? `${entry.names[language]} ${year}` : entry.names[language];
      products.push({ ...entry.details, ...fields, name });
    } else {
      const { price: priceError, ...editionErrors } = typed.fields;
      Object.assign(errors, editionErrors);
      if (priceError) errors[ownPrice || pricesEachRow ? entry.key : 'priceForAll'] = priceError;
    }
  }
  return products.length === entries.length
    ? { ok: true, value: products }
    : { ok: false, fields: errors };
}
