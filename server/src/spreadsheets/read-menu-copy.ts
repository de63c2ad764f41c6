import { open } from 'node:fs/promises';

import type { Menu } from './sheet-product';

const parsePart: (line: string) => Partial<Menu> = JSON.parse;

/** Reads, in the file worker, what `withMenuCopy` wrote. */
export async function readMenuCopy(path: string): Promise<Menu> {
  const menu: Menu = {
    shopId: '',
    sections: [],
    products: [],
    deletedIds: [],
    formerNames: [],
  };
  for await (const line of (await open(path)).readLines()) {
    const { products = [], ...rest } = parsePart(line);
    menu.products.push(...products);
    Object.assign(menu, rest);
  }
  return menu;
}
