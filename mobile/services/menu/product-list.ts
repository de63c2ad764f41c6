// Products are held in name order, which the phone works out itself so that every phone agrees.
import type { Product, ProductDelta } from '@warraq/domain/menu';
import { schoolRank } from '@warraq/domain/school';

/** Each grade has a book of the same name, and those go in school order. */
function sortKey(product: Product): string {
  const rank = String(schoolRank(product)).padStart(3, '0');
  return `${product.name.toLowerCase()}\n${rank}${product.id}`;
}

/** Not by localeCompare, which differs between phones and is slow on Hermes. */
export function sortByName<Item extends Product>(products: Item[]): Item[] {
  return products
    .map((product) => ({ product, key: sortKey(product) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ product }) => product);
}

function placeOf(product: Product, sorted: Product[]): number {
  const key = sortKey(product);
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = sorted[middle];
    if (other && sortKey(other) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Finds each one's place, so that adding a product does not sort thousands again. */
function insertByName<Item extends Product>(sorted: Item[], added: Item[]): Item[] {
  const pieces: Item[][] = [];
  let start = 0;
  for (const product of sortByName(added)) {
    const place = placeOf(product, sorted);
    pieces.push(sorted.slice(start, place), [product]);
    start = place;
  }
  return [...pieces, sorted.slice(start)].flat();
}

function keepsItsPlace(a: Product, b: Product): boolean {
  return a.name === b.name && a.stage === b.stage && a.grade === b.grade && a.branch === b.branch;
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
    } else if (latest && keepsItsPlace(product, latest)) {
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
