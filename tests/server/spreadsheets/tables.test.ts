import { describe, expect, test } from 'vitest';

import { addedBy, aProduct, aWorkbook, menuOf, plan, preview, problemsOf } from './builders';

const penAndBag = ['Pen, Pens, 500', 'Bag, Bags, 9000'];

test.each([
  [
    'one under another',
    'Name,Section,Price\nPen,Pens,500\n\nName,Section,Price,Description\nBag,Bags,9000,Red',
  ],
  [
    'with their columns in two orders',
    'Name,Section,Price\nPen,Pens,500\nسعر البيع,المادة,التصنيف\n9000,Bag,Bags',
  ],
  ['side by side', 'Name,Section,Price,,Name,Section,Price\nPen,Pens,500,,Bag,Bags,9000'],
  [
    'side by side after one column of numbers',
    'No,Name,Section,Price,Name,Section,Price\n1,Pen,Pens,500,Bag,Bags,9000',
  ],
])('two tables %s give every product', async (_layout, file) => {
  expect(await addedBy(file)).toEqual(penAndBag);
});

describe('a section', () => {
  const headings = ['Name', 'Price'];

  test.each([
    ['a heading row', 'Name,Price\nPens\nPen,500\nBags:,\nBag,9000'],
    ['a heading row beside serial numbers', 'No,Name,Price\nPens\n1,Pen,500\nBags\n2,Bag,9000'],
    ['a heading row under a row of units', 'Name,Price\n,IQD\nPens\nPen,500\nBags\nBag,9000'],
    ["each table's title", 'Pens\nName,Price\nPen,500\n\nBags\nName,Price\nBag,9000'],
    [
      'a heading row with an ordinal',
      'ت,المادة,السعر\nأولاً,Pens\n1,Pen,500\nثانياً,Bags\n1,Bag,9000',
    ],
    ['the titles of tables side by side', 'Pens,,,Bags\nName,Price,,Name,Price\nPen,500,,Bag,9000'],
  ])('is given by %s', async (_how, file) => {
    expect(await addedBy(file)).toEqual(penAndBag);
  });

  test.each([
    ['a heading row', 'Name,Price\nPens\nPen,500\nName,Price\nInk,750\nBags\nBag,9000'],
    ['a title', 'Pens\nName,Price\nPen,500\nName,Price\nInk,750\nBags\nName,Price\nBag,9000'],
  ])('from %s goes on past headings that are repeated on a new page', async (_source, file) => {
    expect(await addedBy(file)).toContain('Ink, Pens, 750');
  });

  test('is given by a title above the headings, when later titles are merged rows', async () => {
    const rows = [['Pens'], headings, ['Pen', 500], ['Bags'], ['Bag', 9000]];

    expect(await addedBy(aWorkbook([{ rows, merges: ['A1:B1', 'A4:B4'] }]))).toEqual(penAndBag);
  });

  test.each([
    ['a first product with no price', 'Name,Price\nInk,\nPen,750'],
    ['products priced 0', 'Name,Price\nInk,0\nGlue,0\nPen,750'],
    [
      'a merged note',
      aWorkbook([{ rows: [headings, ['ملاحظة: البيع نقداً'], ['Pen', 750]], merges: ['A2:B2'] }]),
    ],
    ["the list's only title", 'Al-Noor\nName,Price\nPen,750'],
  ])('is not made of %s', async (_row, file) => {
    expect(await preview(file, menuOf([aProduct()]))).toMatchObject({
      updates: [{ changes: [{ column: 'price' }] }],
      newSections: [],
    });
  });

  test('is given by a single heading row that names a grade', async () => {
    const added = await addedBy('Name,Price\nالسادس الابتدائي,\nMaths,3000');

    expect(added).toEqual(['Maths, السادس الابتدائي, 3000']);
  });

  test('from a heading row moves no product', async () => {
    const file = 'Name,Price\nGifts\nPen,500\nBags\nBag,9000';

    expect(await plan(file, menuOf([aProduct()]), { similar: 'same' })).toMatchObject({
      unchanged: 1,
    });
  });

  test.each([{ section: 'Gifts' }, { sectionFrom: 'sheets' }] as const)(
    'chosen as %j beats a heading row',
    async (choices) => {
      const rows = [headings, ['Pens'], ['Pen', 500]];

      const added = await addedBy(aWorkbook([{ name: 'Gifts', rows, merges: ['A2:B2'] }]), choices);

      expect(added).toEqual(['Pen, Gifts, 500']);
    },
  );

  test('is given by a merged cell', async () => {
    const rows = [
      [...headings, 'Section'],
      ['Pen', 500, 'Pens'],
      ['Ink', 750],
    ];

    const { rows: read } = await plan(aWorkbook([{ rows, merges: ['C2:C3'] }]));

    expect(read).toMatchObject([{ section: 'Pens' }, { section: 'Pens' }]);
  });

  test('that is written once goes to the rows below it', async () => {
    const added = await addedBy('Section,Name,Price\nPens,Pen,500\n,Ink,750\nBags,Bag,9000');

    expect(added).toContain('Ink, Pens, 750');
  });

  test("is given by a sheet's name", async () => {
    const workbook = aWorkbook([
      { name: 'Pens', rows: [headings, ['Pen', 500]] },
      { name: 'Bags', rows: [headings, ['Bag', 9000]] },
    ]);

    expect(await addedBy(workbook)).toEqual(penAndBag);
  });

  describe.each(['Sheet1', 'أسعار 2027'])('called %s after its sheet', (name) => {
    const workbook = aWorkbook([{ name, rows: [headings, ['Pen', 500]] }]);

    test('is not made unasked', async () => {
      expect((await preview(workbook)).missingColumns).toEqual(['section']);
    });

    test('is made when the seller asks', async () => {
      expect(await addedBy(workbook, { sectionFrom: 'sheets' })).toEqual([`Pen, ${name}, 500`]);
    });
  });

  test('chosen for the whole file moves no product that the seller says a row means', async () => {
    const report = await preview('Name,Price\nPen,500\nBag,9000', menuOf([aProduct()]), {
      section: 'New',
      similar: 'same',
    });

    expect(report).toMatchObject({ unchanged: 1, additions: [{ name: 'Bag', section: 'New' }] });
  });

  test('is not made of a product with no price among merged heading rows', async () => {
    const rows = [headings, ['Pens'], ['Pen', 500], ['Pencil'], ['Ink', 750]];

    expect(await addedBy(aWorkbook([{ rows, merges: ['A2:B2'] }]))).toContain('Ink, Pens, 750');
  });
});

describe('a row below the products', () => {
  const list = 'Name,Section,Price,Hidden\nPen,Pens,500,FALSE\nBag,Bags,9000,FALSE\n';

  test.each([
    ['المجموع,,9500', 'total'],
    [',Grand total:,12000', 'total'],
    ['مجموع الأقلام والحقائب,,9500', 'total'],
    ['Total bags,,9000', 'total'],
    ['الخصم,,500', 'total'],
    ['المبلغ الكلي,,12000', 'total'],
    [',,9500', 'no_name'],
    [',,0', 'no_name'],
    ['#N/A,#N/A,#N/A', 'no_name'],
    [',,,FALSE', 'no_name'],
    ['الأسعار قابلة للتغيير', 'no_price'],
    ['*****', 'no_price'],
    ['Prepared by:,Ali', 'no_price'],
    ['للاستفسار,,07701234567', 'no_price'],
    ['\nBaghdad,Mutanabbi Street,Page 1', 'no_price'],
  ])('that reads %j is left out as %s, and blocks nothing', async (row, reason) => {
    expect(await preview(list + row)).toMatchObject({
      added: 2,
      problems: [],
      leftOut: [{ reason }],
    });
  });

  test.each(['مجموع الفتاوى', 'Total English', 'المجموع'])(
    'is a product when it is the book %s',
    async (name) => {
      expect(await addedBy(`${list}${name},Books,25000`)).toContain(`${name}, Books, 25000`);
    },
  );

  test.each([
    ['Ink,Pens,', 'price'],
    [',Pens,750', 'name'],
  ])('that reads %j is a product that lacks its %s', async (row, column) => {
    expect(await problemsOf(list + row)).toEqual([[4, column, 'required']]);
  });
});

describe('after a total', () => {
  test.each([
    [
      'fees and payments',
      'Name,Price\nPen,500\nالمجموع,500\nأجور النقل,5000\nالواصل نقداً,5000\nالباقي,500',
    ],
    ['rows with no number in a numbered list', 'No,Name,Price\n1,Pen,500\n,Total,500\n,عمولة,250'],
  ])('%s are left out', async (_rows, file) => {
    expect(await addedBy(file, { section: 'Pens' })).toEqual(['Pen, Pens, 500']);
  });

  test('more products may follow', async () => {
    const added = await addedBy('Name,Price\nPen,500\nTotal,500\nInk,750', { section: 'Pens' });

    expect(added).toContain('Ink, Pens, 750');
  });
});

test.each(['2,صمغ,', '2,صمغ,0', '2,حبر,غير متوفر', 'أولاً,الأقلام'])(
  'the row %j of a numbered list is left out for having no price',
  async (row) => {
    const file = `ت,المادة,السعر\n1,قلم,500\n${row}\n3,دفتر,1000`;

    expect(await preview(file, menuOf([]), { section: 'Pens' })).toMatchObject({
      problems: [],
      leftOut: [{ row: 3, reason: 'no_price' }],
    });
  },
);

test('the preview accounts for every filled row but the headings', async () => {
  const file =
    'Al-Noor\n\nName,Price\nPens\nPen,750\nInks\nInk,500\nRuler,free\nTotal,1250\nThank you';

  expect(await preview(file, menuOf([aProduct()]))).toMatchObject({
    updates: [{ row: 5 }],
    additions: [{ row: 7 }],
    problems: [{ row: 8 }],
    leftOut: [
      { row: 1, reason: 'title', text: 'Al-Noor' },
      { row: 4, reason: 'section' },
      { row: 6, reason: 'section' },
      { row: 9, reason: 'total', text: 'Total · 1250' },
      { row: 10, reason: 'no_price' },
    ],
  });
});
