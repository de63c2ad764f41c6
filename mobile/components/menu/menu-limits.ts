import type { FieldErrorCode } from '@warraq/domain/field-errors';
import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';

import type { Menu } from '../../services/menu/menu';

/** What the server would refuse later, found while the form still holds what was typed. */
export function productRefusal(
  { sections, products }: Menu,
  { sectionId, isNew }: { sectionId: string; isNew: boolean },
): { field: 'name' | 'sectionId'; code: FieldErrorCode } | null {
  if (isNew && products.length >= limits.productsPerShop) {
    return { field: 'name', code: 'too_many_products' };
  }
  if (!sections.some(({ id }) => id === sectionId)) {
    return { field: 'sectionId', code: 'section_missing' };
  }
  return null;
}

export function hasRoomForSection(sections: Section[]): boolean {
  return sections.length < limits.sectionsPerShop;
}
