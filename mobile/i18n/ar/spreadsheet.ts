import type { spreadsheet as english } from '../en/spreadsheet';
import type { Translation } from '../translation';

export const spreadsheet: Translation<typeof english> = {
  title: 'جدول المنتجات',
};
