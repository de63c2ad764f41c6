import type { Translate } from '../../i18n/translate';
import type { Menu } from '../../services/menu/menu';

/** "48 products in 5 sections" */
export function describeMenu(menu: Menu, t: Translate): string {
  const products = t('menu.products', { count: menu.products.length });
  if (menu.products.length === 0 || menu.sections.length === 0) return products;
  return t('menu.inSections', { products, count: menu.sections.length });
}
