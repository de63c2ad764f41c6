import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { useBottomClearance } from '../../contexts/bottom-clearance';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** Stands where a List would, for its skeleton, its empty state or other short content. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactNode {
  const clearance = useBottomClearance();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: 16,
        paddingTop: 12,
        paddingBottom: clearance + 16,
      }}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {children}
    </ScrollView>
  );
}
