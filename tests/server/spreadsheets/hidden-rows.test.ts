import { CFB } from '@e965/xlsx';
import { writeWorkbook } from '@warraq/server/spreadsheets/write-workbook';
import { describe, expect, test } from 'vitest';

import {
  addedBy,
  aProduct,
  aWorkbook,
  edited,
  menuOf,
  preview,
  rowsIn,
  updatedBy,
} from './builders';

describe('a hidden row', () => {
  const rows = [
    ['Name', 'Section', 'Price'],
    ['Pen', 'Pens', 500],
    ['A4 ream', 'Paper', 6000],
  ];

  test.each(['xlsx', 'xlml'] as const)('in %s is left out and listed', async (format) => {
    expect(await preview(aWorkbook([{ rows, hiddenRows: [3] }], format))).toMatchObject({
      additions: [{ name: 'Pen' }],
      leftOut: [{ row: 3, reason: 'hidden_row', text: 'A4 ream · Paper · 6000' }],
    });
  });

  test('in an .ods file is found below repeated empty rows', async () => {
    const archive = CFB.read(aWorkbook([{ rows }], 'ods'), { type: 'buffer' });
    const emptyRows =
      '<table:table-row table:number-rows-repeated="3"><table:table-cell/></table:table-row>';
    const upToLastRow = /([^]*)<table:table-row>/;
    const content = String(Buffer.from(CFB.find(archive, 'content.xml').content)).replace(
      upToLastRow,
      `$1${emptyRows}<table:table-row table:visibility="filter">`,
    );
    CFB.utils.cfb_add(archive, 'content.xml', Buffer.from(content));

    const { leftOut } = await preview(CFB.write(archive, { type: 'buffer', fileType: 'zip' }));

    expect(leftOut).toMatchObject([{ row: 6, reason: 'hidden_row' }]);
  });

  test('in a web page is left out, whatever table or comment comes before it', async () => {
    const page = `
      <table><tr><td>Tigris Stationery</td></tr></table>
      <table>
        <tr><td>Name</td><td>Section</td><td>Price</td></tr>
        <!-- <tr><td>Ruler</td><td>Pens</td><td>250</td></tr> -->
        <tr height=0 style='display:none'><td>A4 ream</td><td>Paper</td><td>6000</td></tr>
        <tr><td>Pen</td><td>Pens</td><td>500</td></tr>
      </table>`;

    expect(await addedBy(Buffer.from(page))).toEqual(['Pen, Pens, 500']);
  });

  test('still gives its section to the rest of its group', async () => {
    const file = aWorkbook([{ rows: [...rows, ['A3 ream', '', 9000]], hiddenRows: [3] }]);

    expect(await addedBy(file)).toEqual(['Pen, Pens, 500', 'A3 ream, Paper, 9000']);
  });

  test('of an export keeps the edit that was made before a filter hid it', async () => {
    const menu = menuOf([aProduct()]);
    const workbook = edited(await writeWorkbook(menu, 'en'), 'Pen', { Price: 750 });
    const file = aWorkbook([{ rows: rowsIn(workbook), hiddenRows: [2] }]);

    expect(await updatedBy(file, menu)).toMatchObject([{ price: 750 }]);
  });
});
