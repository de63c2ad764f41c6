import type { ReactNode } from 'react';

import { useMenu } from '../../hooks/useMenu';
import type { Menu } from '../../services/menu/menu';
import { LoadFailure } from '../ui/LoadFailure';
import { Screen } from '../ui/Screen';
import { SkeletonCards } from '../ui/SkeletonCards';

interface WithMenuProps {
  title: string;
  children: (menu: Menu) => ReactNode;
}

/** Stands in for a pushed screen until the menu that it needs has loaded. */
export function WithMenu({ title, children }: WithMenuProps): ReactNode {
  const { menu, error, refresh } = useMenu();
  if (menu) return children(menu);
  return (
    <Screen title={title}>
      {error ? <LoadFailure error={error} onRetry={refresh} /> : <SkeletonCards />}
    </Screen>
  );
}
