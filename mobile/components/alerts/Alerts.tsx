import { router } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/services';
import { CancellationAlert } from './CancellationAlert';
import { DeliveryTroubleAlert } from './DeliveryTroubleAlert';
import { DiskProblemAlert } from './DiskProblemAlert';
import { NewOrderAlert } from './NewOrderAlert';
import { RefusedEditAlert } from './RefusedEditAlert';
import { UnfinishedProductAlert } from './UnfinishedProductAlert';
import { useKeepAwakeWhileOpen } from './useKeepAwakeWhileOpen';

/**
 * What must reach the seller on whichever screen is open. It pushes screens and sheets down, and
 * covers only the room that they leave for the status bar.
 */
export function Alerts(): ReactNode {
  const { push } = useServices().device;
  const insets = useSafeAreaInsets();

  useKeepAwakeWhileOpen();
  useEffect(() => push.onAlertOpened((path) => router.navigate(path)), [push]);

  return (
    <View
      pointerEvents="box-none"
      className="z-10"
      style={{ paddingTop: insets.top, marginBottom: -insets.top }}
    >
      <NewOrderAlert />
      <CancellationAlert />
      <DeliveryTroubleAlert />
      <RefusedEditAlert />
      <DiskProblemAlert />
      <UnfinishedProductAlert />
    </View>
  );
}
