import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { RefreshControl } from 'react-native';

import { useBottomClearance } from '../../contexts/bottom-clearance';
import { useListLead } from '../../contexts/list-lead';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
}

/** Mounts only the rows in view. Rows bring their own side margins. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>): ReactNode {
  const clearance = useBottomClearance();
  const lead = useListLead();
  const pull = usePullToRefresh(onRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a row added at the top arrives out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={lead}
      contentContainerStyle={{ paddingTop: lead ? 0 : 12, paddingBottom: clearance + 4 }}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      {...props}
    />
  );
}
