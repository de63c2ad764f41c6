import type { edits as english } from '../en/edits';
import type { Translation } from '../translation';

export const edits: Translation<typeof english> = {};
