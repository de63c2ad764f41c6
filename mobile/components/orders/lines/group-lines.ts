import { sectionName } from '@warraq/domain/menu';
import type { OrderItem } from '@warraq/domain/order';

import type { Locale } from '../../../i18n/locales';
import { byId } from '../../../services/by-id';
import type { OptimisticProduct } from '../../../services/edits/optimistic';
import type { Menu } from '../../../services/menu/menu';

export interface Line {
  /** Its place in the order. */
  index: number;
  item: OrderItem;
  /** As the phone's menu has it now, if it still does. */
  product: OptimisticProduct | undefined;
}

interface LineGroup {
  id: string;
  title: string;
  lines: Line[];
}

/** Print jobs come first, since the printer can work while the seller walks the shelves. */
export function groupLines(
  items: OrderItem[],
  menu: Menu | undefined,
  { t, language }: Locale,
): LineGroup[] {
  const orderedIds = new Set(items.map(({ productId }) => productId));
  const products = byId(menu?.products.filter(({ id }) => orderedIds.has(id)) ?? []);
  const printing: LineGroup = { id: 'printing', title: t('printing.title'), lines: [] };
  const other: LineGroup = { id: 'other', title: t('orders.lines.other'), lines: [] };
  const sections = byId<LineGroup>(
    menu?.sections.map((section) => ({
      id: section.id,
      title: sectionName(section, language),
      lines: [],
    })) ?? [],
  );

  for (const [index, item] of items.entries()) {
    const product = products.get(item.productId ?? '');
    const group = item.printJob ? printing : (sections.get(product?.sectionId ?? '') ?? other);
    group.lines.push({ index, item, product });
  }
  return [printing, ...sections.values(), other].filter(({ lines }) => lines.length > 0);
}

export function firstLines(groups: LineGroup[], count: number): LineGroup[] {
  const first = new Set(groups.flatMap(({ lines }) => lines).slice(0, count));
  return groups
    .map((group) => ({ ...group, lines: group.lines.filter((line) => first.has(line)) }))
    .filter(({ lines }) => lines.length > 0);
}
