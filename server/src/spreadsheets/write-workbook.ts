import { randomBytes } from 'node:crypto';

import type { Language } from '@warraq/domain/language';
import { sectionName } from '@warraq/domain/menu';
import { columnHeadings, sheetColumns } from '@warraq/domain/spreadsheet';
import type { SheetColumn } from '@warraq/domain/spreadsheet';
import writeXlsxFile from 'write-excel-file/node';
import type { Row } from 'write-excel-file/node';

import { exportCodeOf } from './export-code';
import { cellsOf } from './sheet-product';
import type { Menu, SheetProduct } from './sheet-product';

const sheetNames: Record<Language, string> = { ar: 'المنتجات', en: 'Menu' };

const USUAL_WIDTH = 14;
const widths: Partial<Record<SheetColumn, number>> = {
  name: 48,
  section: 22,
  author: 22,
  description: 40,
  id: 38,
};

function productRow(product: SheetProduct, cells: Record<SheetColumn, string>): Row {
  return sheetColumns.map((column) => {
    if (column === 'price') return { value: product.price, format: '#,##0' };
    if (column === 'grade') return product.grade;
    // The text format keeps a name that starts with = from becoming a formula when it is edited.
    return { value: cells[column], type: String, format: '@' };
  });
}

/** The menu as an .xlsx file, section by section. With no products, it is the template. */
export function writeWorkbook(menu: Menu, language: Language): Promise<Buffer> {
  const header: Row = sheetColumns.map((column) => ({
    value: columnHeadings[language][column],
    fontWeight: 'bold',
    bottomBorderStyle: 'medium',
  }));
  const exportId = randomBytes(4).toString('hex');
  const collator = new Intl.Collator(language, { numeric: true });
  const rows = menu.sections.flatMap((section) => {
    const name = sectionName(section, language);
    return menu.products
      .filter((product) => product.sectionId === section.id)
      .sort((first, second) => collator.compare(first.name, second.name))
      .map((product) => {
        const exportCode = exportCodeOf(exportId, product, name);
        return productRow(product, { ...cellsOf(product, name, language), exportCode });
      });
  });
  return writeXlsxFile([header, ...rows], {
    sheet: sheetNames[language],
    rightToLeft: language === 'ar',
    stickyRowsCount: 1,
    columns: sheetColumns.map((column) => ({ width: widths[column] ?? USUAL_WIDTH })),
  }).toBuffer();
}
