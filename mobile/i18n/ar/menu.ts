import type { menu as english } from '../en/menu';
import type { Translation } from '../translation';

export const menu: Translation<typeof english> = {
  title: 'المنتجات',
};
