import type { ProductChanges } from '@warraq/domain/menu-changes';
import type { ShopChanges } from '@warraq/domain/shop-changes';

import type { Locale } from '../../i18n/locales';
import { RequestError } from '../../services/api/request-error';
import type { UnsavedEntry } from '../../services/edits/unsaved-edits';
import { idsOf } from '../../stores/edit';
import type { ProductEdit, ShopEdit } from '../../stores/edit';
import type { Refusal } from '../../stores/edit-queue';

function linesOf(parts: (string | false)[]): string {
  return parts.filter(Boolean).join('\n');
}

function describeShopChanges({ t }: Locale, changes: ShopChanges): string {
  const has = (...names: (keyof ShopChanges)[]): boolean => names.some((name) => name in changes);
  return linesOf([
    has('hours') && t('edits.shop.hours'),
    has('printingEnabled', 'printPriceBW', 'printPriceColor', 'bindingPrice') &&
      t('edits.shop.printing'),
    has('name', 'phone', 'prepNote') && t('edits.details'),
    has('addressText', 'lat', 'lng') && t('edits.shop.address'),
    has('language') && t('edits.shop.language'),
    has('logoUrl') && t('edits.shop.removeLogo'),
  ]);
}

function describeShopEdit(locale: Locale, edit: ShopEdit): string {
  if (edit.action === 'change') return describeShopChanges(locale, edit.changes);
  if (edit.action === 'photo') return locale.t('edits.shop.logo');
  return locale.t(edit.changes.isOpen ? 'edits.shop.open' : 'edits.shop.pause');
}

function describeProductChanges({ t, format }: Locale, changes: ProductChanges): string {
  const { soldOut, hidden, price, sectionId, imageUrl, ...details } = changes;
  return linesOf([
    soldOut !== undefined && t(soldOut ? 'edits.products.soldOut' : 'edits.products.inStock'),
    hidden !== undefined && t(hidden ? 'edits.products.hide' : 'edits.products.show'),
    price !== undefined && t('edits.products.price', { price: format.money(price) }),
    sectionId !== undefined && t('edits.products.move'),
    imageUrl !== undefined && t('edits.products.removePhoto'),
    Object.keys(details).length > 0 && t('edits.details'),
  ]);
}

function describeProductEdit(locale: Locale, edit: ProductEdit): string {
  const { t, format } = locale;
  if ('changes' in edit) return describeProductChanges(locale, edit.changes);
  if (edit.action !== 'create') return t(`edits.products.${edit.action}`);
  return t('edits.products.create', { price: format.money(edit.product.price) });
}

/** What an edit is about, and what it does. */
export function describeEdit(
  locale: Locale,
  { edit, subject }: Pick<UnsavedEntry, 'edit' | 'subject'>,
): { about: string; does: string } {
  const { t } = locale;
  switch (edit.resource) {
    case 'shop':
      return { about: t('edits.about.shop'), does: describeShopEdit(locale, edit) };
    case 'sections':
      return {
        about: subject ?? t('edits.about.sections'),
        does: t(`edits.sections.${edit.action}`),
      };
    case 'products':
      return {
        about: subject ?? t('edits.about.products', { count: idsOf(edit).length }),
        does: describeProductEdit(locale, edit),
      };
  }
}

export function explainRefusal({ explain }: Locale, refusal: Refusal): string {
  return explain(new RequestError(refusal.status, { ...refusal, message: refusal.code }));
}
