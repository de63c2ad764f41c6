import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProductSelection } from '../../hooks/useProductSelection';
import { useLocale } from '../../i18n/useLocale';
import type { ShownProduct } from '../../services/edits/shown';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface SelectionActionsProps {
  selection: ProductSelection;
  /** "All" means these: what the search and the filters leave. */
  matches: ShownProduct[];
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
