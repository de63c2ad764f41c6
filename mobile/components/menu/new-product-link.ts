import type { Href } from 'expo-router';

/** The editor for a new product, with its section already chosen if one is given. */
export function newProductLink(sectionId: string | null = null): Href {
  return { pathname: '/product/new', params: sectionId === null ? {} : { sectionId } };
}
