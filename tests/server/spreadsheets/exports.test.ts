import { languages } from '@warraq/domain/language';
import { branches, fitSchoolDetails, productKinds, schoolStages } from '@warraq/domain/school';
import { subjects } from '@warraq/domain/subjects';
import { cleanLine, cleanText } from '@warraq/domain/text';
import { writeWorkbook } from '@warraq/server/spreadsheets/write-workbook';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  aProduct,
  aSection,
  asCsv,
  asRelease1Export,
  aWorkbook,
  edited,
  menuOf,
  offers,
  pens,
  plan,
  preview,
  rowsIn,
  updatedBy,
  withoutColumns,
} from './builders';

describe('an export that is imported after the menu has changed', async () => {
  const [pen, ruler] = [aProduct(), aProduct({ name: 'Ruler' })];
  const workbook = await writeWorkbook(menuOf([pen, ruler]), 'en');
  const penNow = { ...pen, name: 'Gel pen', sectionId: offers.id, soldOut: true };

  test('applies only the cells that the seller changed', async () => {
    const file = edited(workbook, 'Pen', { Price: 750 });

    expect(await updatedBy(file, menuOf([penNow, ruler]))).toEqual([{ ...penNow, price: 750 }]);
  });

  test('takes a cell that is only written another way as unchanged', async () => {
    const file = edited(workbook, 'Pen', { Price: '٥٠٠ د.ع', 'Sold out': false });

    expect(await updatedBy(file, menuOf([{ ...penNow, price: 1_000 }, ruler]))).toEqual([]);
  });

  test('undoes nothing after being saved as CSV', async () => {
    const file = asCsv(workbook);

    expect(await plan(file, menuOf([penNow, ruler]))).toMatchObject({ unchanged: 2 });
  });

  test('lists a product that was deleted, and leaves it deleted', async () => {
    expect(await preview(workbook, { ...menuOf([pen]), deletedIds: [ruler.id] })).toMatchObject({
      added: 0,
      leftOut: [{ row: 3, reason: 'deleted', text: 'Ruler' }],
    });
  });

  test('adds a deleted product again once its id is emptied', async () => {
    const file = edited(workbook, 'Ruler', { ID: '' });

    expect(await preview(file, { ...menuOf([pen]), deletedIds: [ruler.id] })).toMatchObject({
      added: 1,
    });
  });

  test("puts a new row with a section's former name into that section", async () => {
    const file = aWorkbook([{ rows: [...rowsIn(workbook), ['Pencil', 'Pens', 250]] }]);
    const menu = {
      ...menuOf([pen, ruler], [{ ...pens, nameEn: 'Writing' }]),
      formerNames: [{ sectionId: pens.id, name: 'Pens' }],
    };

    expect((await preview(file, menu)).additions).toMatchObject([{ section: 'Writing' }]);
  });

  test('undoes nothing when its ID column was deleted', async () => {
    const menu = { ...menuOf([penNow]), deletedIds: [ruler.id] };

    expect(await preview(withoutColumns(workbook, ['ID']), menu)).toMatchObject({
      unchanged: 1,
      leftOut: [{ reason: 'deleted' }],
    });
  });

  test('undoes nothing in a row whose id was emptied', async () => {
    const file = edited(workbook, 'Pen', { ID: '' });

    expect(await updatedBy(file, menuOf([{ ...pen, soldOut: true }, ruler]))).toEqual([]);
  });

  describe('by an edited copy of it', async () => {
    const copy = edited(workbook, 'Pen', { Price: 1_500, Section: 'Offers' });
    const [{ row, product }] = (await plan(copy, menuOf([pen, ruler]))).updates;
    const imported = { ...product, lastImportedCode: row.newCode };

    test("takes back that copy's edits", async () => {
      expect(await updatedBy(workbook, menuOf([imported, ruler]))).toMatchObject([pen]);
    });

    test('leaves a price that was set in the app since', async () => {
      const updated = await updatedBy(workbook, menuOf([{ ...imported, price: 3_000 }, ruler]));

      expect(updated).toMatchObject([{ price: 3_000 }]);
    });
  });

  describe('as release 1.0 wrote it', () => {
    const file = asRelease1Export(workbook);

    test('applies every cell, and the preview says so', async () => {
      expect(await preview(file, menuOf([{ ...pen, soldOut: true }, ruler]))).toMatchObject({
        updates: [{ changes: [{ column: 'soldOut', to: 'No' }] }],
        withoutExportCode: 1,
      });
    });

    test('leaves the stock and visibility of a product that changed after the upgrade', async () => {
      const newer = { ...pen, price: 750, soldOut: true, hidden: true, changedSinceUpgrade: true };

      expect(await preview(file, menuOf([newer, ruler]))).toMatchObject({
        updates: [{ changes: [{ column: 'price' }] }],
        stockKept: 1,
      });
    });
  });

  test("applies every cell of a row that sorting gave another row's code", async () => {
    const file = edited(workbook, 'Pen', { 'Export code': rowsIn(workbook)[2].at(-1) });

    expect(await updatedBy(file, menuOf([{ ...pen, price: 750 }, ruler]))).toEqual([pen]);
  });
});

test('importing an export changes nothing, whatever the menu holds', async () => {
  const awkward = [
    'Pen',
    'pen',
    'Name',
    'Total',
    '???',
    '=1+1',
    '007',
    '_x0041_',
    '<b>&amp;',
    '"',
    'a\n\tb',
    '\uFFFD',
  ];
  const text = fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'grapheme' }));
  const name = text.map(cleanLine).filter((line) => line !== '');
  const entry = fc.record({
    sectionName: name,
    name,
    description: text.map((typed) => cleanText(typed) || null),
    price: fc.integer({ min: 1, max: 40_000 }).map((steps) => steps * 250),
    kind: fc.constantFrom(...productKinds),
    stage: fc.constantFrom(...schoolStages),
    grade: fc.option(fc.integer({ min: 1, max: 6 })),
    branch: fc.option(fc.constantFrom(...branches)),
    subject: fc.option(fc.constantFrom(...subjects)),
    author: fc.option(name),
    soldOut: fc.boolean(),
    hidden: fc.boolean(),
  });

  const changesNothing = fc.asyncProperty(
    fc.array(entry),
    fc.constantFrom(...languages),
    async (entries, language) => {
      const menu = menuOf([], []);
      for (const { sectionName, ...details } of entries) {
        const section = aSection(sectionName);
        menu.sections.push(section);
        menu.products.push(
          aProduct({
            ...details,
            ...fitSchoolDetails(details.kind, details),
            sectionId: section.id,
          }),
        );
      }

      expect(await plan(await writeWorkbook(menu, language), menu)).toMatchObject({
        unchanged: entries.length,
        additions: [],
        updates: [],
        newSections: [],
        problems: [],
        leftOut: [],
      });
    },
  );

  await fc.assert(changesNothing, { seed: 7, numRuns: 50 });
});
