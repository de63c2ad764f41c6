import type { Section } from '@warraq/domain/menu';

/** The sections' ids once one of them has moved to `place`, counted from 0. */
export function orderAfterMove(sections: Section[], movedId: string, place: number): string[] {
  const others = sections.map(({ id }) => id).filter((id) => id !== movedId);
  return [...others.slice(0, place), movedId, ...others.slice(place)];
}
