import { writeWorkbook } from '@warraq/server/spreadsheets/write-workbook';
import { describe, expect, test } from 'vitest';

import {
  aProduct,
  aSection,
  asCsv,
  asRelease1Export,
  edited,
  menuOf,
  plan,
  problemsOf,
  updatedBy,
} from './builders';

const noChange = { unchanged: 1, problems: [], newSections: [] };

async function renamedInExport(name: string, cell: unknown) {
  const menu = menuOf([aProduct({ name })]);
  return { menu, workbook: edited(await writeWorkbook(menu, 'en'), name, { Name: cell }) };
}

describe('an export that went through CSV', () => {
  test.each([
    ['007', '7'],
    ['0.50', '0.5'],
    ['9781234567897', '9.78123E+12'],
  ])('keeps the name %s that became %s', async (name, cell) => {
    const { menu, workbook } = await renamedInExport(name, cell);

    expect(await plan(asCsv(workbook), menu)).toMatchObject(noChange);
  });

  test('keeps such a name in a workbook with no export codes', async () => {
    const { menu, workbook } = await renamedInExport('007', 7);

    expect(await plan(asRelease1Export(workbook), menu)).toMatchObject(noChange);
  });

  test('keeps a section and a description that lost their zeros', async () => {
    const section = aSection('01');
    const menu = menuOf([aProduct({ sectionId: section.id, description: '0042' })], [section]);
    const workbook = edited(await writeWorkbook(menu, 'en'), 'Pen', {
      Section: 1,
      Description: 42,
    });

    expect(await plan(asCsv(workbook), menu)).toMatchObject(noChange);
  });

  test.each([
    ['3/4', '04-Mar'],
    ['=1+1', '2'],
  ])('has a problem where the name %s became %s', async (name, cell) => {
    const { menu, workbook } = await renamedInExport(name, cell);

    expect(await problemsOf(asCsv(workbook), menu)).toEqual([[2, 'name', 'converted_text']]);
  });
});

test("digits typed in an export's text cell rename the product", async () => {
  const { menu, workbook } = await renamedInExport('007', '7');

  expect(await updatedBy(workbook, menu)).toMatchObject([{ name: '7' }]);
});
