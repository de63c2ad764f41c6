import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

export function IgnoredHeadings({ headings }: { headings: string[] }): ReactNode {
  const { t } = useLocale();
  if (headings.length === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="eye-off-outline"
      title={t('spreadsheet.ignoredHeadings')}
      message={headings.join(' · ')}
    />
  );
}
