import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import type { ProductSelection } from './useProductSelection';

interface SelectionActionsProps {
  selection: ProductSelection;
  /** "All" means these: what the search and the filters leave. */
  matches: OptimisticProduct[];
}

export function SelectionActions({ selection, matches }: SelectionActionsProps): ReactNode {
  const { t } = useLocale();
  const allSelected = matches.every(({ id }) => selection.ids?.has(id));
  return (
    <View className="flex-row items-center gap-2">
      <Button
        small
        variant="tinted"
        label={t(allSelected ? 'menu.selection.none' : 'menu.selection.all')}
        onPress={allSelected ? selection.selectNone : () => selection.add(matches)}
      />
      <IconButton icon="close" label={t('menu.selection.end')} onPress={selection.end} />
    </View>
  );
}
