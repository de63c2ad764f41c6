// A thread does not inherit its parent's TypeScript loader, so this one registers its own.
import { register } from 'tsx/esm/api';

register();

export const { countPages, readSheet, writeSheet } = await import('@warraq/server/worker');
