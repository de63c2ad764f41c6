import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { useBottomClearance } from '../../contexts/bottom-clearance';
import { useListLead } from '../../contexts/list-lead';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** Stands where a List would, for its skeleton, its empty state or other short content. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactNode {
  const clearance = useBottomClearance();
  const lead = useListLead();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: lead ? 0 : 12,
        paddingBottom: clearance + 16,
      }}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {lead}
      <View className="grow gap-3 px-4">{children}</View>
    </ScrollView>
  );
}
