import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/** Only a hint: the flag is known to be wrong in both directions. */
export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,

  /** Calls `onChance` when the connection returns, and when the app comes to the front. */
  watch(onChance) {
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => isConnected && onChance()),
      AppState.addEventListener('change', (state) => state === 'active' && onChance()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
