import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../network';

export const nativeNetwork: Network = {
  addChangeListener(listener) {
    let previousState: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected = false }) => {
      // Android also reports each change of a network's capabilities, such as its signal strength.
      const state = `${type}/${isConnected}`;
      if (state === previousState) return;
      previousState = state;
      listener(isConnected);
    });
    return () => subscription.remove();
  },
};
