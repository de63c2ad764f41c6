import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './device';

// When the phone cannot tell, the app tries: a request with no answer shows that it is offline.
const isConnected = (state: NetworkState): boolean => state.isConnected ?? true;

export const network: Network = {
  watch(listener) {
    let wantsFirstState = true;
    void getNetworkStateAsync().then((state) => {
      if (wantsFirstState) listener(isConnected(state));
    });

    const subscription = addNetworkStateListener((state) => {
      wantsFirstState = false;
      listener(isConnected(state));
    });

    return () => {
      wantsFirstState = false;
      subscription.remove();
    };
  },
};
