import { describe, expect, test } from 'vitest';

import { addedBy, aWorkbook, contentsOf, problemsOf } from './builders';

describe('a ditto mark', () => {
  test.each(['//', '=', '"', '〃'])('written as %s repeats the cell above', async (mark) => {
    const rows = [
      ['Name', 'Section', 'Price'],
      ['Pen', 'Pens', 500],
      ['Pencil', mark, 250],
      ['Crayon', mark, mark],
    ];

    expect(await addedBy(aWorkbook([{ rows }]))).toEqual([
      'Pen, Pens, 500',
      'Pencil, Pens, 250',
      'Crayon, Pens, 250',
    ]);
  });

  test.each([
    ['Type', 'Stationery', { kind: 'stationery' }],
    ['Grade', '6', { grade: 6 }],
    ['Teacher', 'Samer', { author: 'Samer' }],
  ])('under %s repeats %s', async (heading, value, fields) => {
    const { rows } = await contentsOf(`Name,Price,${heading}\nA,500,${value}\nB,500,//\nC,500,//`);

    expect(rows).toMatchObject([{ fields }, { fields }, { fields }]);
  });

  test('with nothing above it is a problem', async () => {
    expect(await problemsOf('Name,Section,Price\nPen,//,500')).toEqual([
      [2, 'section', 'ditto_mark'],
    ]);
  });

  test('that CSV takes for a quote around the next row is a problem', async () => {
    const file = 'Name,Section,Price\nPen,Pens,500\nPencil,",250\nCrayon,",750';

    expect(await problemsOf(file)).toEqual([[3, null, 'broken_quotes']]);
  });
});
