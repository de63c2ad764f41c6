import type { catalogue as english } from '../en/catalogue';
import type { Translation } from '../translation';

export const catalogue: Translation<typeof english> = {};
