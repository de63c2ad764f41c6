import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import type { Row } from 'write-excel-file/node';

import { readMenuSheet } from './read-menu-sheet';

const readCsv = (text: string) => readMenuSheet(Buffer.from(text));

async function readWorkbook(...sheets: Row[][]) {
  return readMenuSheet(await writeXlsxFile(sheets.map((data) => ({ data }))).toBuffer());
}

const rowWith = (fields: object) => ({ rows: [{ fields }], problems: [] });
const problem = (row: number, column: string | null, code: string) => ({
  problems: [{ row, column, code }],
});

const bluePen = {
  rows: [{ section: 'Pens', fields: { name: 'Blue pen', price: 1500 } }],
  problems: [],
};

describe('a CSV file as people save it', () => {
  test.each([
    ['commas', 'Name,Section,Price\nBlue pen,Pens,1500\n'],
    ['semicolons', 'Name;Section;Price\nBlue pen;Pens;1,500\n'],
    ['tabs', 'Name\tSection\tPrice\nBlue pen\tPens\t1,500\n'],
    ['a byte-order mark', '\uFEFF"Name","Section","Price"\nBlue pen,Pens,1500'],
    ['CRLF', 'Name,Section,Price\r\nBlue pen,Pens,1500\r\n'],
    ['mixed line ends', 'Name,Section,Price\r\nBlue pen,Pens,"1500"\n'],
    ['a title above the header', 'Prices, autumn, 2027\n\nName;Section;Price\nBlue pen;Pens;1500'],
    ['headings in its title', 'Name:,Al-Noor,Type:,Shop\nName,Section,Price\nBlue pen,Pens,1500'],
    ["Excel's sep= line", 'sep=;\nName;Section;Price\nBlue pen;Pens;1500'],
    ['empty rows', 'Name,Section,Price\n\n,,\n , ,\nBlue pen,Pens,1500\n,,\n'],
    ['headings repeated', 'Name,Section,Price\nBlue pen,Pens,1500\nName,Section,Price'],
    ['any letter case and order', 'PRICE,name,SeCtIoN\n1500,Blue pen,Pens'],
    ['Arabic headings', 'الإسم,قسم,السعر (د.ع)\nBlue pen,Pens,1500'],
    ['Arabic digits', 'Name,Section,Price\nBlue pen,Pens,١٬٥٠٠'],
    ['a quoted 1,500', 'Name,Section,Price\nBlue pen,Pens,"1,500 د.ع"'],
    ['spaces around values', 'Name, Section, Price\n Blue  pen , Pens, 1500 '],
    ['a delimiter after every row', 'Name,Section,Price\nBlue pen,Pens,1500,'],
  ])('gives the same product with %s', async (_form, text) => {
    expect(await readCsv(text)).toMatchObject(bluePen);
  });

  test('numbers rows as a spreadsheet does, counting titles and empty rows', async () => {
    const text = 'Prices\n\nName,Description,Price\nPen,"two\nlines",500\n\nRuler,,free';

    expect(await readCsv(text)).toMatchObject(problem(6, 'price', 'amount_invalid'));
  });

  test.each([
    'Name,Price\nPen,500\nPrinter,250,000',
    'Name,Price,Description\nPen,500,\nPrinter,250,000,',
  ])('never reads an unquoted 250,000 as 250 in %j', async (text) => {
    expect(await readCsv(text)).toMatchObject(problem(3, null, 'extra_cells'));
  });

  test.each(['250,000', '٢٥٠,٠٠٠ د.ع', '1,500'])(
    'reports an unquoted %s that spills into an omitted last cell',
    async (price) => {
      const text = `Name,Section,Price,Description\nAtlas,Books,${price}`;

      expect(await readCsv(text)).toMatchObject(problem(2, null, 'split_price'));
    },
  );

  test.each(['120', '500 sheets'])(
    'reads a price of 250 beside a cell that holds %s',
    async (next) => {
      const text = `Name,Price,Description\nPaper,250,${next}`;

      expect(await readCsv(text)).toMatchObject(rowWith({ price: 250 }));
    },
  );

  test('reports a quote that is never closed, which would swallow the rows after it', async () => {
    const text = 'Name,Price,Description\nPen,500,"Blue\nRuler,750,Long';

    expect(await readCsv(text)).toMatchObject(problem(2, null, 'broken_quotes'));
  });

  test.each([
    ['Windows-1256', Buffer.from('Name,Price\n\xDE\xE1\xE3,500', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFName,Price\nقلم,500', 'utf16le')],
  ])('is refused for its encoding when saved as %s', async (_encoding, bytes) => {
    expect(await readMenuSheet(bytes)).toBe('sheet_encoding');
  });
});

describe('a cell', () => {
  test.each([
    ['Type', 'ملزمه', { kind: 'notes' }],
    ['Type', 'STUDY NOTES', { kind: 'notes' }],
    ['Type', 'كتاب', { kind: 'book' }],
    ['Type', 'قرطاسية', { kind: 'stationery' }],
    ['Stage', 'اعدادي', { stage: 'preparatory' }],
    ['Stage', 'المرحلة الإبتدائية', { stage: 'primary' }],
    ['Stage', '-', { stage: 'none' }],
    ['Grade', '٦', { grade: 6 }],
    ['Grade', 'السادس', { grade: 6 }],
    ['Grade', 'الأولى', { grade: 1 }],
    ['Grade', '3rd', { grade: 3 }],
    ['Branch', 'ادبي', { branch: 'literary' }],
    ['sold_out', 'نعم', { soldOut: true }],
    ['Hidden', 'TRUE', { hidden: true }],
    ['Hidden', '', { hidden: false }],
    ['Description', '', { description: null }],
  ])('under %s that holds "%s" means %j', async (heading, cell, fields) => {
    expect(await readCsv(`Name,${heading}\nPen,${cell}`)).toMatchObject(rowWith(fields));
  });

  test.each([
    ['price', '1.500', 'amount_invalid'],
    ['price', '1.25E+06', 'amount_invalid'],
    ['price', '1600', 'price_not_multiple'],
    ['price', '', 'required'],
    ['section', '', 'required'],
    ['section', 'x'.repeat(121), 'name_too_long'],
    ['type', 'Novel', 'type_unknown'],
    ['stage', 'Secondary', 'stage_unknown'],
    ['grade', '-1', 'grade_unknown'],
    ['grade', '7', 'grade_not_in_stage'],
    ['branch', 'Applied', 'branch_unknown'],
    ['hidden', 'maybe', 'yes_or_no'],
  ])('under %s that holds "%s" has the problem %s', async (column, value, code) => {
    expect(await readCsv(`Name,${column}\nPen,${value}`)).toMatchObject({
      rows: [],
      problems: [{ row: 2, column, code, value }],
    });
  });

  test('has its problem reported beside those of the other cells in its row', async () => {
    expect(await readCsv('Name,Price,Type\n,free,Novel')).toMatchObject({
      problems: [{ column: 'name' }, { column: 'price' }, { column: 'type' }],
    });
  });
});

describe('the header', () => {
  test('has its unknown headings listed', async () => {
    expect(await readCsv('Name,Section,Prise\nPen,Pens,500')).toMatchObject({
      ignoredHeadings: ['Prise'],
    });
  });

  test('has a problem when two headings mean one column', async () => {
    expect(await readCsv('Name,Price,السعر\nPen,500,750')).toMatchObject(
      problem(1, 'price', 'repeated_column'),
    );
  });

  test.each(['', 'Pen,Pens,500', 'Section,Price\nPens,500'])('is missing in %j', async (text) => {
    expect(await readCsv(text)).toBe('sheet_no_headings');
  });
});

describe('a workbook', () => {
  const menu = [
    ['Name', 'Section', 'Price'],
    ['Blue pen', 'Pens', 1500],
  ];

  test('is read from the sheet that has the headings', async () => {
    expect(await readWorkbook([['Read me first']], [['Prices'], [], ...menu])).toMatchObject(
      bluePen,
    );
  });

  test('is refused when several sheets list products, so that none is skipped unseen', async () => {
    expect(await readWorkbook(menu, menu)).toBe('sheet_several_menus');
  });

  test("gives a formula's result as Excel shows it", async () => {
    const sheet = await readWorkbook([
      ['Name', 'Price'],
      ['Pen', 12500 * 1.1],
    ]);

    expect(sheet).toMatchObject(rowWith({ price: 13750 }));
  });

  test('gives a name that Excel stored as a number as text', async () => {
    const sheet = await readWorkbook([
      ['Name', 'Price'],
      [1984, 5000],
    ]);

    expect(sheet).toMatchObject(rowWith({ name: '1984' }));
  });

  test('reports a name that Excel turned into a date', async () => {
    const date = { value: new Date('2027-03-04'), format: 'dd/mm/yyyy' };

    const sheet = await readWorkbook([
      ['Name', 'Price'],
      [date, 5000],
    ]);

    expect(sheet).toMatchObject(problem(2, 'name', 'date_cell'));
  });

  test('is refused as damaged when cut short', async () => {
    const bytes = await writeXlsxFile(menu).toBuffer();

    expect(await readMenuSheet(bytes.subarray(0, 900))).toBe('sheet_damaged');
  });

  test('in the old .xls format is refused by name', async () => {
    expect(await readMenuSheet(Buffer.from('d0cf11e0a1b11ae10000', 'hex'))).toBe(
      'sheet_old_or_locked',
    );
  });
});
