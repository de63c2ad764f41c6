// Products are held in name order, which the phone works out itself so that every phone agrees.
import type { Product, ProductDelta } from '@warraq/domain/menu';

function sortKey({ name, id }: Product): string {
  return `${name.toLowerCase()}\n${id}`;
}

/** Not by localeCompare, which differs between phones and is slow on Hermes. */
export function sortByName<Item extends Product>(products: Item[]): Item[] {
  return products
    .map((product) => ({ product, key: sortKey(product) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ product }) => product);
}

/** In one pass, so that adding a product does not sort thousands again. */
function insertByName<Item extends Product>(sorted: Item[], added: Item[]): Item[] {
  const lastFirst = sortByName(added).reverse();
  const merged: Item[] = [];
  let next = lastFirst.pop();
  for (const product of sorted) {
    while (next && sortKey(next) < sortKey(product)) {
      merged.push(next);
      next = lastFirst.pop();
    }
    merged.push(product);
  }
  return next ? [...merged, next, ...lastFirst.reverse()] : merged;
}

/** `changed` has null for a deleted product. */
export function replaceProducts<Item extends Product>(
  sorted: Item[],
  changed: ReadonlyMap<string, Item | null>,
): Item[] {
  const unplaced = new Map(changed);
  const inPlace: Item[] = [];
  for (const product of sorted) {
    const latest = changed.get(product.id);
    if (latest === undefined) {
      inPlace.push(product);
    } else if (latest?.name === product.name) {
      inPlace.push(latest);
      unplaced.delete(product.id);
    }
  }
  const added = [...unplaced.values()].filter((product) => product !== null);
  return added.length > 0 ? insertByName(inPlace, added) : inPlace;
}

export function applyDelta(sorted: Product[], { items, deletedIds }: ProductDelta): Product[] {
  const changed = new Map<string, Product | null>(deletedIds.map((id) => [id, null]));
  for (const product of items) changed.set(product.id, product);
  return changed.size > 0 ? replaceProducts(sorted, changed) : sorted;
}
