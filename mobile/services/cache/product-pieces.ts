import type { Product, ProductDelta, ProductList } from '@warraq/domain/menu';
import { shallow } from 'zustand/shallow';

// This many products with the longest names and descriptions still fit one row on disk.
const PIECE_SIZE = 100;

/** The menu in the server's order. A product stays in its piece, so a change rewrites only that. */
export interface ProductPieces {
  pieces: Product[][];
  syncCursor: string;
}

function append(pieces: Product[][], products: Product[]): Product[][] {
  if (products.length === 0) return pieces;
  const appended = pieces.slice(0, -1);
  const tail = [...(pieces.at(-1) ?? []), ...products];
  for (let start = 0; start < tail.length; start += PIECE_SIZE) {
    appended.push(tail.slice(start, start + PIECE_SIZE));
  }
  return appended;
}

export function cutIntoPieces({ items, syncCursor }: ProductList): ProductPieces {
  return { pieces: append([], items), syncCursor };
}

function keepIfEqual<Value>(old: Value, next: Value): Value {
  return shallow(old, next) ? old : next;
}

/** Whatever the delta leaves equal, be it a product, a piece or all pieces, stays the same object. */
export function applyDelta({ pieces }: ProductPieces, delta: ProductDelta): ProductPieces {
  const deletedIds = new Set(delta.deletedIds);
  const unplaced = new Map(delta.items.map((product) => [product.id, product]));

  function update(product: Product): Product[] {
    const latest = unplaced.get(product.id);
    unplaced.delete(product.id);
    if (!latest) return deletedIds.has(product.id) ? [] : [product];
    // Comparing every field of thousands of products is slow, and the time settles most.
    return [latest.updatedAt === product.updatedAt ? keepIfEqual(product, latest) : latest];
  }

  const isNamed = ({ id }: Product): boolean => unplaced.has(id) || deletedIds.has(id);
  const updated = pieces.map((piece) =>
    piece.some(isNamed) ? keepIfEqual(piece, piece.flatMap(update)) : piece,
  );
  return {
    pieces: keepIfEqual(pieces, append(updated, [...unplaced.values()])),
    syncCursor: delta.syncCursor,
  };
}
