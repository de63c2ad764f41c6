/** Groups items under each of their keys. */
export function indexBy<Item>(
  items: Item[],
  keysOf: (item: Item) => string[],
): Map<string, [Item, ...Item[]]> {
  const index = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      const group = index.get(key);
      if (group) group.push(item);
      else index.set(key, [item]);
    }
  }
  return index;
}
