import type { deliveries as english } from '../en/deliveries';
import type { Translation } from '../translation';

export const deliveries: Translation<typeof english> = {
  title: 'توصيلاتي',
};
