import type { PrintOptions } from '@warraq/domain/printing';

import type { Translate } from './translate';

/** "12 pages · B/W · 2 copies · Binding" */
export function describePrintOptions(options: PrintOptions, t: Translate): string {
  const facts = [
    t('printing.pages', { count: options.pages }),
    t(options.color ? 'printing.colour' : 'printing.blackAndWhite'),
    t('printing.copies', { count: options.copies }),
  ];
  if (options.binding) facts.push(t('printing.bound'));
  return facts.join(' · ');
}
