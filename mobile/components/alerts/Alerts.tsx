import { router } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/services';
import { CancellationAlert } from './CancellationAlert';
import { DiskProblemAlert } from './DiskProblemAlert';
import { NewOrderAlert } from './NewOrderAlert';
import { RefusedEditAlert } from './RefusedEditAlert';
import { useKeepAwakeWhileOpen } from './useKeepAwakeWhileOpen';

/** Leaves Back, the title and the open switch within reach. */
const HEADER_CLEARANCE = 72;

/** What must reach the seller on whichever screen is open. It floats over the top of them all. */
export function Alerts(): ReactNode {
  const { push } = useServices().device;
  const insets = useSafeAreaInsets();

  useKeepAwakeWhileOpen();
  useEffect(() => push.onAlertOpened((path) => router.navigate(path)), [push]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-2 gap-2"
      style={{ top: insets.top + HEADER_CLEARANCE }}
    >
      <NewOrderAlert />
      <CancellationAlert />
      <RefusedEditAlert />
      <DiskProblemAlert />
    </View>
  );
}
