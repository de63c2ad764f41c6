import { CFB } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';

import { addedBy, aWorkbook, contentsOf, preview, refusalOf } from './builders';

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
    ['a figure beside the headings', 'Name,Section,Price,,1310\nBlue pen,Pens,1500,,'],
    ['empty rows', 'Name,Section,Price\n\n,,\n , ,\nBlue pen,Pens,1500\n,,\n'],
    ['headings repeated', 'Name,Section,Price\nBlue pen,Pens,1500\nName,Section,Price'],
    ['any letter case and order', 'PRICE,name,SeCtIoN\n1500,Blue pen,Pens'],
    ['Arabic headings', 'الإسم,قسم,السعر (د.ع)\nBlue pen,Pens,1500'],
    ['Arabic digits', 'Name,Section,Price\nBlue pen,Pens,١٬٥٠٠'],
    ['a quoted 1,500', 'Name,Section,Price\nBlue pen,Pens,"1,500 د.ع"'],
    ['spaces around values', 'Name, Section, Price\n Blue  pen , Pens, 1500 '],
    ['a delimiter after every row', 'Name,Section,Price\nBlue pen,Pens,1500,'],
  ])('gives the same product with %s', async (_form, text) => {
    expect(await contentsOf(text)).toMatchObject(bluePen);
  });

  test('numbers rows as a spreadsheet does, counting titles and empty rows', async () => {
    const text = 'Prices\n\nName,Description,Price\nPen,"two\nlines",500\n\nRuler,,free\nInk,,750';

    expect(await contentsOf(text)).toMatchObject(problem(6, 'price', 'amount_invalid'));
  });

  test.each([
    'Name,Price\nPen,500\nPrinter,250,000',
    'Name,Price,Description\nPen,500,\nPrinter,250,000,',
  ])('never reads an unquoted 250,000 as 250 in %j', async (text) => {
    expect(await contentsOf(text)).toMatchObject(problem(3, null, 'extra_cells'));
  });

  test.each(['250,000', '٢٥٠,٠٠٠ د.ع', '1,500'])(
    'reports an unquoted %s that spills into an omitted last cell',
    async (price) => {
      const text = `Name,Section,Price,Description\nAtlas,Books,${price}`;

      expect(await contentsOf(text)).toMatchObject(problem(2, null, 'split_price'));
    },
  );

  test.each(['120', '500 sheets'])(
    'reads a price of 250 beside a cell that holds %s',
    async (next) => {
      const text = `Name,Price,Description\nPaper,250,${next}`;

      expect(await contentsOf(text)).toMatchObject(rowWith({ price: 250 }));
    },
  );

  test('reports a quote that is never closed, which would swallow the rows after it', async () => {
    const text = 'Name,Price,Description\nPen,500,"Blue\nRuler,750,Long';

    expect(await contentsOf(text)).toMatchObject(problem(2, null, 'broken_quotes'));
  });

  test.each(['سعر الجملة', 'Cost'])('reads a price of 500 beside a %s of 250', async (heading) => {
    expect(await contentsOf(`Name,Price,${heading}\nPen,500,250`)).toMatchObject(
      rowWith({ price: 500 }),
    );
  });

  test('reports an unquoted 250,000 beside a column of wholesale prices', async () => {
    expect(await contentsOf('Name,Price,Wholesale\nPrinter,250,000')).toMatchObject(
      problem(2, null, 'split_price'),
    );
  });
});

describe.each([
  ['windows-1256', Buffer.from('Name,Price\n\xDE\xE1\xE3 A4,500', 'latin1')],
  ['utf-16le', Buffer.from('\uFEFFName\tPrice\r\nقلم A4\t500', 'utf16le')],
] as const)('text saved as %s', (encoding, bytes) => {
  test('is refused for its encoding', async () => {
    expect(await refusalOf(bytes)).toBe('sheet_encoding');
  });

  test('is read once the seller names the encoding', async () => {
    expect(await contentsOf(bytes, { encoding })).toMatchObject(rowWith({ name: 'قلم A4' }));
  });
});

describe('question marks', () => {
  test.each(['Name,Section,Price\n??? ???,Pens,500', '?????,?????\nPen,500'])(
    'in place of the Arabic of %j refuse the file',
    async (text) => {
      expect(await refusalOf(text)).toBe('sheet_lost_letters');
    },
  );

  test.each(['Why???', 'لماذا ???'])('in the name %s are kept', async (name) => {
    expect(await contentsOf(`Name,Price\n${name},500`)).toMatchObject(rowWith({ name }));
  });
});

describe('a workbook', () => {
  const headings = ['الاسم', 'القسم', 'السعر'];
  const rows = [headings, ['قلم', 'أقلام', 500]];
  const moreRows = [
    ['المادة', 'القسم', 'السعر'],
    ['دفتر', 'دفاتر', 1500],
  ];

  test.each(['xlsx', 'xls', 'ods', 'xlml', 'html'] as const)(
    'is read when saved as %s',
    async (format) => {
      expect(await addedBy(aWorkbook([{ rows }], format))).toEqual(['قلم, أقلام, 500']);
    },
  );

  test('gives the products of all its sheets, each with its sheet', async () => {
    const { additions } = await preview(aWorkbook([{ rows }, { rows: moreRows }]));

    expect(additions).toMatchObject([
      { sheet: 'Sheet1', row: 2, name: 'قلم' },
      { sheet: 'Sheet2', row: 2, name: 'دفتر' },
    ]);
  });

  test.each([
    ['hidden_sheet', { rows: moreRows, hidden: true }],
    ['no_table', { rows: [['Read me first']] }],
  ])('lists a sheet that it leaves out as %s', async (reason, sheet) => {
    expect(
      await preview(aWorkbook([{ rows }, { ...sheet, name: 'Other' }, { rows: [] }])),
    ).toMatchObject({
      added: 1,
      leftOut: [{ sheet: 'Other', reason }],
    });
  });

  test('leaves out a hidden sheet of an .ods file', async () => {
    const archive = CFB.read(aWorkbook([{ rows }, { rows: moreRows }], 'ods'), { type: 'buffer' });
    const hiding =
      '<style:style style:name="off"><style:table-properties table:display="false"/></style:style>';
    const content = String(Buffer.from(CFB.find(archive, 'content.xml').content))
      .replace('</office:automatic-styles>', `${hiding}$&`)
      .replace(/("Sheet2" table:style-name=)"\w+"/, '$1"off"');
    CFB.utils.cfb_add(archive, 'content.xml', Buffer.from(content));

    const added = await addedBy(CFB.write(archive, { type: 'buffer', fileType: 'zip' }));

    expect(added).toEqual(['قلم, أقلام, 500']);
  });

  test('is refused as damaged when cut short', async () => {
    expect(await refusalOf(aWorkbook([{ rows }]).subarray(0, 900))).toBe('sheet_damaged');
  });
});
