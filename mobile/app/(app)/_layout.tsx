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
      {/* Sheets fill this view, so they too start below the alerts. */}
      <View className="flex-1">
        <OverlayHost>
          <Stack screenOptions={useStackOptions()} />
        </OverlayHost>
      </View>
    </View>
  );
}
