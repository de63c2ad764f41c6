import type { cash as english } from '../en/cash';
import type { Translation } from '../translation';

export const cash: Translation<typeof english> = {
  title: 'حساب الصندوق',
};
