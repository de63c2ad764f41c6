import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';

/** Says what can be searched for. It stays at the top, clear of the keyboard. */
export function SearchHint({ title, tone }: { title: string; tone: Tone }): ReactNode {
  const { t } = useLocale();
  return (
    <View>
      <EmptyState icon="search" tone={tone} title={title} message={t('orders.search.hint')} />
    </View>
  );
}
