import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Alerts } from '../../components/alerts/Alerts';
import { OverlayHost } from '../../components/ui/OverlayHost';
import { useStackOptions } from '../../hooks/ui/useStackOptions';

export default function ShopLayout(): ReactNode {
  return (
    <View className="flex-1 bg-surface">
      <Alerts />
      <OverlayHost>
        <Stack screenOptions={useStackOptions()} />
      </OverlayHost>
    </View>
  );
}
