import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlayHost } from '../../components/ui/OverlayHost';
import { useStackOptions } from '../../hooks/ui/useStackOptions';

export default function AuthLayout(): ReactNode {
  return (
    <OverlayHost>
      <Stack screenOptions={useStackOptions()} />
    </OverlayHost>
  );
}
