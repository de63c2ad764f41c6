import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';

/** Spins only for the seller's own pull, and not for a refetch in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    tintColor: colors.action,
    colors: [colors.action],
    progressBackgroundColor: colors.card,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}
