import { languages } from '@warraq/domain/language';
import { branches, gradesOf, hasBranches, schoolStages } from '@warraq/domain/school';
import { schoolLabel } from '@warraq/domain/school-words';
import { describe, expect, test } from 'vitest';

import { aWorkbook, contentsOf, problemsOf } from './builders';

async function fieldsIn(...fileAndChoices: Parameters<typeof contentsOf>) {
  return (await contentsOf(...fileAndChoices)).rows.map((row) => row.fields);
}

const penPriced = (cell: unknown) =>
  aWorkbook([
    {
      rows: [
        ['Name', 'Section', 'Price'],
        ['Pen', 'Pens', cell],
      ],
    },
  ]);

describe('a cell', () => {
  test.each([
    ['Type', 'ملزمه', { kind: 'notes' }],
    ['Type', 'STUDY NOTES', { kind: 'notes' }],
    ['Type', 'كتاب', { kind: 'book' }],
    ['Type', 'قرطاسية', { kind: 'stationery' }],
    ['Stage', 'اعدادي', { stage: 'preparatory' }],
    ['Stage', 'المرحلة الإبتدائية', { stage: 'primary' }],
    ['Stage', '-', { stage: 'none' }],
    ['Grade', '6.0', { grade: 6 }],
    ['Grade', '٦', { grade: 6 }],
    ['Grade', 'السادس', { grade: 6 }],
    ['Grade', 'الأولى', { grade: 1 }],
    ['Grade', '3rd', { grade: 3 }],
    ['Grade', 'الصف السادس', { grade: 6 }],
    ['Grade', 'سادس علمي', { stage: 'preparatory', grade: 6, branch: 'scientific' }],
    ['Stage', 'الثالث المتوسط', { stage: 'intermediate', grade: 3 }],
    ['Subject', 'انكليزي', { subject: 'english' }],
    ['المدرس', 'أ. سامر', { author: 'أ. سامر' }],
    ['Price', '5 آلاف', { price: 5_000 }],
    ['Description', '#N/A', { description: null }],
    ['Branch', 'ادبي', { branch: 'literary' }],
    ['sold_out', 'نعم', { soldOut: true }],
    ['Hidden', 'TRUE', { hidden: true }],
    ['Hidden', '', { hidden: false }],
    ['Description', '', { description: null }],
  ])('under %s that holds "%s" means %j', async (heading, cell, fields) => {
    expect(await fieldsIn(`Name,${heading}\nPen,${cell}`)).toMatchObject([fields]);
  });

  test.each([
    ['price', '1.500', 'amount_invalid'],
    ['price', '1.25E+06', 'amount_invalid'],
    ['price', '1600', 'price_not_multiple'],
    ['section', 'x'.repeat(121), 'name_too_long'],
    ['stage', 'Secondary', 'stage_unknown'],
    ['grade', '-1', 'grade_unknown'],
    ['grade', 'الخامس السادس', 'grade_unknown'],
    ['grade', '7', 'grade_not_in_stage'],
    ['branch', 'Applied', 'branch_unknown'],
    ['hidden', 'maybe', 'yes_or_no'],
  ])('under %s that holds "%s" has the problem %s', async (column, value, code) => {
    expect(await contentsOf(`Name,Description,${column}\nPen,Blue,${value}`)).toMatchObject({
      rows: [],
      problems: [{ row: 2, column, code, value }],
    });
  });

  test('has its problem reported beside those of the other cells in its row', async () => {
    expect(await contentsOf('Name,Price,Hidden\nPen,free,maybe')).toMatchObject({
      problems: [{ column: 'price' }, { column: 'hidden' }],
    });
  });
});

describe('a grade', () => {
  const everyBadge = schoolStages.flatMap((stage) =>
    [...gradesOf[stage], null].flatMap((grade) =>
      [...(hasBranches(stage) ? branches : []), null].map((branch) => ({ stage, grade, branch })),
    ),
  );

  test.each(languages)("may be written as any of the app's badges in %s", async (language) => {
    const rows = everyBadge.map((details) => ['Book', schoolLabel(details, language)]);

    const fields = await fieldsIn(aWorkbook([{ rows: [['Name', 'Grade', 'Branch'], ...rows] }]));

    expect(fields).toMatchObject(everyBadge);
  });

  test('whose label contradicts the stage is a problem', async () => {
    expect(await problemsOf('Name,Stage,Grade\nPhysics,Primary,السادس المتوسط')).toEqual([
      [2, 'grade', 'grade_not_in_stage'],
    ]);
  });

  test('in a merged cell goes to each of its rows', async () => {
    const rows = [['Name', 'Grade'], ['Chemistry', 'السادس'], ['Biology']];

    expect(await fieldsIn(aWorkbook([{ rows, merges: ['B2:B3'] }]))).toMatchObject([
      { grade: 6 },
      { grade: 6 },
    ]);
  });
});

describe('a number in a workbook', () => {
  test.each([
    [250, '0 "ألف"', 250_000],
    [250, '0",000"', 250_000],
    [2_500, '0,"K"', 2_500],
    [1_500, '#,##0.000 "د.ع."', 1_500],
    [1_500, '[$-2000000]0', 1_500],
    [12_500 * 1.1, 'General', 13_750],
  ])('that is %d with the format %s is a price of %d', async (v, z, price) => {
    expect(await fieldsIn(penPriced({ t: 'n', v, z }))).toMatchObject([{ price }]);
  });

  test.each(['"$"0', '0".000"'])(
    'with the format %s is not taken for so many dinars',
    async (z) => {
      expect(await problemsOf(penPriced({ t: 'n', v: 250, z }))).toEqual([
        [2, 'price', 'amount_invalid'],
      ]);
    },
  );

  test('is text when it is a name', async () => {
    const rows = [
      ['Name', 'Price'],
      [1984, 5000],
    ];

    expect(await fieldsIn(aWorkbook([{ rows }]))).toMatchObject([{ name: '1984' }]);
  });

  test('that Excel turned into a date is a problem', async () => {
    const rows = [
      ['Name', 'Price'],
      [new Date('2027-03-04'), 5000],
    ];

    expect(await problemsOf(aWorkbook([{ rows }]))).toEqual([[2, 'name', 'date_cell']]);
  });
});

describe('a price off the step of 250', () => {
  test('is counted, so that rounding can be offered', async () => {
    expect(await contentsOf(penPriced(1_650))).toMatchObject({ offStepPrices: 1 });
  });

  test.each([
    [1_650, 1_750],
    [1_625, 1_750],
    [366.025, 250],
    [225, 250],
  ])('is rounded from %d to %d when the seller asks', async (cell, price) => {
    expect(await fieldsIn(penPriced(cell), { prices: 'rounded' })).toMatchObject([{ price }]);
  });

  test('stays a problem when it is far below the lowest price, and may mean thousands', async () => {
    expect(await contentsOf(penPriced(5), { prices: 'rounded' })).toMatchObject({
      problems: [{ code: 'price_out_of_range' }],
    });
  });
});
