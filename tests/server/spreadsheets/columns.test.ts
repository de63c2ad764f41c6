import { describe, expect, test } from 'vitest';

import { addedBy, aWorkbook, contentsOf, menuOf, preview, problemsOf, refusalOf } from './builders';

describe('headings', () => {
  test.each([
    'المادة,التصنيف,سعر البيع',
    'اسم المادة,الصنف,سعر المفرد',
    'اسم الصنف,الفئة,السعر / دينار',
    'اسم الكتاب,القسم,سعر البيع (د.ع)',
    'Item,Category,Unit price',
    'Product,Group,Retail price (IQD)',
  ])('%s are known', async (headings) => {
    expect(await addedBy(`${headings}\nPen,Pens,500`)).toEqual(['Pen, Pens, 500']);
  });

  test('of our own win over their synonyms', async () => {
    const file = 'Item,Name,Category,Section,Price\nA1,Pen,Tools,Pens,500';

    expect(await addedBy(file)).toEqual(['Pen, Pens, 500']);
  });

  test('make المادة the subject beside a name and a grade', async () => {
    const { rows } = await contentsOf('اسم الكتاب,المادة,الصف\nالمرشد,فيزياء,6');

    expect(rows).toMatchObject([{ fields: { name: 'المرشد', subject: 'physics' } }]);
  });

  test.each(['جملة,مفرد', 'شراء,بيع', 'الدرزن,القطعة'])(
    'with %s on a second line give the retail price',
    async (line) => {
      const file = `الاسم,القسم,السعر,\n,,${line}\nPen,Pens,250,500`;

      expect(await addedBy(file)).toEqual(['Pen, Pens, 500']);
    },
  );

  test('with unknown words on a second line leave the price to the seller', async () => {
    const rows = [
      ['المادة', 'السعر'],
      ['', 'للمكتبة', 'للطالب'],
      ['Pen', 250, 500],
    ];

    expect(await preview(aWorkbook([{ rows, merges: ['A1:A2', 'B1:C1'] }]))).toMatchObject({
      missingColumns: ['price'],
      ignoredHeadings: ['السعر للمكتبة', 'السعر للطالب'],
    });
  });

  test.each([
    ['النوع', 'صيني'],
    ['المادة', 'قواعد'],
    ['Subject', 'Fiction'],
  ])('such as %s over free text such as %s are ignored', async (heading, text) => {
    const file = `الاسم,القسم,السعر,الصف,${heading}\nالمرشد,كتب,5000,السادس العلمي,${text}`;

    expect(await preview(file)).toMatchObject({ added: 1, ignoredHeadings: [heading] });
  });

  test('that are unknown are listed', async () => {
    const { ignoredHeadings } = await preview('ت,اسم المادة,سعر الجملة,سعر المفرد\n1,قلم,350,500');

    expect(ignoredHeadings).toEqual(['ت', 'سعر الجملة']);
  });

  test('are one problem when two of them mean the price', async () => {
    const file = 'Name,السعر,سعر البيع\nPen,500,750\nInk,500,750';

    expect(await problemsOf(file)).toEqual([[1, 'price', 'repeated_column']]);
  });

  test('do not make names of the numbers under Item', async () => {
    const { missingColumns } = await preview('Item,Description,Unit price\n1,Pen,500\n2,Ink,750');

    expect(missingColumns).toEqual(['name']);
  });

  test.each(['', 'Dear seller,\nthank you'])('are missing in %j', async (text) => {
    expect(await refusalOf(text)).toBe('sheet_no_headings');
  });
});

test('an unknown type among known ones is a problem on its row', async () => {
  const file = 'Name,Section,Price,Type\nPen,Pens,500,Stationery\nEmma,Offers,5000,Novel';

  expect(await problemsOf(file)).toEqual([[3, 'type', 'type_unknown']]);
});

test('an unknown subject among known ones says nothing of its product', async () => {
  const { rows } = await contentsOf('Name,Subject\nOptics,Physics\nBones,Anatomy');

  expect(rows[1].fields).toEqual({ name: 'Bones' });
});

test.each([
  ['section', 'Name,Price\nPen,500\nInk,750'],
  ['price', 'Name,Section,Prise\nPen,Pens,500\nInk,Pens,750'],
  ['stage', 'Name,Section,Price,Grade\nMaths,Books,500,5\nScience,Books,750,6'],
  [
    'stage',
    'Name,Section,Price,Grade\nArt,Books,500,5\nMaths,Books,500,6\nPhysics,Books,750,سادس علمي',
  ],
  ['name', 'Thing,Section,Price\nPen,Pens,500\nInk,Pens,750'],
])('a missing %s column is one problem, on the headings', async (column, file) => {
  expect(await problemsOf(file)).toEqual([[1, column, 'required']]);
});

describe('columns that no heading explains', () => {
  const file = 'Our prices\nWhat;;Bought;Sold\nPen;;350;500\nInk;;600;1,000';

  test('are offered with sample values', async () => {
    expect((await preview(file)).layouts).toEqual([
      {
        sheets: [],
        productRows: 2,
        columns: [
          { heading: 'What', samples: ['Pen', 'Ink'], column: null },
          { heading: 'Bought', samples: ['350', '600'], column: null },
          { heading: 'Sold', samples: ['500', '1,000'], column: null },
        ],
      },
    ]);
  });

  test('are read as the seller matches them', async () => {
    const added = await addedBy(file, { columns: 'name,skip,price', section: 'Pens' });

    expect(added).toEqual(['Pen, Pens, 500', 'Ink, Pens, 1000']);
  });

  test('keep the first row of a list with no headings', async () => {
    const added = await addedBy('Pen,Pens,500\nInk,Pens,750', { columns: 'name,section,price' });

    expect(added).toEqual(['Pen, Pens, 500', 'Ink, Pens, 750']);
  });

  describe('on later sheets', () => {
    const workbook = aWorkbook([
      {
        name: 'Pens',
        rows: [
          ['Name', 'Price'],
          ['Pen', 500],
        ],
      },
      {
        name: 'Inks',
        rows: [
          ['What', 'Sold'],
          ['Ink', 750],
        ],
      },
      {
        name: 'Bags',
        rows: [
          ['What', 'Sold'],
          ['Bag', 9000],
        ],
      },
    ]);

    test('have their rows listed as left out', async () => {
      expect(await preview(workbook)).toMatchObject({
        problems: [],
        leftOut: [
          { sheet: 'Inks', row: 2, reason: 'no_columns' },
          { sheet: 'Bags', row: 2, reason: 'no_columns' },
        ],
      });
    });

    test('are matched once for all the sheets that share them', async () => {
      const report = await preview(workbook, menuOf([]), { columns: 'name,price;name,price' });

      expect(report.added).toBe(3);
    });
  });
});
