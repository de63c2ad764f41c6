import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/shallow';

import type { Network } from './device';

// When the phone cannot tell, the app tries: a request with no answer shows that it is offline.
const isConnected = (state: NetworkState): boolean => state.isConnected ?? true;

export const network: Network = {
  watch(listener) {
    let wantsFirstState = true;
    let lastState: NetworkState | undefined;

    function report(state: NetworkState): void {
      wantsFirstState = false;
      // Android repeats the state whenever the signal's strength changes.
      if (shallow(state, lastState)) return;
      lastState = state;
      listener(isConnected(state));
    }

    void getNetworkStateAsync().then((state) => {
      if (wantsFirstState) report(state);
    });
    const subscription = addNetworkStateListener(report);

    return () => {
      wantsFirstState = false;
      subscription.remove();
    };
  },
};
